from fastapi import APIRouter

from keyrack.api.common.access import PUBLIC
from keyrack.core import locales
from keyrack.core.fields import Language
from keyrack.core.locales import LocaleOptions

router = APIRouter(tags=["locales"])


@router.get("/locale-options", dependencies=[PUBLIC])
def get_locale_options(language: Language = "en") -> LocaleOptions:
    """List the currencies and time zones that a property can have, named in `language`."""
    return locales.get_locale_options(language)
