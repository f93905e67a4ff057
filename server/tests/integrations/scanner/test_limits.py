from io import BytesIO

import cv2
import pytest
from PIL import Image

from keyrack.integrations.scanner.photos import MAX_FILE_SIZE_BYTES
from keyrack.integrations.scanner.worker import PHOTO_LIMIT
from tests.support.clients import read_body, read_error, read_field_errors
from tests.support.documents import create_blank_image, post_photo, take_photo


def test_photo_of_the_maximum_size_is_read(hotel):
    scan = read_body(post_photo(hotel, take_photo().ljust(MAX_FILE_SIZE_BYTES)))

    assert scan["guest"] == read_body(post_photo(hotel, take_photo()))["guest"]


@pytest.mark.parametrize("excess_bytes", [1, 1_000_000])
def test_larger_file_is_refused(hotel, excess_bytes):
    response = post_photo(hotel, take_photo().ljust(MAX_FILE_SIZE_BYTES + excess_bytes))

    assert read_error(response) == (413, "payload_too_large")


def test_photo_over_40_megapixels_is_refused(hotel):
    response = post_photo(hotel, create_blank_image((8000, 5001), "PNG"))

    assert read_error(response) == (413, "payload_too_large")


def test_progressive_jpeg_has_a_lower_pixel_limit(hotel):
    response = post_photo(hotel, create_blank_image((5000, 3000), progressive=True))

    assert read_error(response) == (413, "payload_too_large")


@pytest.mark.parametrize(
    "content",
    [b"", b"%PDF-1.7", b"\xff\xd8\xff\xe0", create_blank_image(image_format="PNG")[:50]],
    ids=["empty", "pdf", "truncated jpeg", "truncated png"],
)
def test_file_that_is_no_image_is_refused(hotel, content):
    assert read_field_errors(post_photo(hotel, content)) == {"file": "invalid_image"}


def test_animated_png_is_refused(hotel):
    file = BytesIO()
    first_frame, second_frame = (Image.new("L", (64, 64), shade) for shade in (0, 255))
    first_frame.save(file, "PNG", save_all=True, append_images=[second_frame])

    assert read_field_errors(post_photo(hotel, file.getvalue())) == {"file": "invalid_image"}


def test_scan_requires_a_file_or_text(hotel):
    response = hotel.owner.post("/document-scans", data={"propertyId": hotel.id})

    assert read_field_errors(response) == {"file": "required"}


def test_photos_are_rate_limited(hotel):
    for _ in range(PHOTO_LIMIT.max_attempts):
        post_photo(hotel, b"no image")

    assert read_error(post_photo(hotel, take_photo())) == (429, "rate_limited")


def test_reading_holds_no_database_connection(hotel, http_client, monkeypatch):
    pool = http_client.app.state.context.engine.pool
    photo = take_photo()
    decode_image = cv2.imdecode
    connection_counts = []

    def count_connections_and_decode(*arguments):
        connection_counts.append(pool.checkedout())
        return decode_image(*arguments)

    monkeypatch.setattr(cv2, "imdecode", count_connections_and_decode)

    post_photo(hotel, photo).raise_for_status()

    assert connection_counts == [0]
