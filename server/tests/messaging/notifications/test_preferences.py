from tests.support.clients import read_field_errors
from tests.support.notifications import list_kinds, update_preferences


def test_disabled_kind_skips_only_its_user(hotel, staff):
    update_preferences(staff, kinds={"new": False})

    hotel.apply_action(hotel.create_reservation(), "cancel")

    assert (list_kinds(staff), list_kinds(hotel.owner)) == (["cancelled"], ["cancelled", "new"])


def test_update_keeps_omitted_toggles(owner):
    update_preferences(owner, kinds={"modified": False}, mailFallback=False)

    preferences = update_preferences(owner, kinds={"cancelled": False})

    disabled_kinds = [kind for kind, is_enabled in preferences["kinds"].items() if not is_enabled]
    assert (disabled_kinds, preferences["mailFallback"]) == (["modified", "cancelled"], False)


def test_update_refuses_unknown_kind(owner):
    response = owner.put("/notification-preferences", {"kinds": {"weather": False}})

    assert list(read_field_errors(response).values()) == ["enum"]
