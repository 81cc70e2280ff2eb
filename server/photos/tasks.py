import logging

from celery import shared_task
from django.core.files.storage import default_storage
from django.utils import timezone

from photos.models import PendingFileDeletion

logger = logging.getLogger(__name__)


# Storage backends raise exception types of their own, so every exception is retried.
@shared_task(autoretry_for=(Exception,), max_retries=5, retry_backoff=10)
def delete_photo_files() -> None:
    """Deletes every file that is due. A file that cannot be deleted does not block the others."""
    failure_count = 0
    for deletion in PendingFileDeletion.objects.filter(due_at__lte=timezone.now()).iterator():
        try:
            default_storage.delete(deletion.file_name)
        except Exception:
            logger.exception("Could not delete the file %s", deletion.file_name)
            failure_count += 1
        else:
            deletion.delete()
    if failure_count:
        raise OSError(f"Could not delete {failure_count} photo files.")
