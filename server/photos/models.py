from django.conf import settings
from django.db import models
from django.utils import timezone


class StoredPhoto(models.Model):
    """An uploaded image. Its record is an opaque id, because the record may be synced later."""

    # PROTECT: a cascade would leave the files behind. Use `delete_account_photos`.
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.PROTECT, related_name="+", db_index=False
    )
    remote_key = models.UUIDField()
    record_id = models.UUIDField()
    file_name = models.CharField(max_length=255)
    size_bytes = models.PositiveIntegerField()
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "remote_key"], name="unique_photo_remote_key")
        ]

    def __str__(self) -> str:
        return f"Photo {self.remote_key}"


class PendingFileDeletion(models.Model):
    """A file that no photo refers to. The row outlasts outages of the broker and the storage."""

    file_name = models.CharField(max_length=255)
    due_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"Deletion of {self.file_name}"
