"""Maps our errors, and those that FastAPI raises itself, to responses of one shape."""

from http import HTTPStatus

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from pydantic_core import ErrorDetails
from starlette.exceptions import HTTPException

from lunchbell.errors import ApiError, InvalidRequestError, MethodNotAllowedError, NotFoundError


def add_error_handler(app: FastAPI) -> None:
    for error_class in (ApiError, RequestValidationError, HTTPException):
        app.add_exception_handler(error_class, handle_error)


async def handle_error(_request: Request, error: Exception) -> Response:
    api_error = convert_error(error)
    return Response(
        api_error.body.model_dump_json(),
        status_code=api_error.status_code,
        headers=api_error.headers,
        media_type="application/json",
    )


def convert_error(error: Exception) -> ApiError:
    match error:
        case ApiError():
            return error
        case RequestValidationError():
            return InvalidRequestError(
                {format_field_path(details): details["msg"] for details in error.errors()}
            )
        # FastAPI wraps whatever is raised while it reads the body, such as PayloadTooLargeError.
        case HTTPException(__cause__=ApiError() as cause):
            return cause
        case HTTPException(status_code=HTTPStatus.BAD_REQUEST):
            return InvalidRequestError({"body": error.detail})
        case HTTPException(status_code=HTTPStatus.NOT_FOUND):
            return NotFoundError("No route matches the path")
        case HTTPException(status_code=HTTPStatus.METHOD_NOT_ALLOWED):
            return MethodNotAllowedError(dict(error.headers or {}))
    raise error


def format_field_path(details: ErrorDetails) -> str:
    source, *path = details["loc"]
    # For malformed JSON, the path is a character offset.
    if not path or details["type"] == "json_invalid":
        return str(source)
    return ".".join(map(str, path))
