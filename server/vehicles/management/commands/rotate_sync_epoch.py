from django.core.management.base import BaseCommand

from vehicles.services.sync import rotate_epochs


class Command(BaseCommand):
    help = "Makes every phone send all its rows again. Run it after a database restore."

    def handle(self, *args: object, **options: object) -> None:
        self.stdout.write(f"Rotated the sync epoch of {rotate_epochs()} accounts.")
