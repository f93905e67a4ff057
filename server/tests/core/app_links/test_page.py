import pytest

from keyrack.core.app_links.links import build_app_link
from tests.support.clients import read_error
from tests.support.team import create_invite


def test_invite_url_links_to_the_app(hotel, anonymous):
    invite = create_invite(hotel)

    page = anonymous.get(invite["inviteUrl"]).text

    assert f'href="keyrack://invites/{invite["inviteCode"]}"' in page


def test_page_is_in_the_language_of_the_link(anonymous, settings):
    page = anonymous.get(build_app_link(settings, "reservations", "abc-123", "sl")).text

    assert '<a href="keyrack://reservations/abc-123">Odpri v aplikaciji</a>' in page


@pytest.mark.parametrize("path", ["/open/settings/abc", '/open/invites/a"b'])
def test_unknown_resource_or_malformed_identifier_is_rejected(anonymous, path):
    assert read_error(anonymous.get(path)) == (422, "validation_error")
