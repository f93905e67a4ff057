import pypdfium2
import pytest

from tests.support.bill_documents import (
    build_logo_file,
    build_logo_request,
    load_pdf,
    put_profile,
    save_profile,
)
from tests.support.clients import read_field_errors
from tests.support.team import add_member

PAGE_MARGIN_PT = 51
TRUNCATED_EXIF = b"II*\x00\x08"


def put_logo(hotel, content=None):
    return hotel.owner.put("/billing-profile/logo", **build_logo_request(hotel, content))


def list_images(hotel):
    [page] = load_pdf(hotel, hotel.create_reservation())
    return [item for item in page.get_objects() if isinstance(item, pypdfium2.PdfImage)]


def test_edit_keeps_omitted_fields(hotel):
    save_profile(hotel)

    put_profile(hotel, town="4264 Bohinj").raise_for_status()

    profile = hotel.load_resource("/billing-profile")
    assert (profile["street"], profile["town"]) == ("Župančičeva 12", "4264 Bohinj")


@pytest.mark.parametrize(
    "iban",
    ["SI56263300012039087", "SI\u0665\u0666263300012039086"],
    ids=["wrong checksum", "Arabic-Indic digits"],
)
def test_mistyped_iban_is_refused(hotel, iban):
    response = put_profile(hotel, iban=iban)

    assert read_field_errors(response) == {"iban": "invalid_iban"}


class TestIbanChange:
    NEW_IBAN = "SI56 1910 0000 0123 438"

    @pytest.fixture(autouse=True)
    def add_second_owner(self, hotel, deliver_mail, smtp_server):
        save_profile(hotel)
        add_member(hotel, "owner")
        deliver_mail()
        smtp_server.reset_state()

    def test_only_the_other_owner_is_told(self, hotel, deliver_mail):
        save_profile(hotel, iban=self.NEW_IBAN)

        assert [mail["To"] for mail in deliver_mail()] == ["member@example.com"]

    def test_mail_has_the_new_iban(self, hotel, deliver_mail):
        save_profile(hotel, iban=self.NEW_IBAN)

        [mail] = deliver_mail()

        assert self.NEW_IBAN in mail.get_content()

    def test_same_iban_in_another_format_sends_nothing(self, hotel, deliver_mail):
        save_profile(hotel, iban="si56 2633 0001 2039 086")

        assert deliver_mail() == []


def test_bill_has_scaled_logo(hotel):
    put_logo(hotel).raise_for_status()

    assert [image.get_px_size() for image in list_images(hotel)] == [(330, 165)]


def test_wide_logo_is_not_cropped(hotel):
    put_logo(hotel, build_logo_file((1500, 100))).raise_for_status()

    [logo] = list_images(hotel)

    left_pt, *_ = logo.get_bounds()
    assert round(left_pt) == PAGE_MARGIN_PT


def test_deleted_logo_leaves_bill(hotel):
    put_logo(hotel).raise_for_status()

    hotel.owner.delete("/billing-profile/logo", params={"propertyId": hotel.id}).raise_for_status()

    assert list_images(hotel) == []


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (b"<svg/>", "invalid_image"),
        (build_logo_file()[:60], "invalid_image"),
        (build_logo_file(exif=TRUNCATED_EXIF), "invalid_image"),
        (build_logo_file((4000, 4000)), "logo_too_large"),
    ],
    ids=["other format", "truncated", "truncated EXIF", "too many pixels"],
)
def test_unusable_logo_is_refused(hotel, content, expected_code):
    assert read_field_errors(put_logo(hotel, content)) == {"file": expected_code}
