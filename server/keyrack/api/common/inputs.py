"""Converts a request body to the dataclass that a command takes."""

import inspect

from keyrack.core.schemas import Schema
from keyrack.core.tables import Record


def build_input[Input](
    input_type: type[Input], body: Schema, stored_record: Record | None = None
) -> Input:
    """Copy the fields that `input_type` shares with `body`.

    With `stored_record`, a field that the request omits keeps its stored value.
    """
    values = {}
    for name in inspect.get_annotations(input_type).keys() & type(body).model_fields.keys():
        is_omitted = name not in body.model_fields_set
        values[name] = getattr(stored_record if stored_record and is_omitted else body, name)
    return input_type(**values)
