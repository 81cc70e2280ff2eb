import re
from datetime import datetime
from typing import Any

from rest_framework import serializers

# NUL and unpaired surrogates, which PostgreSQL cannot store.
UNSTORABLE_CHARACTERS = re.compile("[\0\ud800-\udfff]")


class UserTextField(serializers.CharField):
    """Keeps whitespace, and replaces unstorable characters, which a user could not see to fix."""

    def __init__(self, **options: Any) -> None:
        super().__init__(**options, trim_whitespace=False)

    def to_internal_value(self, data: object) -> str:
        if not isinstance(data, str):
            self.fail("invalid")
        return UNSTORABLE_CHARACTERS.sub("\N{REPLACEMENT CHARACTER}", data)


class TimestampField(serializers.DateTimeField):
    """Writes the format of JavaScript's `toISOString`, because phones sort these as strings."""

    def to_representation(self, value: datetime) -> str:
        return value.isoformat(timespec="milliseconds").replace("+00:00", "Z")
