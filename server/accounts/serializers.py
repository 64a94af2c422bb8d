from typing import Any

from rest_framework import serializers

from accounts.device_sessions import SessionCredentials
from core.languages import Language


class IdentityProviderSerializer(serializers.Serializer[Any]):
    id = serializers.CharField(help_text="The `provider` parameter of `GET /oauth/authorize`.")
    name = serializers.CharField()


class SessionSerializer(serializers.Serializer[SessionCredentials]):
    user_id = serializers.UUIDField(source="user.id")
    email = serializers.CharField(source="user.email", allow_blank=True)
    access_token = serializers.CharField()
    refresh_token = serializers.CharField()


class AccountDeletionQuerySerializer(serializers.Serializer[Any]):
    language = serializers.ChoiceField(
        choices=Language.choices, default="en", help_text="The language of the confirmation mail."
    )
