import io

import pytest
from PIL import ExifTags, Image

from lunchbell.menu.uploads import MEGABYTE
from tests.helpers import get_status_and_code
from tests.menu.helpers import build_image


def build_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


@pytest.fixture
def upload_photo(manager_client, pizza):
    async def upload_photo(content):
        return await manager_client.put(f"/staff/items/{pizza.id}/photo", files={"file": content})

    return upload_photo


async def fetch_photo(client, upload_response, size="detail"):
    return await client.get(f"/photos/{upload_response.json()['photoId']}/{size}")


async def fetch_image(client, upload_response, size="detail"):
    return Image.open(io.BytesIO((await fetch_photo(client, upload_response, size)).content))


async def test_menu_refers_to_the_latest_photo(upload_photo, fetch_items):
    await upload_photo(build_image())

    upload = await upload_photo(build_image())

    assert upload.json()["photoId"] is not None
    assert await fetch_items() == [upload.json()]


@pytest.mark.parametrize(("size", "expected"), [("list", (400, 300)), ("detail", (1280, 960))])
async def test_photo_is_scaled_to_each_size(client, upload_photo, size, expected):
    upload = await upload_photo(build_image((4000, 3000)))

    assert (await fetch_image(client, upload, size)).size == expected


async def test_thin_photo_stays_one_pixel_high(client, upload_photo):
    upload = await upload_photo(build_image((2000, 2)))

    assert (await fetch_image(client, upload, "list")).size == (400, 1)


async def test_photo_is_served_with_immutable_caching(client, upload_photo):
    response = await fetch_photo(client, await upload_photo(build_image()))

    assert response.headers["Content-Type"] == "image/webp"
    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


async def test_photo_is_rotated_by_its_exif_orientation(client, upload_photo):
    exif = build_exif(ExifTags.Base.Orientation, 6)

    upload = await upload_photo(build_image((60, 40), exif=exif))

    assert (await fetch_image(client, upload)).size == (40, 60)


async def test_metadata_is_stripped(client, upload_photo):
    exif = build_exif(ExifTags.Base.Artist, "Dana Brooks")

    upload = await upload_photo(build_image(exif=exif, xmp=b"<x>Dana Brooks</x>"))

    assert b"Dana Brooks" not in (await fetch_photo(client, upload)).content


@pytest.mark.parametrize(
    ("mode", "image_format", "expected_mode"),
    [("CMYK", "JPEG", "RGB"), ("RGBA", "PNG", "RGBA"), ("P", "GIF", "RGB"), ("RGB", "WEBP", "RGB")],
)
async def test_common_formats_are_accepted(client, upload_photo, mode, image_format, expected_mode):
    upload = await upload_photo(build_image(mode=mode, image_format=image_format))

    assert (await fetch_image(client, upload)).mode == expected_mode


@pytest.mark.parametrize(
    "content",
    [b"", b"%PDF-1.7", b"<svg/>", build_image((600, 400))[:1000]],
    ids=["empty", "pdf", "svg", "truncated"],
)
async def test_file_that_is_not_an_image_is_rejected(upload_photo, content):
    response = await upload_photo(content)

    assert get_status_and_code(response) == (422, "invalid_image")


async def test_photo_with_damaged_metadata_is_rejected(upload_photo):
    exif = build_exif(ExifTags.Base.Orientation, 6)
    exif[ExifTags.Base.Artist] = "Dana Brooks"
    text_tag, numeric_tag = ExifTags.Base.Artist.to_bytes(2), ExifTags.Base.XResolution.to_bytes(2)

    response = await upload_photo(build_image(exif=exif).replace(text_tag, numeric_tag, 1))

    assert get_status_and_code(response) == (422, "invalid_image")


@pytest.mark.parametrize("size", [(10_000, 5001), (14_000, 14_000)])
async def test_image_over_50_megapixels_is_rejected(upload_photo, size):
    response = await upload_photo(build_image(size, mode="1", image_format="PNG"))

    assert response.status_code == 422
    assert "50 megapixels" in response.json()["message"]


@pytest.mark.parametrize(("extra_bytes", "expected_status"), [(0, 200), (1, 413)])
async def test_file_size_is_limited_to_10_megabytes(upload_photo, extra_bytes, expected_status):
    response = await upload_photo(build_image().ljust(10 * MEGABYTE + extra_bytes, b"\0"))

    assert response.status_code == expected_status


async def test_replaced_photo_is_deleted(client, upload_photo):
    first_upload = await upload_photo(build_image())

    await upload_photo(build_image())

    assert (await fetch_photo(client, first_upload)).status_code == 404


async def test_removing_the_photo_clears_the_items_reference(manager_client, pizza, upload_photo):
    await upload_photo(build_image())

    response = await manager_client.delete(f"/staff/items/{pizza.id}/photo")

    assert response.json()["photoId"] is None


async def test_deleting_an_item_deletes_its_photo(manager_client, pizza, upload_photo):
    upload = await upload_photo(build_image())

    await manager_client.delete(f"/staff/items/{pizza.id}")

    assert (await fetch_photo(manager_client, upload)).status_code == 404
