from fastapi import UploadFile

from lunchbell.errors import PayloadTooLargeError

MEGABYTE = 1024 * 1024
MAX_PHOTO_MEGABYTES = 10
MAX_MENU_FILE_MEGABYTES = 2


def describe_size_limit(max_megabytes: int) -> str:
    return f"This file is too large. The limit is {max_megabytes} MB."


async def read_upload(file: UploadFile, *, max_megabytes: int) -> bytes:
    content = await file.read()
    if len(content) > max_megabytes * MEGABYTE:
        raise PayloadTooLargeError(describe_size_limit(max_megabytes))
    return content
