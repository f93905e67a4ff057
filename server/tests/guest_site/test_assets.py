import pytest

from tests.support.guest_pages import read_page_text, store_logo


@pytest.mark.parametrize("name", ["site.css", "inter.ttf"])
def test_asset_can_be_cached(anonymous, name):
    assert "immutable" in anonymous.get(f"/site/assets/{name}").headers["Cache-Control"]


def test_asset_is_the_same_with_and_without_compression(anonymous):
    responses = [
        anonymous.get("/site/assets/site.css", headers={"Accept-Encoding": encoding})
        for encoding in ("gzip", "identity")
    ]

    assert [response.headers.get("Content-Encoding") for response in responses] == ["gzip", None]
    assert responses[0].content == responses[1].content


def test_unknown_asset_gets_an_error_page_in_the_browser_language(anonymous):
    response = anonymous.get("/site/assets/rendering.py", headers={"Accept-Language": "de"})

    assert "Diese Seite ist nicht verfügbar" in read_page_text(response, 404)


def test_logo_is_not_served_without_its_digest(anonymous, hotel):
    store_logo(hotel)

    assert anonymous.get(f"/site/logos/{hotel.id}/{'0' * 16}.png").status_code == 404
