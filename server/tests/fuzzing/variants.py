"""Variants of a valid request. Each differs in one value, so that it passes the other checks."""

import json
from base64 import urlsafe_b64encode
from urllib.parse import quote

from tests.support.openapi import walk_request

LONE_SURROGATE = "\ud800"
NIL_UUID = "00000000-0000-0000-0000-000000000000"
BOUNDARY_VALUES_BY_TYPE = {
    "array": [[]],
    "boolean": [True, False],
    "date": ["0001-01-01", "2000-01-01", "2099-12-31", "9999-12-31"],
    "integer": [-1, 0, 2**31, 2**63],
    "null": [None],
    "number": [0, 1e308, float("nan"), "0e-999999", "1e-999999"],
    "string": ["", "text with \0 in it", f"text with {LONE_SURROGATE} in it", "İß" * 2500],
    "uuid": [NIL_UUID],
}
BOUNDARY_SORT_KEYS = [
    -(10**30),
    10**30,
    *(
        [date_or_time, NIL_UUID]
        for date_or_time in ("0001-01-01", "0001-01-01T00:00+23:59", "9999-12-31T23:59-23:59")
    ),
]
# An arbitrary string is refused before these fields' content is read.
ENCODED_VALUES_BY_FIELD = {
    "cursor": [urlsafe_b64encode(json.dumps(key).encode()).decode() for key in BOUNDARY_SORT_KEYS],
    "options": [
        json.dumps(options)
        for options in (
            {"sheetIndex": 2**63},
            {"columns": []},
            {"columns": ["arrival"] * 200},
            {"unitIdsByListing": {"Unit A": [NIL_UUID]}},
            {"unitIdsByListing": {"text with \0 in it": []}},
        )
    ],
}


def list_boundary_values(schema):
    type_name = schema["format"] if schema.get("format") in ("date", "uuid") else schema.get("type")
    limits = [schema[keyword] for keyword in ("minimum", "maximum") if keyword in schema]
    longest_texts = ["𝕏" * schema["maxLength"]] if "maxLength" in schema else []
    return schema.get("enum") or BOUNDARY_VALUES_BY_TYPE.get(type_name, []) + limits + longest_texts


def list_encoded_values(path, schema):
    return ENCODED_VALUES_BY_FIELD.get(path[-1], []) if schema.get("type") == "string" else []


def list_boundary_changes(route):
    """Return `(path, value)` pairs. Random generation rarely reaches these values."""
    return [
        (path, value)
        for path, schema in walk_request(route)
        for value in list_boundary_values(schema) + list_encoded_values(path, schema)
    ]


def list_generated_changes(generated_case):
    """Return a `(path, value)` pair for each value of a Schemathesis case."""
    body_argument = "json" if generated_case.media_type == "application/json" else "data"
    containers = {
        "path_params": generated_case.path_parameters,
        "params": generated_case.query,
        body_argument: generated_case.body,
    }
    return [
        ((argument, name), value)
        for argument, container in containers.items()
        if isinstance(container, dict)
        for name, value in container.items()
    ]


def replace_value(container, path, value):
    if not path:
        return value
    key, *remaining_path = path
    if key == 0:
        return [replace_value(container[0] if container else None, remaining_path, value)]
    container = container or {}
    return container | {key: replace_value(container.get(key), remaining_path, value)}


def format_parameter(value):
    """Only JSON can carry a lone surrogate."""
    if isinstance(value, list):
        return [format_parameter(str(item)) for item in value]
    return str(value).encode(errors="replace").decode()


def build_variant(valid_request, path, value):
    """Return the arguments of `AccessCase.send_request`, with `value` at `path`."""
    if path[0] == "json":
        variant = replace_value(valid_request, path, value)
        # The client's own encoder refuses NaN and lone surrogates.
        content = json.dumps(variant.pop("json"))
        return variant | {"content": content, "headers": {"Content-Type": "application/json"}}
    if path[0] in ("path_params", "headers"):
        value = quote(format_parameter(str(value)), safe="")
    return replace_value(valid_request, path, format_parameter(value))
