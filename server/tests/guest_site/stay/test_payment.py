from base64 import b64decode
from io import BytesIO

import pypdfium2
import typst
import zxingcpp
from PIL import Image
from sqlalchemy import update

from keyrack.models.reservations import Reservation
from tests.support.bill_documents import read_pdf_text, save_profile
from tests.support.feeds import build_airbnb_stay, connect_feed, load_only_reservation
from tests.support.guest_pages import parse_page
from tests.support.registration import set_up_registration
from tests.support.stay_page import create_link, get_page, read_stay_page

OPTION_FIELDS = {"holdUntil": "2027-06-10T18:00:00+02:00", "requestedDeposit": "60"}


def decode_payment_code(hotel, reservation):
    page = parse_page(get_page(hotel, create_link(hotel, reservation)))
    [code_uri] = page.xpath("//div[@class='transfer']/img/@src")
    svg = b64decode(code_uri.partition(",")[2]).decode()
    source = b"#set page(width: auto, height: auto)\n#image(bytes(sys.inputs.svg), width: 8cm)"
    png = typst.compile(source, format="png", sys_inputs={"svg": svg}, ignore_system_fonts=True)
    [code] = zxingcpp.read_barcodes(Image.open(BytesIO(png)))
    return code.text.split("\n")


def update_reservations(database, **values):
    database.execute(update(Reservation).values(**values))
    database.commit()


def test_balance_is_shown_beside_the_total(hotel):
    reservation = hotel.create_reservation()
    hotel.add_payment(reservation)

    text = read_stay_page(hotel, reservation)

    assert "Left to pay €150.00 In person, during your stay of €200.00" in text


def test_code_transfers_the_balance(hotel):
    save_profile(hotel)
    reservation = hotel.create_reservation()
    hotel.add_payment(reservation)

    assert decode_payment_code(hotel, reservation)[6:8] == ["SI56263300012039086", "EUR150"]


def test_slovenian_guest_gets_a_upn_code(hotel):
    save_profile(hotel)

    assert decode_payment_code(hotel, hotel.create_reservation(guestCountry="SI"))[0] == "UPNQR"


def test_code_transfers_a_requested_deposit(hotel):
    save_profile(hotel)
    reservation = hotel.create_reservation(**OPTION_FIELDS)

    assert "Deposit to pay €60.00" in read_stay_page(hotel, reservation)
    assert decode_payment_code(hotel, reservation)[7] == "EUR60"


def test_rest_of_a_partly_paid_deposit_is_requested(hotel):
    reservation = hotel.create_reservation(**OPTION_FIELDS)
    hotel.add_payment(reservation, amount="50")

    assert "Deposit to pay €10.00" in read_stay_page(hotel, reservation)


def test_balance_replaces_a_paid_deposit(hotel):
    reservation = hotel.create_reservation(**OPTION_FIELDS)
    hotel.add_payment(reservation, amount="60")

    assert "Left to pay €140.00" in read_stay_page(hotel, reservation)


def test_paid_stay_has_no_transfer_details(hotel):
    save_profile(hotel)
    reservation = hotel.create_reservation()
    hotel.add_payment(reservation, amount="200")

    text = read_stay_page(hotel, reservation)

    assert "Nothing left to pay" in text
    assert "IBAN" not in text


def test_payment_of_a_cancelled_stay_is_to_be_refunded(hotel):
    reservation = hotel.create_reservation()
    hotel.add_payment(reservation)
    hotel.apply_action(hotel.reload_reservation(reservation), "cancel")

    assert "To be refunded to you €50.00" in read_stay_page(hotel, reservation)


def test_estimated_price_is_never_shown(hotel, database):
    reservation = hotel.create_reservation()
    update_reservations(database, price_estimated=True)

    assert "€" not in read_stay_page(hotel, reservation)
    assert get_page(hotel, create_link(hotel, reservation) + "/bill.pdf").status_code == 404


def test_channel_guest_sees_the_rest_but_not_the_payout(hotel, database):
    reservation = hotel.create_reservation()
    update_reservations(database, price_is_payout=True, channel_collects=True, charge_amount=30)

    text = read_stay_page(hotel, reservation)

    assert "Left to pay €30.00" in text
    assert text.count("€") == 1


def test_amount_of_a_feed_stay_is_said_to_be_for_one_guest(hotel):
    set_up_registration(hotel)
    connect_feed(hotel).sync_events(build_airbnb_stay())

    text = read_stay_page(hotel, load_only_reservation(hotel))

    assert "€9.39 In person, during your stay This amount is for one guest so far." in text


def test_payout_of_a_cancelled_stay_is_not_shown_as_a_refund(hotel, database):
    reservation = hotel.apply_action(hotel.create_reservation(), "cancel")
    payout = {"paid_amount": 170, "channel_paid_amount": 170}
    update_reservations(database, price_is_payout=True, channel_collects=True, **payout)

    assert "€" not in read_stay_page(hotel, reservation)


def test_pdf_is_in_the_page_language(hotel):
    path = create_link(hotel, hotel.create_reservation(guestCountry="DE"))

    response = get_page(hotel, f"{path}/bill.pdf", lang="sl")

    assert "Nastanitev" in read_pdf_text(pypdfium2.PdfDocument(response.content))
