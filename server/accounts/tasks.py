from celery import shared_task
from django.utils import timezone

from accounts.models import CODE_LIFETIME, OneTimeCode, RateLimitCounter, Session
from accounts.services.code_mail import deliver_code
from accounts.services.rate_limits import RATE_LIMIT_WINDOW
from core.error_handlers import OUTAGE_ERRORS


# Every smtplib exception is an OSError. The delays are 2, 4, 8, 16 and then 30 seconds.
@shared_task(
    autoretry_for=(OSError, *OUTAGE_ERRORS),
    max_retries=12,
    retry_backoff=2,
    retry_backoff_max=30,
    retry_jitter=False,
    expires=CODE_LIFETIME.total_seconds(),
)
def send_code(*, email: str, language: str) -> None:
    """The worker generates the code, so that it never passes through the broker."""
    deliver_code(email=email, language=language)


@shared_task
def delete_expired_credentials() -> None:
    now = timezone.now()
    OneTimeCode.objects.filter(expires_at__lte=now).delete()
    RateLimitCounter.objects.filter(updated_at__lte=now - RATE_LIMIT_WINDOW).delete()
    Session.objects.filter_expired().delete()
