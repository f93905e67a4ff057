import os
from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms

from keyrack.guest_site.booking.setup.photos import MAX_PHOTOS_PER_SUBJECT, delete_orphaned_photos
from tests.support.bill_documents import build_logo_file
from tests.support.booking_page import add_photo, build_photo_file, load_page, post_photo
from tests.support.clients import read_error, read_field_errors


@pytest.fixture
def download_image(http_client):
    return lambda url: Image.open(BytesIO(http_client.get(url).raise_for_status().content))


@pytest.fixture
def list_remaining_files(settings, run_job):
    """Run the cleanup as if the files were old."""

    def list_files():
        return [
            path for path in (settings.storage_directory / "photos").rglob("*") if path.is_file()
        ]

    def clean_and_list_files():
        for path in list_files():
            os.utime(path, (0, 0))
        run_job(delete_orphaned_photos)
        return list_files()

    return clean_and_list_files


def test_photo_is_stored_in_two_smaller_sizes(hotel, download_image):
    photo = add_photo(hotel, build_photo_file((4000, 3000)))

    sizes = [download_image(photo[name]).size for name in ("url", "smallUrl")]

    assert sizes == [(1600, 1200), (720, 540)]


def test_photo_loses_its_metadata(hotel, download_image):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (46, 22, 0)
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    content = build_photo_file(exif=exif, comment="Private", xmp=b"<x/>", icc_profile=profile)

    image = download_image(add_photo(hotel, content)["url"])

    assert image.info.keys().isdisjoint({"exif", "comment", "xmp", "icc_profile"})


def test_photo_is_turned_upright(hotel, download_image):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert download_image(add_photo(hotel, build_photo_file(exif=exif))["url"]).size == (200, 300)


def test_damaged_colour_profile_is_ignored(hotel):
    photo = add_photo(hotel, build_photo_file(icc_profile=b"damaged"))

    assert load_page(hotel)["photos"] == [photo]


@pytest.mark.parametrize("content", [b"<svg></svg>", build_photo_file((900, 900))[:2000]], ids=len)
def test_file_that_is_no_whole_image_is_refused(hotel, content):
    assert read_field_errors(post_photo(hotel, content)) == {"file": "invalid_image"}


def test_image_with_too_many_pixels_is_refused(hotel):
    response = post_photo(hotel, build_logo_file((5000, 5000)))

    assert read_field_errors(response) == {"file": "photo_too_large"}


def test_repeated_upload_returns_the_first_photo(hotel):
    assert add_photo(hotel) == add_photo(hotel)


def test_subject_has_a_limited_number_of_photos(hotel):
    for index in range(MAX_PHOTOS_PER_SUBJECT):
        add_photo(hotel, build_photo_file((10 + index, 10)))

    assert read_error(post_photo(hotel)) == (422, "photo_limit_reached")


def test_unit_of_another_property_is_refused(hotel, other_hotel):
    response = post_photo(hotel, unitId=other_hotel.unit_a_id)

    assert read_field_errors(response) == {"unitId": "not_found"}


def test_cover_comes_first(hotel):
    first_photo, second_photo = add_photo(hotel), add_photo(hotel, build_photo_file(color="red"))

    hotel.owner.post(f"/booking-page/photos/{second_photo['id']}/cover")

    assert load_page(hotel)["photos"] == [second_photo, first_photo]


def test_deleted_photo_is_no_longer_served(hotel, http_client):
    photo = add_photo(hotel)

    hotel.owner.delete(f"/booking-page/photos/{photo['id']}")

    assert http_client.get(photo["url"]).status_code == 404


def test_cleanup_keeps_only_the_files_of_stored_photos(hotel, list_remaining_files):
    kept_photo, deleted_photo = add_photo(hotel), add_photo(hotel, build_photo_file(color="red"))

    hotel.owner.delete(f"/booking-page/photos/{deleted_photo['id']}")

    assert [path.name for path in list_remaining_files()] == [kept_photo["id"]] * 2


def test_files_are_deleted_with_the_property(hotel, list_remaining_files):
    add_photo(hotel)

    hotel.post_deletion().raise_for_status()

    assert list_remaining_files() == []
