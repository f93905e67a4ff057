"""The base class and the envelopes of request and response bodies."""

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class Schema(BaseModel):
    """snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        hide_input_in_errors=True,
    )


class ItemList[Item](Schema):
    items: list[Item]


class Page[Item](Schema):
    items: list[Item]
    next_cursor: str | None


class FieldError(Schema):
    field: str
    code: str
    message: str


class ErrorResponse(Schema):
    """`code` is stable and `message` is technical English. Further fields depend on `code`."""

    model_config = ConfigDict(extra="allow")

    code: str
    message: str
    field_errors: list[FieldError] | None = None
