from http import HTTPStatus
from uuid import UUID

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse

from hashmark.core.errors import ApiError, InvalidInputError, NotFoundError
from hashmark.core.schemas import ApiModel


class ErrorBody(ApiModel):
    code: str
    message: str
    detail: str
    game_ids: list[UUID] | None = None


def build_error_response(error: ApiError) -> JSONResponse:
    body = ErrorBody.model_validate(
        {"code": error.code, "message": error.message, "detail": error.detail, **error.fields}
    )
    content = body.model_dump(mode="json", exclude_none=True)
    return JSONResponse(content, HTTPStatus(error.status), error.headers)


def convert_validation_error(error: RequestValidationError) -> ApiError:
    problems = error.errors()
    detail = "; ".join(
        f"{'.'.join(map(str, problem['loc']))}: {problem['msg']}" for problem in problems
    )
    # Ids are opaque to clients, so a malformed one is merely unknown.
    if any(problem["loc"][0] == "path" and "uuid" in problem["type"] for problem in problems):
        return NotFoundError("not_found", "Not found", detail)
    return InvalidInputError("invalid_input", "Check what you entered and try again", detail)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        return build_error_response(convert_validation_error(error))
