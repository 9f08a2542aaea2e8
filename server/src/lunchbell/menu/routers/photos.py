from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Response

from lunchbell.dependencies import DatabaseSession
from lunchbell.errors import declare_errors
from lunchbell.menu.photos import load_photo_image
from lunchbell.menu.schemas import PhotoSize

MEDIA_TYPE = "image/webp"

router = APIRouter(responses=declare_errors(404))


@router.get(
    "/photos/{photoId}/{size}",
    response_class=Response,
    responses={200: {"content": {MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}}},
)
async def get_photo(
    photo_id: Annotated[UUID, Path(alias="photoId")], size: PhotoSize, session: DatabaseSession
) -> Response:
    return Response(
        await load_photo_image(session, photo_id=photo_id, size=size),
        media_type=MEDIA_TYPE,
        headers={"Cache-Control": "public, max-age=31536000, immutable"},
    )
