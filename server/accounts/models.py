import uuid
from datetime import timedelta
from typing import ClassVar, Self

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models.functions import Lower
from django.utils import timezone

SESSION_LIFETIME = timedelta(days=180)
CODE_LIFETIME = timedelta(minutes=10)


class User(AbstractBaseUser):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    email = models.EmailField(unique=True)
    display_name = models.CharField(max_length=80, blank=True)
    phone_number = models.CharField(max_length=32, blank=True)
    home_region = models.CharField(max_length=80, blank=True)
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    objects: ClassVar[BaseUserManager[Self]] = BaseUserManager()

    USERNAME_FIELD = "email"

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=models.Q(email=Lower("email")), name="user_email_is_lowercase"
            )
        ]


class SessionQuerySet(models.QuerySet["Session"]):
    def filter_active(self) -> "SessionQuerySet":
        return self.filter(last_used_at__gt=timezone.now() - SESSION_LIFETIME)

    def filter_expired(self) -> "SessionQuerySet":
        return self.filter(last_used_at__lte=timezone.now() - SESSION_LIFETIME)


class Session(models.Model):
    """One signed-in device. Both of its tokens name this row, and deleting it revokes them."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="sessions")
    device_name = models.CharField(max_length=100, blank=True)
    # The current refresh token is derived from these two fields, so no token is stored.
    refresh_generation = models.PositiveIntegerField(default=0)
    rotated_at = models.DateTimeField(default=timezone.now)
    # After a sign-in by code, the password can be set without a second code until this time.
    password_reset_expires_at = models.DateTimeField(null=True)
    created_at = models.DateTimeField(default=timezone.now, editable=False)
    last_used_at = models.DateTimeField(default=timezone.now)

    objects = SessionQuerySet.as_manager()

    def __str__(self) -> str:
        return f"Session {self.id}"


class OneTimeCode(models.Model):
    """An e-mailed code. Only the newest one of an address is valid."""

    email = models.EmailField(db_index=True)
    digest = models.CharField(max_length=64)
    failure_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"One-time code {self.pk}"


class RateLimitCounter(models.Model):
    """The times of recent rate-limited events for one address, which need not have an account."""

    email = models.EmailField(primary_key=True)
    code_request_times = ArrayField(models.DateTimeField(), default=list)
    code_failure_times = ArrayField(models.DateTimeField(), default=list)
    password_failure_times = ArrayField(models.DateTimeField(), default=list)
    updated_at = models.DateTimeField(auto_now=True)

    def __str__(self) -> str:
        return f"Rate limit counter updated at {self.updated_at}"


class Entitlement(models.Model):
    """A grant of PRO. Without `expires_at` it does not expire."""

    user = models.OneToOneField(User, on_delete=models.CASCADE, primary_key=True)
    expires_at = models.DateTimeField(null=True)

    def __str__(self) -> str:
        return f"Entitlement of user {self.user_id}"
