from rest_framework import serializers

from core.serializers import CamelCaseSerializer


class PhotoUploadSerializer(CamelCaseSerializer):
    record_id = serializers.UUIDField(help_text="The record need not have been synced.")
    photo_id = serializers.UUIDField(
        required=False, help_text="Becomes the `remoteKey`, which makes the upload idempotent."
    )
    file = serializers.FileField(
        allow_empty_file=True, help_text="JPEG, PNG or WebP, up to 10 MB and 50 megapixels."
    )


class StoredPhotoSerializer(CamelCaseSerializer):
    remote_key = serializers.UUIDField()
