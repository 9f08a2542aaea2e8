"""Converts an uploaded image to the two stored sizes, and reads them back."""

import io
from uuid import UUID

from PIL import Image, ImageOps
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from lunchbell.errors import NotFoundError
from lunchbell.menu.errors import InvalidImageError
from lunchbell.menu.models import Photo
from lunchbell.menu.schemas import PhotoSize

MAX_MEGAPIXELS = 50
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF")
LIST_MAX_SIDE = 400
DETAIL_MAX_SIDE = 1280
WEBP_QUALITY = 80


def build_photo(content: bytes) -> Photo:
    """Encode `content` in both sizes. CPU-bound, so call it in a worker thread."""
    try:
        image = decode_image(content)
    except Image.DecompressionBombError as error:
        raise InvalidImageError(
            f"This photo is larger than {MAX_MEGAPIXELS} megapixels. Choose a smaller one."
        ) from error
    # Pillow has no error class for damaged metadata: lookup, type and struct errors all escape.
    except Exception as error:
        raise InvalidImageError(
            "This file can't be opened as a photo. Choose a JPEG, PNG or WebP image."
        ) from error
    return Photo(
        list_image=encode_image(image, LIST_MAX_SIDE),
        detail_image=encode_image(image, DETAIL_MAX_SIDE),
    )


def decode_image(content: bytes) -> Image.Image:
    """Return the upright pixels of `content`, without its metadata."""
    with Image.open(io.BytesIO(content), formats=ACCEPTED_FORMATS) as source:
        # Opening reads only the header, so an oversized image is never decoded.
        if source.width * source.height > MAX_MEGAPIXELS * 1_000_000:
            raise Image.DecompressionBombError(f"size {source.size} exceeds MAX_MEGAPIXELS")
        source.draft(None, (DETAIL_MAX_SIDE, DETAIL_MAX_SIDE))
        ImageOps.exif_transpose(source, in_place=True)
        image = source.convert("RGBA" if source.has_transparency_data else "RGB")
    image.info.clear()
    return image


def encode_image(image: Image.Image, max_side: int) -> bytes:
    scale = min(1, max_side / max(image.size))
    # Unlike Image.thumbnail, this never rounds the short side of a thin image down to zero.
    size = (max(1, round(image.width * scale)), max(1, round(image.height * scale)))
    buffer = io.BytesIO()
    image.resize(size, Image.Resampling.LANCZOS).save(buffer, "WEBP", quality=WEBP_QUALITY)
    return buffer.getvalue()


async def load_photo_image(session: AsyncSession, *, photo_id: UUID, size: PhotoSize) -> bytes:
    column = Photo.list_image if size is PhotoSize.LIST else Photo.detail_image
    image = await session.scalar(select(column).where(Photo.id == photo_id))
    if image is None:
        raise NotFoundError(f"Photo {photo_id} does not exist")
    return image
