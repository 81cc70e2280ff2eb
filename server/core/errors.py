from enum import StrEnum, auto
from http import HTTPStatus


class ErrorCode(StrEnum):
    """Machine-readable cause of a failed request. The app translates these for its users."""

    MALFORMED_REQUEST = auto()
    VALIDATION_FAILED = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    REQUEST_TOO_LARGE = auto()
    UNSUPPORTED_MEDIA_TYPE = auto()
    SERVER_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()

    NOT_AUTHENTICATED = auto()
    INVALID_TOKEN = auto()
    SESSION_ENDED = auto()

    INVALID_CREDENTIALS = auto()
    INVALID_CODE = auto()
    CODE_EXPIRED = auto()
    CODE_ATTEMPTS_EXCEEDED = auto()
    CONFIRMATION_REQUIRED = auto()
    PASSWORD_TOO_SHORT = auto()
    PASSWORD_TOO_COMMON = auto()
    TOO_MANY_CODE_REQUESTS = auto()
    TOO_MANY_CODE_FAILURES = auto()
    TOO_MANY_PASSWORD_FAILURES = auto()
    MAIL_UNAVAILABLE = auto()

    PHOTO_TOO_LARGE = auto()
    PHOTO_TOO_MANY_PIXELS = auto()
    PHOTO_UNSUPPORTED_FORMAT = auto()
    PHOTO_CORRUPT = auto()
    PHOTO_QUOTA_EXCEEDED = auto()

    UNSUPPORTED_PROTOCOL_VERSION = auto()

    @property
    def status(self) -> HTTPStatus:
        return STATUS_BY_CODE.get(self, HTTPStatus.BAD_REQUEST)


ERROR_CODE_VALUES = [code.value for code in ErrorCode]

# 401 always concerns a token, because clients answer it with a refresh or a sign-out.
STATUS_BY_CODE = {
    ErrorCode.NOT_AUTHENTICATED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.INVALID_TOKEN: HTTPStatus.UNAUTHORIZED,
    ErrorCode.SESSION_ENDED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.CONFIRMATION_REQUIRED: HTTPStatus.FORBIDDEN,
    ErrorCode.PHOTO_QUOTA_EXCEEDED: HTTPStatus.FORBIDDEN,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.METHOD_NOT_ALLOWED: HTTPStatus.METHOD_NOT_ALLOWED,
    ErrorCode.REQUEST_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.PHOTO_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.UNSUPPORTED_MEDIA_TYPE: HTTPStatus.UNSUPPORTED_MEDIA_TYPE,
    ErrorCode.UNSUPPORTED_PROTOCOL_VERSION: HTTPStatus.UPGRADE_REQUIRED,
    ErrorCode.TOO_MANY_CODE_REQUESTS: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.TOO_MANY_CODE_FAILURES: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.TOO_MANY_PASSWORD_FAILURES: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.SERVER_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
    ErrorCode.SERVICE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.MAIL_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
}


class ApiError(Exception):
    """A failure that is reported to the client as `{code, message, fields?}`."""

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        fields: dict[str, list[str]] | None = None,
        retry_after_seconds: int | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.fields = fields
        self.retry_after_seconds = retry_after_seconds

    @property
    def body(self) -> dict[str, object]:
        body: dict[str, object] = {"code": self.code.value, "message": self.message}
        if self.fields:
            body["fields"] = self.fields
        return body

    @property
    def headers(self) -> dict[str, str]:
        if self.retry_after_seconds is not None:
            return {"Retry-After": str(self.retry_after_seconds)}
        if self.code.status == HTTPStatus.UNAUTHORIZED:
            return {"WWW-Authenticate": "Bearer"}
        return {}
