from fastapi import APIRouter

from keyrack.locales import service
from keyrack.locales.schemas import Language, LocaleOptions

router = APIRouter(tags=["locales"])


@router.get("/locale-options")
def get_locale_options(language: Language = "en") -> LocaleOptions:
    """List the currencies and time zones that a property can have, named in `language`."""
    return service.get_locale_options(language)
