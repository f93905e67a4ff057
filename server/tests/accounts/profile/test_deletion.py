from sqlalchemy import func, select

from keyrack.core.tables import Base
from tests.support.auth import post_account_deletion
from tests.support.clients import read_body, read_field_errors
from tests.support.team import add_member, create_invite, list_roles, post_acceptance


def list_non_empty_tables(database):
    tables = Base.metadata.sorted_tables
    return [
        table.name for table in tables if database.scalar(select(func.count()).select_from(table))
    ]


def test_preview_separates_deleted_from_retained_properties(hotel, owner, staff, other_hotel):
    hotel.create_reservation()
    post_acceptance(owner, create_invite(other_hotel, role="owner"))

    assert read_body(owner.get("/account/deletion")) == {
        "deletedProperties": [
            {"id": hotel.id, "name": "Vila Jezero", "reservationCount": 1, "otherMemberCount": 1}
        ],
        "retainedProperties": [
            {
                "id": other_hotel.id,
                "name": "Hotel Planina",
                "reservationCount": 0,
                "otherMemberCount": 1,
            }
        ],
    }


def test_deletion_leaves_no_row_of_the_user_or_their_property(hotel, database, deliver_mail):
    hotel.add_payment(hotel.create_checked_in_reservation())
    create_invite(hotel)
    deliver_mail()

    post_account_deletion(hotel.owner)

    assert list_non_empty_tables(database) == ["rate_limit_counter", "revoked_token"]


def test_deletion_requires_the_password(owner):
    response = post_account_deletion(owner, "incorrect")

    assert read_field_errors(response) == {"currentPassword": "incorrect_password"}


def test_property_with_another_owner_keeps_its_reservations(hotel, owner):
    reservation = hotel.create_reservation()
    other_owner = add_member(hotel, "owner")

    post_account_deletion(owner).raise_for_status()

    assert read_body(other_owner.get(f"/reservations/{reservation['id']}")) == reservation


def test_deletion_by_staff_keeps_the_property(hotel, owner, staff):
    post_account_deletion(staff).raise_for_status()

    assert list_roles(owner) == {hotel.id: "owner"}


def test_staff_of_a_deleted_property_keep_their_account(owner, staff):
    post_account_deletion(owner)

    assert list_roles(staff) == {}
