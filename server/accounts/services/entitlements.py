from dataclasses import dataclass
from datetime import datetime

from django.utils import timezone

from accounts.models import Entitlement, User


@dataclass(frozen=True)
class EntitlementStatus:
    pro: bool
    expires_at: datetime | None


def get_entitlement_status(*, user: User) -> EntitlementStatus:
    entitlement = Entitlement.objects.filter(user=user).first()
    if entitlement is None:
        return EntitlementStatus(pro=False, expires_at=None)
    expires_at = entitlement.expires_at
    is_active = expires_at is None or expires_at > timezone.now()
    return EntitlementStatus(pro=is_active, expires_at=expires_at)


def grant_pro(*, user: User, expires_at: datetime | None) -> None:
    Entitlement.objects.update_or_create(user=user, defaults={"expires_at": expires_at})


def revoke_pro(*, user: User) -> None:
    Entitlement.objects.filter(user=user).delete()
