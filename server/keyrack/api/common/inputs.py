"""Converts a request body to the dataclass that a command takes."""

import inspect
from typing import Annotated, Any

from pydantic import Field, create_model

from keyrack.core.schemas import Schema


def allow_omitted_fields[Body: Schema](body_type: type[Body]) -> type[Body]:
    """Make each required field of an edit's body optional, without making it nullable.

    A caller can then send only its changes, and so keeps those of a concurrent edit.
    """
    fields: dict[str, Any] = {
        # `build_input` never reads this default. A factory keeps it out of the OpenAPI document.
        name: (Annotated[field.annotation, field], Field(default_factory=lambda: None))
        for name, field in body_type.model_fields.items()
        if field.is_required()
    }
    return create_model(body_type.__name__, __base__=body_type, **fields)


def build_input[Input](
    input_type: type[Input], body: Schema, stored_record: object = None, **other_values: object
) -> Input:
    """Copy the fields that `input_type` shares with `body`, and add `other_values`.

    With `stored_record`, a field that the request omits keeps its stored value.
    """
    values = {}
    for name in inspect.get_annotations(input_type).keys() & type(body).model_fields.keys():
        is_omitted = name not in body.model_fields_set
        values[name] = getattr(stored_record if stored_record and is_omitted else body, name)
    return input_type(**values, **other_values)
