"""The backup of an account's rows. docs/sync.md describes the protocol that writes them."""

import uuid
from typing import ClassVar, Self

from django.contrib.postgres.fields import ArrayField
from django.core.validators import MaxValueValidator, MinValueValidator, RegexValidator
from django.db import models

from accounts.models import User

# These limits include every value that src/domain/limits.ts allows on the phone.
AMOUNT_RANGE = [MinValueValidator(0), MaxValueValidator(999_999_999_999)]
METERS_RANGE = [MinValueValidator(0), MaxValueValidator(999_999_999_999)]
ITEM_KEY_LENGTH = 36


class RowType(models.TextChoices):
    VEHICLE = "vehicle"
    HEALTH_ITEM = "healthItem"
    ODOMETER_READING = "odometerReading"
    SERVICE_RECORD = "serviceRecord"
    PHOTO = "photo"
    PREFERENCES = "preferences"
    CONFLICT = "conflict"


class SyncState(models.Model):
    user = models.OneToOneField(User, on_delete=models.CASCADE, primary_key=True)
    # Changes after a database restore, which invalidates every phone's cursor.
    epoch = models.UUIDField(default=uuid.uuid4)
    last_sequence_number = models.BigIntegerField(default=0)

    def __str__(self) -> str:
        return f"Sync state of user {self.user_id}"


class AppliedRevision(models.Model):
    """A revision that was accepted once, so that sending it again changes nothing."""

    pk = models.CompositePrimaryKey("user_id", "revision")
    user = models.ForeignKey(User, on_delete=models.CASCADE, db_index=False)
    revision = models.UUIDField()

    def __str__(self) -> str:
        return f"Applied revision {self.revision}"


class SyncedRow(models.Model):
    """A row that phones edit. Its `id` comes from a phone and is unique only within the account.

    A parent is named by id and not by foreign key, because its content can be erased.
    """

    row_type: ClassVar[RowType]
    parent_model: ClassVar[type["SyncedRow"] | None] = None
    parent_field: ClassVar[str]

    pk = models.CompositePrimaryKey("user_id", "id")
    user = models.ForeignKey(User, on_delete=models.CASCADE, db_index=False)
    id = models.UUIDField()
    revision = models.UUIDField()
    sequence_number = models.BigIntegerField()
    # The server's time of the last write. The other three times come from a phone's clock.
    stored_at = models.DateTimeField()
    created_at = models.DateTimeField()
    updated_at = models.DateTimeField()
    deleted_at = models.DateTimeField(null=True)

    objects: ClassVar[models.Manager[Self]] = models.Manager()

    class Meta:
        abstract = True
        indexes = [models.Index(fields=["user", "sequence_number"], name="%(class)s_by_sequence")]

    def __str__(self) -> str:
        return f"{self.row_type.label} {self.id}"

    @property
    def is_deleted(self) -> bool:
        return self.deleted_at is not None


class Powertrain(models.TextChoices):
    PETROL = "petrol"
    DIESEL = "diesel"
    HYBRID = "hybrid"
    ELECTRIC = "electric"


class HybridFuel(models.TextChoices):
    PETROL = "petrol"
    DIESEL = "diesel"


class DistanceUnit(models.TextChoices):
    MILES = "mi"
    KILOMETERS = "km"


class Vehicle(SyncedRow):
    row_type = RowType.VEHICLE

    name = models.CharField(max_length=40)
    make = models.CharField(max_length=60, blank=True)
    model = models.CharField(max_length=60, blank=True)
    year = models.SmallIntegerField(
        null=True, validators=[MinValueValidator(1950), MaxValueValidator(9999)]
    )
    plate = models.CharField(max_length=20, null=True, blank=True)
    powertrain = models.CharField(choices=Powertrain)
    hybrid_fuel = models.CharField(choices=HybridFuel, null=True)
    purchase_date = models.DateField(null=True)
    purchase_odometer_meters = models.BigIntegerField(validators=METERS_RANGE)
    unit = models.CharField(choices=DistanceUnit)
    sold_date = models.DateField(null=True)
    replacement_monthly_cost_minor = models.BigIntegerField(null=True, validators=AMOUNT_RANGE)


class VehicleChild(SyncedRow):
    parent_model = Vehicle
    parent_field = "vehicle_id"

    vehicle_id = models.UUIDField()

    class Meta(SyncedRow.Meta):
        abstract = True


class IntervalSource(models.TextChoices):
    MANUFACTURER = "manufacturer"
    GENERAL = "general"


class HealthItem(VehicleChild):
    row_type = RowType.HEALTH_ITEM

    key = models.CharField(max_length=ITEM_KEY_LENGTH)
    name = models.CharField(max_length=40, null=True, blank=True)
    interval_distance_meters = models.BigIntegerField(null=True, validators=METERS_RANGE)
    interval_days = models.PositiveIntegerField(null=True, validators=[MaxValueValidator(36_500)])
    source = models.CharField(choices=IntervalSource)
    initial_due_date = models.DateField(null=True)


class OdometerReading(VehicleChild):
    row_type = RowType.ODOMETER_READING

    date = models.DateField()
    value_meters = models.BigIntegerField(validators=METERS_RANGE)


class RecordCategory(models.TextChoices):
    MAINTENANCE = "maintenance"
    REPAIR = "repair"
    PART_REPLACEMENT = "part_replacement"
    INSPECTION = "inspection"
    OTHER = "other"


class ServiceRecord(VehicleChild):
    row_type = RowType.SERVICE_RECORD

    date = models.DateField()
    odometer_meters = models.BigIntegerField(null=True, validators=METERS_RANGE)
    category = models.CharField(choices=RecordCategory)
    item_keys = ArrayField(models.CharField(max_length=ITEM_KEY_LENGTH), blank=True)
    # Part lines have no identity of their own: they are saved and replaced with their record.
    parts = models.JSONField()
    labor_minor = models.BigIntegerField(validators=AMOUNT_RANGE)
    total_minor = models.BigIntegerField(validators=AMOUNT_RANGE)
    is_total_overridden = models.BooleanField()
    is_paid_by_previous_owner = models.BooleanField()
    vendor = models.CharField(max_length=120, null=True, blank=True)
    notes = models.CharField(max_length=2000, blank=True)


class Photo(SyncedRow):
    """A record's reference to a photo. The `photos` app stores the file under the same id."""

    row_type = RowType.PHOTO
    parent_model = ServiceRecord
    parent_field = "record_id"

    record_id = models.UUIDField()
    position = models.PositiveIntegerField()
    remote_key = models.CharField(max_length=64, null=True)


class Preferences(SyncedRow):
    row_type = RowType.PREFERENCES

    currency = models.CharField(max_length=3, validators=[RegexValidator(r"\A[A-Z]{3}\Z")])


class Conflict(SyncedRow):
    """A version that was replaced by an edit made without seeing it. Its id is that revision."""

    row_type = RowType.CONFLICT

    replaced_type = models.CharField(choices=RowType)
    replaced_id = models.UUIDField()
    # In the API's representation.
    replaced_row = models.JSONField()


class ErasedRow(models.Model):
    """What remains of a tombstone after its content was erased."""

    pk = models.CompositePrimaryKey("user_id", "type", "id")
    user = models.ForeignKey(User, on_delete=models.CASCADE, db_index=False)
    type = models.CharField(choices=RowType)
    id = models.UUIDField()
    revision = models.UUIDField()
    sequence_number = models.BigIntegerField()
    deleted_at = models.DateTimeField()

    class Meta:
        indexes = [models.Index(fields=["user", "sequence_number"], name="erasedrow_by_sequence")]

    def __str__(self) -> str:
        return f"Erased {self.type} {self.id}"


# Each parent precedes its children.
SYNCED_MODELS: list[type[SyncedRow]] = [
    Vehicle,
    HealthItem,
    OdometerReading,
    ServiceRecord,
    Photo,
    Preferences,
    Conflict,
]

MODEL_BY_ROW_TYPE = {model.row_type: model for model in SYNCED_MODELS}
