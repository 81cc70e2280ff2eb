from datetime import UTC, date, datetime, time
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from accounts.models import User
from accounts.services.entitlements import grant_pro, revoke_pro


class Command(BaseCommand):
    help = "Grants or revokes PRO for an account."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email", type=str.lower, help="the address of the account")
        action = parser.add_mutually_exclusive_group(required=True)
        action.add_argument(
            "--until",
            type=date.fromisoformat,
            metavar="YYYY-MM-DD",
            help="grant PRO through the end of this day in UTC",
        )
        action.add_argument("--unlimited", action="store_true", help="grant PRO without expiry")
        action.add_argument("--revoke", action="store_true", help="revoke PRO")

    def handle(self, *, email: str, until: date | None, revoke: bool, **options: Any) -> None:
        user = User.objects.filter(email=email).first()
        if user is None:
            raise CommandError(f"No account has the address {email}.")
        if revoke:
            revoke_pro(user=user)
            self.stdout.write(f"Revoked PRO for {email}.")
        elif until is None:
            grant_pro(user=user, expires_at=None)
            self.stdout.write(f"Granted PRO to {email} without expiry.")
        else:
            grant_pro(user=user, expires_at=datetime.combine(until, time(23, 59, 59), UTC))
            self.stdout.write(f"Granted PRO to {email} through {until}.")
