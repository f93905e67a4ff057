"""Two requests that change different fields of one record keep both changes."""

from tests.support.blocks import create_block
from tests.support.clients import read_body, read_error, read_field_errors
from tests.support.registration import save_tax_rate, set_unit_facility, set_up_registration


def send_edits(hotel, path, first_changes, second_changes):
    """Return the record after the second edit."""
    read_body(hotel.owner.put(path, first_changes))
    return read_body(hotel.owner.put(path, second_changes))


def edit_account(hotel, **changes):
    data = {"propertyId": hotel.id, **changes}
    return read_body(hotel.owner.put("/registration/account", data=data))["account"]


def test_guest_keeps_both_changes(hotel):
    guest = hotel.add_guest(hotel.create_reservation())

    guest = send_edits(hotel, f"/guests/{guest['id']}", {"documentNumber": "X99"}, {"sex": "X"})

    assert (guest["documentNumber"], guest["sex"]) == ("X99", "X")


def test_unit_keeps_both_changes(hotel):
    unit = send_edits(hotel, f"/units/{hotel.unit_a_id}", {"basePrice": "260"}, {"name": "Loft"})

    assert (unit["basePrice"], unit["name"]) == ("260.00", "Loft")


def test_property_keeps_both_changes(hotel):
    path = f"/properties/{hotel.id}"

    property = send_edits(hotel, path, {"timeZone": "Europe/Vienna"}, {"name": "Vila Gora"})

    assert (property["timeZone"], property["name"]) == ("Europe/Vienna", "Vila Gora")


def test_channel_keeps_both_changes(hotel):
    path = f"/channels/{hotel.find_channel_id('Airbnb')}"

    channel = send_edits(hotel, path, {"name": "Airbnb Plus"}, {"commissionPct": "3"})

    assert (channel["name"], channel["commissionPct"]) == ("Airbnb Plus", "3.00")


def test_block_keeps_both_changes(hotel):
    path = f"/blocks/{create_block(hotel)['id']}"

    block = send_edits(hotel, path, {"to": "2027-06-20"}, {"note": "Boiler"})

    assert (block["to"], block["note"]) == ("2027-06-20", "Boiler")


def test_tax_rate_keeps_both_changes(hotel):
    set_up_registration(hotel)
    path = f"/tax-rates/{save_tax_rate(hotel, '2028-01-01', '2.60')['id']}"

    rate = send_edits(hotel, path, {"amount": "3"}, {"partialPct": 25})

    assert (rate["validFrom"], rate["amount"], rate["partialPct"]) == ("2028-01-01", "3.00", 25)


def test_edit_does_not_restore_a_deleted_tax_rate(hotel):
    set_up_registration(hotel)
    path = f"/tax-rates/{save_tax_rate(hotel, '2028-01-01', '2.60')['id']}"
    hotel.owner.delete(path).raise_for_status()

    assert read_error(hotel.owner.put(path, {"amount": "3"})) == (404, "not_found")


def test_registration_account_keeps_both_changes(hotel):
    set_up_registration(hotel)
    edit_account(hotel, facilityId=815)

    account = edit_account(hotel, username="maja")

    assert (account["facilityId"], account["username"]) == (815, "maja")


def test_unit_facility_keeps_both_changes(hotel):
    set_up_registration(hotel)
    set_unit_facility(hotel, hotel.unit_a_id, facilityId=815)

    [facility] = set_unit_facility(hotel, hotel.unit_a_id, nextSerialNumber=57)["unitFacilities"]

    assert (facility["facilityId"], facility["nextSerialNumber"]) == (815, 57)


def test_unit_without_a_facility_requires_facility_id(hotel):
    set_up_registration(hotel)

    response = hotel.owner.put(f"/units/{hotel.unit_a_id}/facility", {"nextSerialNumber": 57})

    assert read_field_errors(response) == {"facilityId": "required"}


def test_field_that_can_be_omitted_cannot_be_null(hotel):
    response = hotel.owner.put(f"/units/{hotel.unit_a_id}", {"name": None})

    assert list(read_field_errors(response)) == ["name"]


def test_partial_edit_is_validated_with_the_stored_values(hotel):
    block = create_block(hotel, "2027-06-10", "2027-06-11")

    response = hotel.owner.put(f"/blocks/{block['id']}", {"from": "2027-06-15"})

    assert list(read_field_errors(response)) == ["to"]


def test_order_from_a_stale_order_is_a_conflict(hotel):
    initial_order = [hotel.unit_a_id, hotel.unit_b_id]
    body = {"propertyId": hotel.id, "previousUnitIds": initial_order}
    hotel.owner.post("/units/reorder", body | {"unitIds": initial_order[::-1]}).raise_for_status()

    response = hotel.owner.post("/units/reorder", body | {"unitIds": initial_order})

    assert read_error(response) == (409, "version_conflict")
    assert response.json()["latestUnitIds"] == [hotel.unit_b_id, hotel.unit_a_id]
