"""Converts pydantic's errors to API errors, without repeating the input."""

from collections.abc import Mapping
from typing import Any

from fastapi.exceptions import RequestValidationError
from pydantic.alias_generators import to_snake

from hashmark.core.errors import ApiError, InvalidInputError, NotFoundError

Problem = Mapping[str, Any]

MAX_REPORTED_PROBLEMS = 10
FIELD_LABELS = {
    "email": "E-mail address",
    "col": "Column",
    "homeLine": "Spread",
    "maxEntries": "Entries per member",
    "tdPicksPerWeek": "Players per week",
}
# By pydantic's error type. The placeholders are keys of the error's context.
MESSAGE_TEMPLATES = {
    "missing": "{label} is required",
    "string_too_long": "{label} can have at most {max_length:,} characters",
    "string_too_short": "{label} needs at least {min_length} characters",
    "too_long": "{label}: the most allowed is {max_length:,}",
    "too_short": "{label}: the fewest allowed is {min_length}",
    "greater_than": "{label} must be more than {gt}",
    "greater_than_equal": "{label} must be at least {ge}",
    "less_than": "{label} must be less than {lt}",
    "less_than_equal": "{label} must be at most {le}",
    "multiple_of": "{label} must be in steps of {multiple_of}",
    "int_from_float": "{label} must be a whole number",
    "int_parsing": "{label} must be a whole number",
    "float_parsing": "{label} must be a number",
}
# pydantic's own text for these types quotes the input.
DETAIL_OVERRIDES = {
    "uuid_parsing": "Input should be a valid UUID",
    "union_tag_invalid": "Input should have a known tag",
}


def get_field_label(field_name: str) -> str:
    words = to_snake(field_name).removesuffix("_id").replace("_", " ")
    return FIELD_LABELS.get(field_name, words.capitalize())


def build_user_message(problem: Problem) -> str:
    # `loc` is the request part, then field names and list indexes, then any union member's type.
    field_names = [part for part in problem["loc"][1:] if str(part).isidentifier()]
    if not field_names:
        return "Check what you entered and try again"
    label = get_field_label(field_names[-1])
    context = problem.get("ctx", {})
    if context.get("min_length") == 1:
        return f"{label} can't be empty"
    template = MESSAGE_TEMPLATES.get(problem["type"], "{label} isn't valid")
    return template.format_map({**context, "label": label})


def describe_problem(problem: Problem) -> str:
    location = ".".join(map(str, problem["loc"]))
    return f"{location}: {DETAIL_OVERRIDES.get(problem['type'], problem['msg'])}"


def convert_validation_error(error: RequestValidationError) -> ApiError:
    problems = error.errors()[:MAX_REPORTED_PROBLEMS]
    detail = "; ".join(map(describe_problem, problems))
    # Ids are opaque to clients, so a malformed one is merely unknown.
    if any(problem["loc"][0] == "path" and "uuid" in problem["type"] for problem in problems):
        return NotFoundError("not_found", "Not found", detail)
    return InvalidInputError("invalid_input", build_user_message(problems[0]), detail)
