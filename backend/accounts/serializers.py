from typing import Any

from rest_framework import serializers

from common.fields import InstantField
from farms.limits import MAX_NAME_LENGTH

MAX_EMAIL_LENGTH = 254
MAX_PASSWORD_LENGTH = 1024


class EmailField(serializers.EmailField):
    def __init__(self) -> None:
        super().__init__(max_length=MAX_EMAIL_LENGTH)

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


class PasswordField(serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_PASSWORD_LENGTH, trim_whitespace=False, **kwargs)


class SignInSerializer(serializers.Serializer[Any]):
    email = EmailField()
    password = PasswordField()


class SignUpSerializer(SignInSerializer):
    displayName = serializers.CharField(
        source="display_name", max_length=MAX_NAME_LENGTH, allow_blank=True, required=False
    )


class RefreshTokenSerializer(serializers.Serializer[Any]):
    refreshToken = serializers.CharField(source="refresh_token")


class PasswordResetSerializer(serializers.Serializer[Any]):
    email = EmailField()
    language = serializers.CharField(
        max_length=35, required=False, help_text="Language tag of the mail: `en` or `es`."
    )


class PasswordResetConfirmSerializer(serializers.Serializer[Any]):
    email = EmailField()
    code = serializers.CharField()
    newPassword = PasswordField(source="new_password")

    def validate_code(self, code: str) -> str:
        return "".join(code.split())


class PasswordChangeSerializer(serializers.Serializer[Any]):
    currentPassword = PasswordField(source="current_password")
    newPassword = PasswordField(source="new_password")


class DeleteAccountSerializer(serializers.Serializer[Any]):
    password = PasswordField()


class UserSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    email = serializers.CharField()
    displayName = serializers.CharField(source="display_name")
    createdAt = InstantField(source="created_at")


class AccessTokenSerializer(serializers.Serializer[Any]):
    accessToken = serializers.CharField(source="access_token")


class SessionSerializer(AccessTokenSerializer, RefreshTokenSerializer):
    user = UserSerializer()
    farmId = serializers.UUIDField(source="farm_id")
