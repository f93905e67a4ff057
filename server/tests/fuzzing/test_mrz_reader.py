from contextlib import suppress
from datetime import date

from hypothesis import given, strategies

from keyrack.core.errors import ApiError
from keyrack.integrations.scanner.mrz.layouts import ALPHABET
from keyrack.integrations.scanner.mrz.parsing import parse_zone_text
from keyrack.integrations.scanner.scans import build_scan, read_photo
from tests.fuzzing.support import limit_examples, mutate_sample
from tests.support.documents import ICAO_EXAMPLES, create_blank_image

TODAY = date(2027, 6, 10)
ZONE_TEXTS = ["".join(text.split()) for text in ICAO_EXAMPLES.values()]
BLANK_IMAGES = [
    create_blank_image(),
    create_blank_image(progressive=True),
    create_blank_image(image_format="PNG"),
]


@limit_examples(300)
@given(mutate_sample(ZONE_TEXTS, strategies.text(ALPHABET, min_size=1)) | strategies.text())
def test_text_is_unreadable_or_gives_a_plausible_guest(text):
    if zone := parse_zone_text(text):
        guest = build_scan(zone, TODAY).guest

        assert guest.document_number.isalnum()
        assert guest.birth_date is None or guest.birth_date <= TODAY


@limit_examples(60)
@given(mutate_sample(BLANK_IMAGES, strategies.binary(min_size=1, max_size=4)))
def test_damaged_image_is_refused_or_has_no_zone(content):
    with suppress(ApiError):
        assert read_photo(content) is None
