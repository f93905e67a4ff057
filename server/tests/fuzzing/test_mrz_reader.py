from contextlib import suppress
from datetime import date

from hypothesis import given, strategies

from keyrack.core.errors import ApiError
from keyrack.mrz.layouts import ALPHABET
from keyrack.mrz.parsing import parse_zone_text
from keyrack.scanner.scans import build_scan, read_photo
from tests.fuzzing.support import limit_examples, mutate_sample
from tests.support.documents import build_mrz_text, create_blank_image

TODAY = date(2027, 6, 10)
# A passport, then the TD1 and TD2 specimens of ICAO 9303.
ZONE_TEXTS = [
    build_mrz_text().replace("\n", ""),
    "I<UTOD231458907<<<<<<<<<<<<<<<7408122F1204159UTO<<<<<<<<<<<6ERIKSSON<<ANNA<MARIA<<<<<<<<<<",
    "I<UTOERIKSSON<<ANNA<MARIA<<<<<<<<<<<D231458907UTO7408122F1204159<<<<<<<6",
]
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
