"""Converts every exception of a request to the API's single error shape."""

import logging

import kombu.exceptions
import redis
from django import db
from django.core.exceptions import RequestDataTooBig
from django.http import HttpRequest, JsonResponse
from rest_framework import exceptions
from rest_framework.response import Response

from core.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

DATABASE_ERRORS = (db.OperationalError, db.InterfaceError)
REDIS_ERRORS = (redis.RedisError, kombu.exceptions.OperationalError)
OUTAGE_ERRORS = DATABASE_ERRORS + REDIS_ERRORS

CODE_BY_FRAMEWORK_EXCEPTION: dict[type[Exception], ErrorCode] = {
    exceptions.AuthenticationFailed: ErrorCode.INVALID_TOKEN,
    exceptions.MethodNotAllowed: ErrorCode.METHOD_NOT_ALLOWED,
    exceptions.NotAuthenticated: ErrorCode.NOT_AUTHENTICATED,
    exceptions.NotFound: ErrorCode.NOT_FOUND,
    exceptions.ParseError: ErrorCode.MALFORMED_REQUEST,
    exceptions.UnsupportedMediaType: ErrorCode.UNSUPPORTED_MEDIA_TYPE,
    RequestDataTooBig: ErrorCode.REQUEST_TOO_LARGE,
}


def flatten_field_errors(detail: object, path: str = "") -> dict[str, list[str]]:
    """Maps dotted field paths, such as `parts.0.name`, to the messages in serializer errors."""
    if isinstance(detail, str):
        return {path: [str(detail)]}
    if isinstance(detail, list) and detail and all(isinstance(item, str) for item in detail):
        return {path: [str(message) for message in detail]}
    children = dict(enumerate(detail)) if isinstance(detail, list) else detail
    fields: dict[str, list[str]] = {}
    if isinstance(children, dict):
        for key, child in children.items():
            fields |= flatten_field_errors(child, f"{path}.{key}" if path else str(key))
    return fields


def convert_exception(exception: Exception) -> ApiError | None:
    """Returns the client-facing error for `exception`, or None if it is unexpected."""
    if isinstance(exception, ApiError):
        return exception
    if isinstance(exception, exceptions.ValidationError):
        fields = flatten_field_errors(exception.detail)
        return ApiError(ErrorCode.VALIDATION_FAILED, "The request is invalid.", fields=fields)
    if isinstance(exception, OUTAGE_ERRORS):
        service_name = "PostgreSQL" if isinstance(exception, DATABASE_ERRORS) else "Redis"
        logger.error("%s is unavailable: %s", service_name, exception)
        return ApiError(ErrorCode.SERVICE_UNAVAILABLE, f"{service_name} is unavailable.")
    code = CODE_BY_FRAMEWORK_EXCEPTION.get(type(exception))
    return ApiError(code, str(exception)) if code else None


def handle_api_exception(exception: Exception, context: object) -> Response | None:
    error = convert_exception(exception)
    if error is None:
        return None
    return Response(error.body, status=error.code.status, headers=error.headers)


def create_error_response(error: ApiError) -> JsonResponse:
    return JsonResponse(error.body, status=error.code.status, headers=error.headers)


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return create_error_response(ApiError(ErrorCode.MALFORMED_REQUEST, "The request is malformed."))


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return create_error_response(ApiError(ErrorCode.NOT_FOUND, "The resource does not exist."))


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return create_error_response(ApiError(ErrorCode.SERVER_ERROR, "An unexpected error occurred."))
