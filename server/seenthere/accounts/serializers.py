from typing import Any

from rest_framework import serializers

from seenthere.accounts.models import (
    CODE_LENGTH,
    MAX_DISPLAY_NAME_LENGTH,
    MIN_DISPLAY_NAME_LENGTH,
    User,
)


class NormalizedEmailField(serializers.EmailField):
    def to_internal_value(self, data: str) -> str:
        return User.objects.normalize_email(super().to_internal_value(data))


class SignInCodeSerializer(serializers.Serializer[Any]):
    email = NormalizedEmailField(max_length=254)


class SignInSerializer(SignInCodeSerializer):
    code = serializers.RegexField(rf"^[0-9]{{{CODE_LENGTH}}}$")


class UserUpdateSerializer(serializers.Serializer[Any]):
    display_name = serializers.CharField(
        min_length=MIN_DISPLAY_NAME_LENGTH, max_length=MAX_DISPLAY_NAME_LENGTH
    )


class UserSerializer(serializers.ModelSerializer[User]):
    class Meta:
        model = User
        fields = ["id", "email", "display_name", "created_at"]
        read_only_fields = fields


class SessionSerializer(serializers.Serializer[Any]):
    token = serializers.CharField(read_only=True)
    user = UserSerializer(read_only=True)
