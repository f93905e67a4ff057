import pytest

from keyrack.guest_messages.automatic import send_automatic_mail
from tests.guest_messages.automatic.support import (
    STAY_FIELDS,
    book_three_units,
    list_unit_lines,
)
from tests.support.groups import create_group
from tests.support.guest_messages import (
    GUEST_ADDRESS,
    read_attachment_text,
)


@pytest.fixture(autouse=True)
def enable_confirmation(enable_mail):
    enable_mail("confirmation")


def test_group_with_one_address_gets_one(hotel, deliver_due_mail):
    create_group(hotel, **STAY_FIELDS)

    [mail] = deliver_due_mail()

    assert "Accommodation: Unit A, Unit B" in mail.get_body().get_content()


def test_unit_with_its_own_address_gets_only_its_own_link(hotel, deliver_due_mail):
    member = create_group(hotel, **STAY_FIELDS)["reservations"][1]
    hotel.update_reservation(member, email="tina@example.com")

    bodies = [mail.get_body().get_content() for mail in deliver_due_mail()]

    assert [body.count("/stay/") for body in bodies] == [1, 1]


def test_units_that_share_an_address_get_one(hotel, deliver_due_mail):
    book_three_units(hotel, email="tina@example.com")

    assert list_unit_lines(deliver_due_mail()) == ["Unit A, Unit B", "Unit C"]


def test_bill_has_only_the_units_of_its_address(hotel, deliver_due_mail):
    book_three_units(hotel, email="tina@example.com")

    [mail] = [mail for mail in deliver_due_mail() if mail["To"] == GUEST_ADDRESS]

    assert "Balance due €500.00" in read_attachment_text(mail)


def test_discarded_group_mail_goes_for_the_other_units(hotel, run_job, deliver_due_mail):
    members = book_three_units(hotel)
    run_job(send_automatic_mail)

    hotel.apply_action(members[2], "cancel")

    assert list_unit_lines(deliver_due_mail()) == ["Unit A, Unit B"]
