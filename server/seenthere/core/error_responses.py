"""Maps every failure to an HTTP response with the body `{code, detail, fields?}`."""

from collections.abc import Iterator
from typing import Any

import structlog
from django.core import exceptions as django_exceptions
from django.db import OperationalError
from django.http import Http404, HttpRequest, HttpResponse, JsonResponse
from djangorestframework_camel_case.util import camelize
from redis import RedisError
from rest_framework import exceptions
from rest_framework.serializers import as_serializer_error

from seenthere.core.errors import DomainError, NotFoundError, RateLimitError

logger = structlog.get_logger(__name__)

STATUS_BY_ERROR_CODE = {
    "invalid": 400,
    "code_incorrect": 400,
    "code_expired": 400,
    "code_locked": 400,
    "not_authenticated": 401,
    "owner_only": 403,
    "not_found": 404,
    "item_not_found": 404,
    "place_not_found": 404,
    "duplicate_item": 409,
    "owner_cannot_leave": 409,
    "conflict": 409,
    "invite_expired": 410,
    "too_large": 413,
    "item_limit": 422,
    "member_limit": 422,
    "plan_limit": 422,
    "day_out_of_range": 422,
    "empty_catalog": 422,
    "throttled": 429,
    "mail_unavailable": 503,
    "geocoder_unavailable": 503,
    "unavailable": 503,
}


def build_error_response(
    code: str,
    detail: str,
    *,
    fields: dict[str, list[str]] | None = None,
    status: int | None = None,
    headers: dict[str, str] | None = None,
) -> JsonResponse:
    body: dict[str, Any] = {"code": code, "detail": detail}
    if fields:
        body["fields"] = camelize(fields)
    return JsonResponse(body, status=status or STATUS_BY_ERROR_CODE[code], headers=headers)


def handle_api_exception(error: Exception, _context: dict[str, Any]) -> HttpResponse:
    """DRF's `EXCEPTION_HANDLER`. Re-raises an unexpected `error` so that Django logs it."""
    match error:
        case RateLimitError():
            headers = {"Retry-After": str(error.retry_after_seconds)}
            return build_error_response(error.code, error.detail, headers=headers)
        case DomainError():
            return build_error_response(error.code, error.detail)
        case exceptions.ValidationError() | django_exceptions.ValidationError():
            fields = {
                name: list(_flatten_messages(messages))
                for name, messages in as_serializer_error(error).items()
            }
            return build_error_response("invalid", "The request is invalid.", fields=fields)
        case exceptions.NotAuthenticated() | exceptions.AuthenticationFailed():
            headers = {"WWW-Authenticate": "Bearer"}
            return build_error_response("not_authenticated", str(error), headers=headers)
        case Http404() | exceptions.NotFound():
            return build_error_response(NotFoundError.code, NotFoundError.detail)
        case exceptions.APIException():
            return build_error_response("invalid", str(error), status=error.status_code)
        case OperationalError() | RedisError():
            logger.error("backing_service_unavailable", exc_info=error)
            return build_error_response("unavailable", "A backing service is unavailable.")
    raise error


def _flatten_messages(messages: object) -> Iterator[str]:
    """Yield the leaves of the dicts and lists in which DRF nests a list field's errors."""
    if isinstance(messages, dict):
        messages = list(messages.values())
    if isinstance(messages, list):
        for message in messages:
            yield from _flatten_messages(message)
    else:
        yield str(messages)


def handle_bad_request(request: HttpRequest, exception: Exception) -> HttpResponse:
    return build_error_response("invalid", "The request is malformed.")


def handle_not_found(request: HttpRequest, exception: Exception) -> HttpResponse:
    return build_error_response(NotFoundError.code, NotFoundError.detail)


def handle_server_error(request: HttpRequest) -> HttpResponse:
    return build_error_response("unavailable", "An internal error occurred.", status=500)
