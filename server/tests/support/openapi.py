"""Queries on the OpenAPI document. A route is written as in the access table: "GET /health"."""

from functools import cache

from keyrack.main import build_api


@cache
def load_document():
    return build_api().openapi()


def get_operation(route):
    method, path = route.split()
    return load_document()["paths"][path][method.lower()]


def walk_schema(schema, path=()):
    """Yield `(path, schema)` for `schema` and all that it contains. A list's item has index 0."""
    if "$ref" in schema:
        schema = load_document()["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    yield path, schema
    for alternative in schema.get("anyOf", []) + schema.get("oneOf", []):
        yield from walk_schema(alternative, path)
    for name, property_schema in schema.get("properties", {}).items():
        yield from walk_schema(property_schema, (*path, name))
    if "items" in schema:
        yield from walk_schema(schema["items"], (*path, 0))


def walk_request(route):
    """A path starts with the argument of `AccessCase.send_request` that holds the value."""
    operation = get_operation(route)
    argument_names = {"path": "path_params", "query": "params", "header": "headers"}
    for parameter in operation.get("parameters", []):
        path = (argument_names[parameter["in"]], parameter["name"])
        yield from walk_schema(parameter["schema"], path)
    for media_type, content in operation.get("requestBody", {}).get("content", {}).items():
        path = ("json",) if media_type == "application/json" else ("data",)
        yield from walk_schema(content["schema"], path)


def walk_responses(route):
    for response in get_operation(route)["responses"].values():
        for content in response.get("content", {}).values():
            yield from walk_schema(content.get("schema", {}))
