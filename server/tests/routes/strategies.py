"""Hypothesis strategies that change parts of a valid request."""

from dataclasses import replace

from hypothesis import strategies as st

from tests.routes.operations import OPENAPI

EDGE_NUMBERS = [-1, 0, 0.25, 0.5, 1e-320, 2**31, 2**63, -(2**63) - 1, 10**400, 1e308]
EDGE_TEXTS = [
    *("", " ", "\0", "a\0b", "\ud800", "\r\n", "%", "\\", "{0}", "'", "=1+1", "٣", "²", "."),
    *("日本語", "ß", "İ" * 30, "\ufdfa" * 60, "🏈" * 30, "\u202eKC", "e\u0301" * 15, "x" * 5000),
]
EDGE_TIMES = [
    *("0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "2030-02-30T00:00:00Z"),
    *("1900-01-01T00:00:00Z", "2199-12-31T23:59:59Z", "2030-09-08T17:00:00"),
]
EDGE_VALUES = st.sampled_from(
    [None, True, float("nan"), float("-inf"), [], [[]], [None], {}, *EDGE_NUMBERS, *EDGE_TEXTS]
)


def resolve_reference(schema):
    name = schema.get("$ref", "").rpartition("/")[2]
    return OPENAPI["components"]["schemas"][name] if name else schema


def build_text_strategy(schema, known_values):
    if schema.get("format") == "date-time":
        return st.sampled_from(EDGE_TIMES)
    if schema.get("format") == "uuid":
        return st.sampled_from(known_values)
    return st.sampled_from([*EDGE_TEXTS, "KC", "BAL", "nfl", "2030"]) | st.text(max_size=30)


def build_object_strategy(schema, known_values):
    if "properties" not in schema:
        keys = st.sampled_from([*known_values, *EDGE_TEXTS])
        values = build_value_strategy(schema["additionalProperties"], known_values)
        return st.dictionaries(keys, values, max_size=2)
    required, optional = {}, {}
    for name, item in schema["properties"].items():
        fields = required if name in schema.get("required", []) else optional
        fields[name] = build_value_strategy(item, known_values)
    return st.fixed_dictionaries(required, optional=optional)


def build_typed_strategy(schema, known_values):
    """Return values of the schema's type, which get past validation to the service."""
    schema = resolve_reference(schema)
    match schema:
        case {"anyOf": options}:
            return st.one_of(build_typed_strategy(option, known_values) for option in options)
        case {"enum": values}:
            return st.sampled_from(values)
        case {"type": "integer" | "number"}:
            bounds = [int(schema[key]) for key in ("minimum", "maximum") if key in schema]
            return st.sampled_from([*bounds, 0, 1, 2, 3])
        case {"type": "boolean"}:
            return st.booleans()
        case {"type": "string"}:
            return build_text_strategy(schema, known_values)
        case {"type": "array", "items": items}:
            return st.lists(build_value_strategy(items, known_values), max_size=5)
        case {"type": "object"}:
            return build_object_strategy(schema, known_values)
        case _:
            return st.none()


def build_value_strategy(schema, known_values):
    return build_typed_strategy(schema, known_values) | EDGE_VALUES


def list_inputs(operation):
    """Return (attribute of `Request`, name, schema) for each parameter and body field."""
    schemas_by_attribute = {
        "path_values": operation.get_parameter_schemas("path"),
        "query": operation.get_parameter_schemas("query"),
        "body": resolve_reference(operation.body_schema or {}).get("properties", {}),
    }
    return [
        (attribute, name, schema)
        for attribute, schemas in schemas_by_attribute.items()
        for name, schema in schemas.items()
    ]


@st.composite
def change_request(draw, request, known_values):
    """Replace up to three inputs of `request`. `known_values` are ids of rows that exist."""
    inputs = st.sampled_from(list_inputs(request.operation))
    for attribute, name, schema in draw(st.lists(inputs, min_size=1, max_size=3)):
        value = draw(build_value_strategy(schema, known_values))
        request = replace(
            request, **{attribute: {**(getattr(request, attribute) or {}), name: value}}
        )
    return request
