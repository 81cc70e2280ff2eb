from typing import Any

from inflection import camelize
from rest_framework import serializers
from rest_framework.fields import Field
from rest_framework.request import Request

from core.errors import ERROR_CODE_VALUES


class CamelCaseSerializer(serializers.Serializer[Any]):
    # A class docstring would become the OpenAPI description of every subclass that has none.

    def get_fields(self) -> dict[str, Field[Any, Any, Any, Any]]:
        """Exposes snake_case fields under camelCase names, in data, errors and the schema.

        Renaming fields once is much cheaper than converting every key of a large payload.
        `validated_data` keeps the snake_case names. A model serializer lists this class first.
        """
        renamed_fields = {}
        for name, field in super().get_fields().items():
            public_name = camelize(name, uppercase_first_letter=False)
            if public_name != name and field.source is None:
                field.source = name
            renamed_fields[public_name] = field
        return renamed_fields


def validate_data(
    serializer_class: type[serializers.Serializer[Any]], data: object
) -> dict[str, Any]:
    """Returns the validated form of `data`, or raises `ValidationError`."""
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


def validate_request(
    serializer_class: type[serializers.Serializer[Any]], request: Request
) -> dict[str, Any]:
    return validate_data(serializer_class, request.data)


class ErrorSerializer(serializers.Serializer[Any]):
    """The body of every 4xx and 5xx response."""

    def get_fields(self) -> dict[str, Field[Any, Any, Any, Any]]:
        # Declared here because `fields` is also an attribute of `Serializer`.
        return {
            "code": serializers.ChoiceField(ERROR_CODE_VALUES),
            "message": serializers.CharField(help_text="Technical English, not for display."),
            "fields": serializers.DictField(
                child=serializers.ListField(child=serializers.CharField()),
                required=False,
                help_text="Messages by dotted field path.",
            ),
        }


class HealthSerializer(serializers.Serializer[Any]):
    status = serializers.CharField(help_text="Always `ok`; an outage is a 503.")
