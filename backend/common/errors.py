"""The body of every error response: `{ errors: [{ field, code, message }] }`."""

from collections.abc import Iterator
from itertools import islice
from typing import Any, TypedDict

from django.conf import settings
from django.core.exceptions import RequestDataTooBig, TooManyFieldsSent
from rest_framework import status
from rest_framework.exceptions import APIException, AuthenticationFailed, ParseError
from rest_framework.response import Response
from rest_framework.settings import api_settings
from rest_framework.views import exception_handler
from rest_framework_simplejwt import exceptions as jwt_exceptions

MAX_ERROR_COUNT = 50
BYTES_PER_MEGABYTE = 1024 * 1024


class FieldError(TypedDict):
    field: str | None
    code: str
    message: str


class PayloadTooLarge(APIException):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    default_code = "too_large"

    def __init__(self, *, max_bytes: int) -> None:
        super().__init__(f"The request body exceeds {max_bytes // BYTES_PER_MEGABYTE} MB.")


class ServiceUnavailable(APIException):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "service_unavailable"


class InvalidToken(AuthenticationFailed):
    default_code = "invalid_token"
    default_detail = "The token is invalid, expired or revoked."


def list_errors(exception: APIException) -> list[FieldError]:
    """Flatten DRF's nested details. `field` is the top-level key; `message` has the full path."""
    return list(islice(_iterate_errors(exception.detail, path=()), MAX_ERROR_COUNT))


def _iterate_errors(detail: Any, path: tuple[str, ...]) -> Iterator[FieldError]:
    if isinstance(detail, str):
        yield {
            "field": path[0] if path else None,
            "code": getattr(detail, "code", "invalid"),
            "message": f"{'.'.join(path)}: {detail}" if len(path) > 1 else str(detail),
        }
        return
    for key, child in detail.items() if isinstance(detail, dict) else enumerate(detail):
        is_message_index = isinstance(detail, list) and isinstance(child, str)
        is_path_segment = not is_message_index and key != api_settings.NON_FIELD_ERRORS_KEY
        yield from _iterate_errors(child, (*path, str(key)) if is_path_segment else path)


def handle_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(exception, RequestDataTooBig):
        exception = PayloadTooLarge(max_bytes=settings.DATA_UPLOAD_MAX_MEMORY_SIZE)
    elif isinstance(exception, TooManyFieldsSent):
        exception = ParseError("The query string has too many parameters.")
    elif isinstance(exception, jwt_exceptions.TokenError | jwt_exceptions.AuthenticationFailed):
        exception = InvalidToken()

    response = exception_handler(exception, context)
    if response is not None and isinstance(exception, APIException):
        response.data = {"errors": list_errors(exception)}
        if response.status_code == status.HTTP_401_UNAUTHORIZED:
            response["WWW-Authenticate"] = "Bearer"
    return response
