import pypdfium2
import pytest

from keyrack.reports.pdf.document import load_texts
from tests.support.bill_documents import load_pdf, read_pdf_text, save_profile
from tests.support.bills import CHARGE_FIELDS, add_charge, create_extra, set_discount, void_charge
from tests.support.clients import read_body, read_field_errors
from tests.support.groups import create_group
from tests.support.registration import set_up_registration


@pytest.fixture
def reservation(hotel):
    return hotel.create_reservation()


def load_text(hotel, reservation, name="bill", **params):
    return read_pdf_text(load_pdf(hotel, reservation, name, **params))


def test_bill_needs_no_company_details(hotel, reservation):
    assert "Balance due €200.00" in load_text(hotel, reservation)


@pytest.mark.parametrize("name", ["bill", "pro-forma"])
@pytest.mark.parametrize(
    ("language", "expected"),
    [
        ("en", "This is not a tax invoice."),
        ("sl", "Ta dokument ni račun."),
        ("de", "Dieses Dokument ist keine Rechnung."),
        ("it", "Questo documento non è una fattura."),
    ],
)
def test_document_says_that_it_is_no_invoice(hotel, reservation, name, language, expected):
    assert expected in load_text(hotel, reservation, name, language=language, amount="60")


@pytest.mark.parametrize("language", ["sl", "de", "it"])
def test_languages_have_same_texts(language):
    assert load_texts(language).keys() == load_texts("en").keys()


def test_bill_follows_the_guests_language(hotel):
    reservation = hotel.create_reservation(guestCountry="AT")

    assert "Offener Betrag 200,00 €" in load_text(hotel, reservation)


def test_group_bill_follows_the_payers_language(hotel):
    group = create_group(hotel, guestCountry="IT")

    content = hotel.owner.get(f"/reservation-groups/{group['id']}/bill.pdf").content

    assert "Saldo da pagare" in read_pdf_text(pypdfium2.PdfDocument(content))


def test_vat_is_summed_by_rate(hotel, reservation):
    save_profile(hotel)
    set_up_registration(hotel)
    set_discount(hotel, reservation, pct="10")
    add_charge(hotel, reservation, extraId=create_extra(hotel)["id"])
    add_charge(hotel, reservation, vatPct="22")

    expected = "22% €14.75 €3.25 €18.00 9.5% €208.22 €19.78 €228.00 No VAT €12.52 €0.00 €12.52"
    assert expected in load_text(hotel, reservation)


def test_cancellation_shows_fee_and_refund(hotel, reservation):
    hotel.add_payment(reservation)
    hotel.apply_action(reservation, "cancel", feeAmount="30")

    text = load_text(hotel, reservation)

    assert "Cancellation fee 1 €30.00" in text
    assert "To refund €20.00" in text


def test_voided_charge_and_internal_notes_are_left_out(hotel):
    reservation = hotel.create_reservation(note="Internal")
    hotel.add_payment(reservation, note="Internal")
    void_charge(hotel, add_charge(hotel, reservation, description="Internal"))

    assert "Internal" not in load_text(hotel, reservation)


def test_company_is_payer_with_invoice_number(hotel, reservation):
    details = {"payerName": "Acme GmbH", "payerVatId": "DE123456789", "invoiceNumber": "2027-041"}
    hotel.owner.put(f"/reservations/{reservation['id']}/bill-details", details).raise_for_status()

    text = load_text(hotel, reservation)

    assert "Billed to Acme GmbH VAT ID: DE123456789 Guest: Lena Hoffmann" in text
    assert "Invoice: 2027-041" in text


@pytest.mark.parametrize(
    "name",
    [
        "Žiga Łukasz Nguyễn",
        "Γιώργος Παππάς",
        "Олена Ковальчук",
        "张伟",
        '#panic("x") *a* $b$ <c> @d --',
    ],
)
def test_name_prints_as_entered(hotel, name):
    assert name in load_text(hotel, hotel.create_reservation(mainGuestName=name))


def test_long_bill_repeats_its_header_on_each_page(hotel, reservation):
    body = {"reservationId": reservation["id"], "items": [CHARGE_FIELDS] * 40}
    read_body(hotel.owner.post("/charges/batch", body))

    assert load_text(hotel, reservation).count("Item Qty Price Amount") == 2


def test_pro_forma_asks_for_deposit(hotel, reservation):
    assert "To pay now €60.00" in load_text(hotel, reservation, "pro-forma", amount="60")


def test_pro_forma_cannot_exceed_balance(hotel, reservation):
    response = hotel.owner.get(f"/reservations/{reservation['id']}/pro-forma.pdf", {"amount": 201})

    assert read_field_errors(response) == {"amount": "amount_exceeds_balance"}


def test_group_bill_shows_a_split_payment_as_one(hotel):
    path = f"/reservation-groups/{create_group(hotel)['id']}"
    payment = {"amount": "150", "date": "2027-06-10", "method": "cash"}
    hotel.owner.post(f"{path}/payments", payment).raise_for_status()

    text = read_pdf_text(pypdfium2.PdfDocument(hotel.owner.get(f"{path}/bill.pdf").content))

    assert "Payment, cash, 10 Jun 2027 -€150.00 Balance due" in text


def test_group_has_one_bill(hotel):
    group = create_group(hotel, totalPrice="200")
    hotel.apply_action(group["reservations"][1], "cancel", feeAmount="30")

    response = hotel.owner.get(f"/reservation-groups/{group['id']}/bill.pdf")

    text = read_pdf_text(pypdfium2.PdfDocument(response.content))
    assert "Cancellation fee · Unit B" in text
    assert "Balance due €230.00" in text
