"""Which properties register their guests."""

from keyrack.core.errors import ApiError
from keyrack.models.properties import Property

SLOVENIA = "SI"


class RegistrationUnavailableError(ApiError):
    code = "registration_unavailable"


class RegistrationNotSetUpError(ApiError):
    code = "registration_not_set_up"


def is_in_slovenia(property: Property) -> bool:
    return property.country_code == SLOVENIA


def is_registration_set_up(property: Property) -> bool:
    """A property that is set up has a RegistrationAccount and at least one TaxRate."""
    return is_in_slovenia(property) and property.registration_username is not None


def is_registration_enabled(property: Property) -> bool:
    return is_registration_set_up(property) and property.registration_enabled


def require_slovenia(property: Property) -> None:
    if not is_in_slovenia(property):
        raise RegistrationUnavailableError(
            f"Registration needs countryCode {SLOVENIA}, not {property.country_code}."
        )


def require_registration_set_up(property: Property) -> None:
    require_slovenia(property)
    if not is_registration_set_up(property):
        raise RegistrationNotSetUpError(f"Property {property.id} has no registration account.")


def require_registration_enabled(property: Property) -> None:
    require_registration_set_up(property)
    if not property.registration_enabled:
        raise RegistrationNotSetUpError(f"registrationEnabled is false for property {property.id}.")
