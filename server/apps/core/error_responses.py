"""Gives every failure the same body: `{field, code, message}`."""

import logging
from typing import Any

from django.core.exceptions import RequestDataTooBig
from django.db import OperationalError
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions, status
from rest_framework.response import Response
from rest_framework.settings import api_settings
from rest_framework.views import exception_handler

from apps.core.errors import ApiError, RuleError, SessionExpiredError
from apps.core.renderers import camelize_key

logger = logging.getLogger(__name__)


def build_error_body(code: str, message: str, field: str | None = None) -> dict[str, str | None]:
    return {"field": camelize_key(field) if field else None, "code": code, "message": message}


NOT_FOUND_BODY = build_error_body("not_found", "We couldn’t find that.")
TOO_LARGE_BODY = build_error_body("request_too_large", "That request is too large.")
UNAVAILABLE_BODY = build_error_body("unavailable", "The service is busy. Try again in a moment.")


def convert_validation_error(error: exceptions.ValidationError) -> RuleError:
    """Return the first failure in `error`, named by its innermost field."""
    field = None
    detail: Any = error.detail
    while not isinstance(detail, exceptions.ErrorDetail):
        if isinstance(detail, dict):
            key, detail = next(iter(detail.items()))
            if isinstance(key, str) and key != api_settings.NON_FIELD_ERRORS_KEY:
                field = key
        else:
            detail = next(item for item in detail if item)
    return RuleError(field=field, code=detail.code or "invalid", message=str(detail))


def _describe_error(error: Exception) -> dict[str, str | None]:
    if isinstance(error, exceptions.NotAuthenticated | exceptions.AuthenticationFailed):
        error = SessionExpiredError()
    if isinstance(error, ApiError):
        return build_error_body(error.code, error.message, error.field)
    if isinstance(error, exceptions.Throttled):
        return build_error_body("throttled", "Too many attempts. Wait a moment and try again.")
    if isinstance(error, exceptions.APIException):
        return build_error_body(error.default_code, str(error.detail))
    return build_error_body("forbidden", "You don’t have access to that.")


def handle_api_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(error, Http404):
        return Response(NOT_FOUND_BODY, status=status.HTTP_404_NOT_FOUND)
    if isinstance(error, RequestDataTooBig):
        return Response(TOO_LARGE_BODY, status=status.HTTP_413_REQUEST_ENTITY_TOO_LARGE)
    if isinstance(error, OperationalError):
        logger.error("Database operation failed", exc_info=error)
        return Response(UNAVAILABLE_BODY, status=status.HTTP_503_SERVICE_UNAVAILABLE)
    if isinstance(error, exceptions.ValidationError):
        error = convert_validation_error(error)
    response = exception_handler(error, context)
    if response is not None:
        response.data = _describe_error(error)
    return response


def respond_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(build_error_body("bad_request", "That request isn’t valid."), status=400)


def respond_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(NOT_FOUND_BODY, status=404)


def respond_server_error(request: HttpRequest) -> JsonResponse:
    body = build_error_body("server_error", "Something went wrong on our side. Try again.")
    return JsonResponse(body, status=500)
