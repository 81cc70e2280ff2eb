from typing import Any

from rest_framework import serializers

from accounts.models import Session, User
from accounts.services.code_mail import CODE_LENGTH, MAIL_LANGUAGES
from core.serializers import CamelCaseSerializer

MAX_EMAIL_LENGTH = 254
MAX_PASSWORD_LENGTH = 256
MAX_TOKEN_LENGTH = 1024


class LowercaseEmailField(serializers.EmailField):
    def __init__(self, **options: Any) -> None:
        super().__init__(max_length=MAX_EMAIL_LENGTH, **options)

    def to_internal_value(self, data: str) -> str:
        return super().to_internal_value(data).lower()


def create_password_field(**options: Any) -> serializers.CharField:
    return serializers.CharField(max_length=MAX_PASSWORD_LENGTH, trim_whitespace=False, **options)


def create_code_field(**options: Any) -> serializers.RegexField:
    return serializers.RegexField(rf"^[0-9]{{{CODE_LENGTH}}}$", **options)


class UserSerializer(CamelCaseSerializer):
    """Profile fields that were never filled in are empty strings."""

    id = serializers.UUIDField()
    email = serializers.EmailField()
    display_name = serializers.CharField(allow_blank=True)
    phone_number = serializers.CharField(allow_blank=True)
    home_region = serializers.CharField(allow_blank=True)
    has_password = serializers.BooleanField(source="has_usable_password")
    created_at = serializers.DateTimeField()


class ProfileSerializer(CamelCaseSerializer, serializers.ModelSerializer[User]):
    """An omitted field is unchanged, and an empty string clears it."""

    class Meta:
        model = User
        fields = ["display_name", "phone_number", "home_region"]


class SendCodeSerializer(CamelCaseSerializer):
    email = LowercaseEmailField()
    language = serializers.ChoiceField(
        MAIL_LANGUAGES, required=False, help_text="Language of the e-mail; `en` if omitted."
    )


class BaseSignInSerializer(CamelCaseSerializer, serializers.ModelSerializer[Session]):
    email = LowercaseEmailField()


class CodeSignInSerializer(BaseSignInSerializer):
    code = create_code_field()

    class Meta:
        model = Session
        fields = ["email", "code", "device_name"]


class PasswordSignInSerializer(BaseSignInSerializer):
    password = create_password_field()

    class Meta:
        model = Session
        fields = ["email", "password", "device_name"]


class RefreshTokenSerializer(CamelCaseSerializer):
    refresh_token = serializers.CharField(max_length=MAX_TOKEN_LENGTH)


class TokenPairSerializer(CamelCaseSerializer):
    access_token = serializers.CharField()
    refresh_token = serializers.CharField()


class SignInSerializer(CamelCaseSerializer):
    access_token = serializers.CharField(source="tokens.access_token")
    refresh_token = serializers.CharField(source="tokens.refresh_token")
    user = UserSerializer()


class ConfirmationSerializer(CamelCaseSerializer):
    """The current password or a fresh code. If both are sent, the code is checked."""

    current_password = create_password_field(required=False)
    code = create_code_field(required=False)


class PasswordChangeSerializer(ConfirmationSerializer):
    """A new password, confirmed by the current password or a fresh code."""

    new_password = create_password_field(help_text="At least 8 characters, and not a common one.")


class SessionSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    device_name = serializers.CharField(allow_blank=True)
    is_current = serializers.BooleanField()
    created_at = serializers.DateTimeField()
    last_used_at = serializers.DateTimeField()


class EntitlementSerializer(CamelCaseSerializer):
    pro = serializers.BooleanField()
    expires_at = serializers.DateTimeField(allow_null=True)
