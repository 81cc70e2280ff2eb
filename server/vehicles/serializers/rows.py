"""The representation of each synced row, which equals the phone's own."""

from functools import cache
from typing import Any

from django.db import models
from rest_framework import serializers
from rest_framework.fields import Field

from core.serializers import CamelCaseSerializer
from vehicles.models import (
    AMOUNT_RANGE,
    MODEL_BY_ROW_TYPE,
    Conflict,
    ErasedRow,
    HealthItem,
    OdometerReading,
    Photo,
    Preferences,
    RowType,
    ServiceRecord,
    SyncedRow,
    Vehicle,
)
from vehicles.serializers.fields import TimestampField, UserTextField

SERVER_ONLY_FIELDS = ["pk", "user", "sequence_number", "stored_at"]


class RowSerializer(CamelCaseSerializer, serializers.ModelSerializer[Any]):
    serializer_field_mapping = {
        **serializers.ModelSerializer.serializer_field_mapping,
        models.CharField: UserTextField,
        models.DateTimeField: TimestampField,
    }

    def get_fields(self) -> dict[str, Field[Any, Any, Any, Any]]:
        # A change replaces the whole row, so an omitted field must not become null.
        fields = super().get_fields()
        for field in fields.values():
            field.required = True
        return fields


class VehicleSerializer(RowSerializer):
    class Meta:
        model = Vehicle
        exclude = SERVER_ONLY_FIELDS


class HealthItemSerializer(RowSerializer):
    class Meta:
        model = HealthItem
        exclude = SERVER_ONLY_FIELDS


class OdometerReadingSerializer(RowSerializer):
    class Meta:
        model = OdometerReading
        exclude = SERVER_ONLY_FIELDS


class PartLineSerializer(CamelCaseSerializer):
    name = UserTextField(max_length=120, allow_blank=True)
    cost_minor = serializers.IntegerField(validators=AMOUNT_RANGE)
    quantity = serializers.IntegerField(min_value=1, max_value=9999)


class ServiceRecordSerializer(RowSerializer):
    parts = serializers.ListField(child=PartLineSerializer(), max_length=100)

    class Meta:
        model = ServiceRecord
        exclude = SERVER_ONLY_FIELDS


class PhotoSerializer(RowSerializer):
    class Meta:
        model = Photo
        exclude = SERVER_ONLY_FIELDS


class PreferencesSerializer(RowSerializer):
    class Meta:
        model = Preferences
        exclude = SERVER_ONLY_FIELDS


class ConflictSerializer(RowSerializer):
    replaced_row = serializers.DictField(help_text="A row of `replacedType`.")

    class Meta:
        model = Conflict
        exclude = SERVER_ONLY_FIELDS

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["replaced_type"] == RowType.CONFLICT:
            raise serializers.ValidationError({"replacedType": "A conflict has no conflicts."})
        replaced_row = parse_row(RowType(attrs["replaced_type"]), attrs["replaced_row"])
        return {**attrs, "replaced_row": serialize_row(replaced_row)}


class ErasedRowSerializer(RowSerializer):
    class Meta:
        model = ErasedRow
        fields = ["type", "id", "revision", "deleted_at"]


SERIALIZER_BY_ROW_TYPE: dict[RowType, type[RowSerializer]] = {
    RowType.VEHICLE: VehicleSerializer,
    RowType.HEALTH_ITEM: HealthItemSerializer,
    RowType.ODOMETER_READING: OdometerReadingSerializer,
    RowType.SERVICE_RECORD: ServiceRecordSerializer,
    RowType.PHOTO: PhotoSerializer,
    RowType.PREFERENCES: PreferencesSerializer,
    RowType.CONFLICT: ConflictSerializer,
}


@cache
def get_row_serializer(row_type: RowType) -> RowSerializer:
    """Returns a shared instance: building the fields costs far more than converting one row."""
    return SERIALIZER_BY_ROW_TYPE[row_type]()


def parse_row(row_type: RowType, data: object) -> SyncedRow:
    """Returns an unsaved model instance, or raises `ValidationError`."""
    return MODEL_BY_ROW_TYPE[row_type](**get_row_serializer(row_type).run_validation(data))


def serialize_row(row: SyncedRow) -> dict[str, Any]:
    return get_row_serializer(row.row_type).to_representation(row)
