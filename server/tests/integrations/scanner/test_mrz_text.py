import pytest

from dev.server.sample_documents.identities import append_check_digit
from tests.support.clients import read_body, read_error
from tests.support.documents import ICAO_EXAMPLES, PASSPORT_GUEST, build_mrz_text, post_mrz_text

ID_CARD = {"format": "TD1", "document_code": "ID"}


def scan_identity(hotel, **fields):
    return read_body(post_mrz_text(hotel, build_mrz_text(**fields)))


def test_passport_yields_every_field(hotel):
    assert scan_identity(hotel) == {
        "guest": PASSPORT_GUEST,
        "uncertainFields": [],
        "expiryDate": "2060-05-19",
    }


@pytest.mark.parametrize("format_name", ICAO_EXAMPLES)
def test_icao_example_lacks_only_its_fictional_country(hotel, format_name):
    scan = read_body(post_mrz_text(hotel, ICAO_EXAMPLES[format_name]))

    assert (scan["guest"]["lastName"], scan["guest"]["birthDate"]) == ("Eriksson", "1974-08-12")
    assert scan["uncertainFields"] == ["nationality"]


@pytest.mark.parametrize(
    ("identity_fields", "field", "expected"),
    [
        ({"nationality": "D<<"}, "nationality", "DE"),
        ({"nationality": "RKS"}, "nationality", "XK"),
        ({"nationality": "GBN"}, "nationality", "GB"),
        ({"nationality": "SI<"}, "nationality", "SI"),
        ({"birth_date": "270610"}, "birthDate", "2027-06-10"),
        ({"birth_date": "270611"}, "birthDate", "1927-06-11"),
        ({"sex": "X"}, "sex", "X"),
        ({"surname": "VAN DER BERG"}, "lastName", "Van Der Berg"),
        (ID_CARD, "documentType", "id_card"),
        (ID_CARD | {"document_code": "IR"}, "documentType", "other"),
        (ID_CARD | {"nationality": "TUR"}, "documentType", "other"),
        (ID_CARD | {"number": "592123456789"}, "documentNumber", "592123456789"),
    ],
)
def test_field_is_converted(hotel, identity_fields, field, expected):
    scan = scan_identity(hotel, **identity_fields)

    assert (scan["guest"][field], scan["uncertainFields"]) == (expected, [])


@pytest.mark.parametrize(
    ("identity_fields", "field"),
    [
        ({"sex": "<"}, "sex"),
        ({"nationality": "XXA"}, "nationality"),
        ({"birth_date": "88<<<<"}, "birthDate"),
        ({"birth_date": "880231"}, "birthDate"),
        ({"given_names": ""}, "firstName"),
    ],
)
def test_unknown_field_is_null_and_uncertain(hotel, identity_fields, field):
    scan = scan_identity(hotel, **identity_fields)

    assert (scan["guest"][field], scan["uncertainFields"]) == (None, [field])


def test_truncated_name_is_uncertain(hotel):
    scan = scan_identity(hotel, given_names="ANNA MARIA ELISABETH THERESIA JOHANNA")

    assert scan["uncertainFields"] == ["firstName"]


def test_field_with_a_wrong_check_digit_is_uncertain(hotel):
    mrz_text = build_mrz_text().replace("U4821730", "U4821731")

    assert read_body(post_mrz_text(hotel, mrz_text))["uncertainFields"] == ["documentNumber"]


def test_old_french_card_has_its_own_layout(hotel):
    first_line = "IDFRADURAND".ljust(30, "<") + "750123"
    number, birth_date = append_check_digit("170675K00123"), append_check_digit("651206")
    mrz_text = append_check_digit(f"{first_line}{number}CLAIRE<<ANNE<<{birth_date}F")

    assert read_body(post_mrz_text(hotel, mrz_text))["guest"] == {
        "firstName": "Claire Anne",
        "lastName": "Durand",
        "birthDate": "1965-12-06",
        "sex": "F",
        "nationality": "FR",
        "addressCountry": None,
        "documentType": "id_card",
        "documentNumber": "170675K00123",
    }


@pytest.mark.parametrize(
    "mrz_text", ["https://example.com", "<" * 88, "Č" * 88, "1" * 90, build_mrz_text()[:-1]]
)
def test_other_text_is_unreadable(hotel, mrz_text):
    assert read_error(post_mrz_text(hotel, mrz_text)) == (422, "unreadable_document")
