from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from django.db import models
from rest_framework.exceptions import ValidationError

from core.error_handlers import flatten_field_errors
from vehicles.models import RowType, SyncedRow
from vehicles.serializers.rows import parse_row

RowKey = tuple[RowType, UUID]


class RejectionCode(models.TextChoices):
    INVALID_ROW = "invalid_row"
    UNKNOWN_PARENT = "unknown_parent"


@dataclass(frozen=True)
class Rejection:
    code: RejectionCode
    invalid_fields: list[str] = field(default_factory=list)


@dataclass(frozen=True)
class Change:
    """One save on a phone. `row` is a `Rejection` if it failed validation."""

    key: RowKey
    revision: UUID
    base_revision: UUID | None
    row: SyncedRow | Rejection


@dataclass(frozen=True)
class ChangeResult:
    revision: UUID
    rejection: Rejection | None


def parse_change(data: dict[str, Any]) -> Change:
    """Validates the row of a change whose other fields are already validated."""
    return Change(
        key=(RowType(data["type"]), data["id"]),
        revision=data["revision"],
        base_revision=data["base_revision"],
        row=parse_changed_row(data),
    )


def parse_changed_row(data: dict[str, Any]) -> SyncedRow | Rejection:
    try:
        row = parse_row(RowType(data["type"]), data["row"])
    except ValidationError as error:
        return Rejection(RejectionCode.INVALID_ROW, list(flatten_field_errors(error.detail)))
    mismatched_fields = [name for name in ("id", "revision") if getattr(row, name) != data[name]]
    return Rejection(RejectionCode.INVALID_ROW, mismatched_fields) if mismatched_fields else row


def get_row_key(row: SyncedRow) -> RowKey:
    return row.row_type, row.id


def get_parent_key(row: SyncedRow) -> RowKey | None:
    if row.parent_model is None:
        return None
    return row.parent_model.row_type, getattr(row, row.parent_field)
