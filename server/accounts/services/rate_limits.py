"""Sliding-window limits per e-mail address, counted in PostgreSQL so that they hold exactly."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from django.utils import timezone

from accounts.models import RateLimitCounter
from core.errors import ApiError, ErrorCode

RATE_LIMIT_WINDOW = timedelta(hours=1)


def lock_counter(*, email: str) -> RateLimitCounter:
    """Locks the counter of `email` until the transaction ends, creating it if it is missing.

    Every credential check holds this lock, so the checks for one address run one at a time.
    """
    # One upsert inserts or locks the row. get_or_create() could race with the cleanup task.
    RateLimitCounter.objects.bulk_create(
        [RateLimitCounter(email=email)],
        update_conflicts=True,
        unique_fields=["email"],
        update_fields=["updated_at"],
    )
    return RateLimitCounter.objects.get(email=email)


@dataclass(frozen=True)
class RateLimit:
    field_name: str
    max_count: int
    error_code: ErrorCode
    event_name: str

    def enforce(self, counter: RateLimitCounter) -> None:
        """Raises `ApiError` if the window already holds `max_count` events."""
        event_times = self._list_recent_times(counter)
        if len(event_times) >= self.max_count:
            remaining_time = event_times[0] + RATE_LIMIT_WINDOW - timezone.now()
            raise ApiError(
                self.error_code,
                f"The limit of {self.max_count} {self.event_name} per address and hour is reached.",
                retry_after_seconds=math.ceil(remaining_time.total_seconds()),
            )

    def record_event(self, counter: RateLimitCounter) -> None:
        setattr(counter, self.field_name, [*self._list_recent_times(counter), timezone.now()])
        counter.save()

    def _list_recent_times(self, counter: RateLimitCounter) -> list[datetime]:
        window_start = timezone.now() - RATE_LIMIT_WINDOW
        return [time for time in getattr(counter, self.field_name) if time > window_start]


CODE_REQUEST_LIMIT = RateLimit(
    field_name="code_request_times",
    max_count=5,
    error_code=ErrorCode.TOO_MANY_CODE_REQUESTS,
    event_name="code requests",
)
CODE_FAILURE_LIMIT = RateLimit(
    field_name="code_failure_times",
    max_count=10,
    error_code=ErrorCode.TOO_MANY_CODE_FAILURES,
    event_name="failed codes",
)
PASSWORD_FAILURE_LIMIT = RateLimit(
    field_name="password_failure_times",
    max_count=10,
    error_code=ErrorCode.TOO_MANY_PASSWORD_FAILURES,
    event_name="failed passwords",
)
