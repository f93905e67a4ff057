"""Validates a submitted form, and names the text of each field's error."""

from collections.abc import Mapping
from dataclasses import dataclass, field

from pydantic import BaseModel, ValidationError

# Keys of the catalogue "site", by Pydantic's error type.
ERROR_KEYS_BY_TYPE = {
    "missing": "site.fields.required",
    "string_too_long": "site.fields.tooLong",
}
DEFAULT_ERROR_KEY = "site.fields.invalid"


@dataclass
class FormState:
    """What the macros of `forms.html` show: the typed values, and the text keys of their errors."""

    values: Mapping[str, str] = field(default_factory=dict)
    errors: dict[str, str] = field(default_factory=dict)

    def validate_as[Model: BaseModel](
        self, model: type[Model], error_keys_by_field: Mapping[str, str] | None = None
    ) -> Model | None:
        """Return None and fill `errors` if a value is invalid. A blank value counts as omitted."""
        filled_values = {name: value for name, value in self.values.items() if value.strip()}
        try:
            return model.model_validate(filled_values)
        except ValidationError as error:
            for item in error.errors():
                name = str(item["loc"][0])
                field_key = (error_keys_by_field or {}).get(name, DEFAULT_ERROR_KEY)
                self.errors[name] = ERROR_KEYS_BY_TYPE.get(item["type"], field_key)
            return None
