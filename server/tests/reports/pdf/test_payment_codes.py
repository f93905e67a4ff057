import pytest

from keyrack.reports.pdf.payment_codes import build_creditor_reference
from tests.support.bill_documents import decode_payment_codes, load_pdf, read_pdf_text, save_profile
from tests.support.hotel import create_hotel


@pytest.fixture
def reservation(hotel):
    save_profile(hotel, companyName="Gostišče Črna")
    reservation = hotel.create_reservation(mainGuestName="Олена Šivic")
    hotel.add_payment(reservation, amount="49.55")
    return reservation


def test_creditor_reference_has_check_digits_of_standard():
    assert build_creditor_reference("5390-07547034") == "RF18539007547034"


def test_english_bill_has_epc_code_for_balance(hotel, reservation):
    [fields] = decode_payment_codes(load_pdf(hotel, reservation, language="en"))

    assert fields == [
        *("BCD", "002", "1", "SCT", ""),
        *("Gostišče Črna", "SI56263300012039086", "EUR150.45", ""),
        build_creditor_reference(reservation["reference"]),
    ]


def test_slovenian_pro_forma_has_upn_code_for_deposit(hotel, reservation):
    pdf = load_pdf(
        hotel, reservation, "pro-forma", language="sl", amount="60", dueDate="2027-06-17"
    )

    assert decode_payment_codes(pdf) == [
        [
            *("UPNQR", "", "", "", ""),
            *("Olena Šivic", "", ""),
            *("00000006000", "", "", "OTHR", f"Predračun {reservation['reference']}", "17.06.2027"),
            *("SI56263300012039086", build_creditor_reference(reservation["reference"])),
            *("Gostišče Črna", "Župančičeva 12", "4260 Bled", "146", ""),
        ]
    ]


def test_name_without_transliteration_has_placeholder_in_epc_code(hotel, reservation):
    save_profile(hotel, companyName="\N{ZERO WIDTH SPACE}")

    [fields] = decode_payment_codes(load_pdf(hotel, reservation, language="en"))

    assert fields[5:7] == ["?", "SI56263300012039086"]


def test_paid_bill_has_no_code(hotel, reservation):
    hotel.add_payment(reservation, amount="150.45")

    assert decode_payment_codes(load_pdf(hotel, reservation)) == []


def test_other_currency_has_account_but_no_code(owner):
    hotel = create_hotel(owner, currency="CHF")
    save_profile(hotel)

    pdf = load_pdf(hotel, hotel.create_reservation())

    assert "SI56 2633 0001 2039 086" in read_pdf_text(pdf)
    assert decode_payment_codes(pdf) == []
