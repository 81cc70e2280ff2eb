from collections.abc import Callable
from functools import wraps
from threading import BoundedSemaphore
from typing import ParamSpec

from django.http import HttpResponseBase

from core.error_handlers import create_error_response
from core.errors import ApiError, ErrorCode

Parameters = ParamSpec("Parameters")


def limit_concurrency(
    view: Callable[Parameters, HttpResponseBase], *, request_count: int, timeout_seconds: float
) -> Callable[Parameters, HttpResponseBase]:
    """Runs `request_count` requests of `view` at once in this process, and queues the others."""
    semaphore = BoundedSemaphore(request_count)

    @wraps(view)
    def limited_view(*args: Parameters.args, **kwargs: Parameters.kwargs) -> HttpResponseBase:
        if not semaphore.acquire(timeout=timeout_seconds):
            message = f"The request was queued for more than {timeout_seconds} seconds."
            return create_error_response(ApiError(ErrorCode.SERVICE_UNAVAILABLE, message))
        try:
            return view(*args, **kwargs)
        finally:
            semaphore.release()

    return limited_view
