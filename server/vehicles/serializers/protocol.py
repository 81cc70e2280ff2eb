"""The request and response of POST /sync."""

from typing import Any

from rest_framework import serializers
from rest_framework.fields import Field

from core.serializers import CamelCaseSerializer
from vehicles.models import RowType
from vehicles.serializers.rows import SERIALIZER_BY_ROW_TYPE, ErasedRowSerializer
from vehicles.services.changes import RejectionCode

PROTOCOL_VERSION = 1
MAX_CHANGE_COUNT = 500
MAX_PAGE_SIZE = 1000
MAX_SAFE_INTEGER = 2**53 - 1


class ProtocolVersionSerializer(CamelCaseSerializer):
    """The one field that the requests of all protocol versions share."""

    protocol_version = serializers.IntegerField()


class ChangeSerializer(CamelCaseSerializer):
    type = serializers.ChoiceField(RowType.choices)
    id = serializers.UUIDField()
    revision = serializers.UUIDField()
    base_revision = serializers.UUIDField(
        allow_null=True, help_text="The revision that the edit started from."
    )
    row = serializers.DictField(
        help_text="A row of `type`. An invalid one rejects this change, not the request."
    )


class SyncRequestSerializer(ProtocolVersionSerializer):
    epoch = serializers.UUIDField(allow_null=True, help_text="Null until the first response.")
    cursor = serializers.IntegerField(min_value=0, max_value=MAX_SAFE_INTEGER)
    page_size = serializers.IntegerField(min_value=1, max_value=MAX_PAGE_SIZE)
    changes = serializers.ListField(child=ChangeSerializer(), max_length=MAX_CHANGE_COUNT)


class RejectionSerializer(CamelCaseSerializer):
    code = serializers.ChoiceField(RejectionCode.choices)
    invalid_fields = serializers.ListField(
        child=serializers.CharField(), help_text="Dotted field paths, such as `parts.0.name`."
    )


class ChangeResultSerializer(CamelCaseSerializer):
    revision = serializers.UUIDField()
    rejection = RejectionSerializer(allow_null=True, help_text="Null if the change was accepted.")


class RowsByTypeSerializer(serializers.Serializer[Any]):
    def get_fields(self) -> dict[str, Field[Any, Any, Any, Any]]:
        return {
            row_type.value: serializer_class(many=True)
            for row_type, serializer_class in SERIALIZER_BY_ROW_TYPE.items()
        }


class SyncResponseSerializer(CamelCaseSerializer):
    epoch = serializers.UUIDField(
        help_text="If it differs from the request's, nothing was applied and no rows are returned."
    )
    results = ChangeResultSerializer(many=True)
    rows = RowsByTypeSerializer(source="page.rows_by_type")
    erased_rows = ErasedRowSerializer(source="page.erased_rows", many=True)
    cursor = serializers.IntegerField(source="page.cursor")
    last_sequence_number = serializers.IntegerField(help_text="The cursor of the last page.")
    has_more = serializers.BooleanField()
