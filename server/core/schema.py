from collections import defaultdict
from typing import Any

from drf_spectacular.openapi import AutoSchema
from drf_spectacular.utils import OpenApiResponse

from core.errors import ErrorCode
from core.serializers import ErrorSerializer

COMMON_CODES = [ErrorCode.REQUEST_TOO_LARGE, ErrorCode.SERVER_ERROR, ErrorCode.SERVICE_UNAVAILABLE]
TOKEN_CODES = [ErrorCode.NOT_AUTHENTICATED, ErrorCode.INVALID_TOKEN, ErrorCode.SESSION_ENDED]
BODY_CODES = [
    ErrorCode.MALFORMED_REQUEST,
    ErrorCode.VALIDATION_FAILED,
    ErrorCode.UNSUPPORTED_MEDIA_TYPE,
]


def describe_errors(
    *codes: ErrorCode, has_body: bool = True, requires_token: bool = True
) -> dict[int, OpenApiResponse]:
    """Returns the OpenAPI error responses of an operation: `codes` and those that all share."""
    all_codes = [
        *(BODY_CODES if has_body else []),
        *(TOKEN_CODES if requires_token else []),
        *codes,
        *COMMON_CODES,
    ]
    codes_by_status = defaultdict(list)
    for code in all_codes:
        codes_by_status[code.status.value].append(f"`{code}`")
    return {
        status: OpenApiResponse(ErrorSerializer, description=", ".join(status_codes))
        for status, status_codes in sorted(codes_by_status.items())
    }


class DeleteBodySchema(AutoSchema):
    """Documents a view's `delete_serializer_class`, as `AutoSchema` omits the body of a DELETE."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        serializer = getattr(self.view, "delete_serializer_class", None)
        if operation and self.method == "DELETE" and serializer:
            schema = self.resolve_serializer(serializer, "request").ref
            operation["requestBody"] = {"content": {"application/json": {"schema": schema}}}
        return operation
