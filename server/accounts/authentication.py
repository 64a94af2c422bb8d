from drf_spectacular.extensions import OpenApiAuthenticationExtension
from drf_spectacular.openapi import AutoSchema
from oauth2_provider.contrib.rest_framework import OAuth2Authentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework_simplejwt.authentication import (
    JWTAuthentication,
    JWTStatelessUserAuthentication,
)
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken, Token, UntypedToken

from accounts.device_sessions import get_device_session
from accounts.models import User


class BearerAuthentication(JWTAuthentication):
    """Validates the signature, the expiry and the `token_class` of a Bearer token."""

    token_class: type[Token]

    def get_validated_token(self, raw_token: bytes) -> Token:
        try:
            return self.token_class(raw_token)  # type: ignore[arg-type]
        except TokenError as error:
            raise AuthenticationFailed(str(error), code="token_not_valid") from error


class AccessTokenAuthentication(BearerAuthentication):
    """The access token of a device session that is not revoked."""

    token_class = AccessToken

    def get_user(self, validated_token: Token) -> User:  # type: ignore[override]
        return get_device_session(validated_token).user


class RefreshTokenAuthentication(BearerAuthentication, JWTStatelessUserAuthentication):
    """The refresh token of a device session."""

    token_class = RefreshToken


class SessionTokenAuthentication(BearerAuthentication, JWTStatelessUserAuthentication):
    """Either token of a device session, also after revocation, so that a request can repeat."""

    token_class = UntypedToken


class OAuthTokenAuthentication(OAuth2Authentication):
    """The single-use access token from `POST /oauth/token`."""


class AccessTokenScheme(OpenApiAuthenticationExtension):
    target_class: type = AccessTokenAuthentication
    name = "accessToken"
    priority = 1

    def get_security_definition(self, auto_schema: AutoSchema) -> dict[str, str | None]:
        return {"type": "http", "scheme": "bearer", "description": self.target_class.__doc__}


class RefreshTokenScheme(AccessTokenScheme):
    target_class = RefreshTokenAuthentication
    name = "refreshToken"


class SessionTokenScheme(AccessTokenScheme):
    target_class = SessionTokenAuthentication
    name = "sessionToken"


class OAuthTokenScheme(AccessTokenScheme):
    target_class = OAuthTokenAuthentication
    name = "oauthToken"
