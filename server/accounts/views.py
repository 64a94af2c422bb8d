from typing import cast

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView
from rest_framework_simplejwt.tokens import Token

from accounts.authentication import (
    OAuthTokenAuthentication,
    RefreshTokenAuthentication,
    SessionTokenAuthentication,
)
from accounts.deletion import request_account_deletion
from accounts.device_sessions import (
    exchange_oauth_token,
    refresh_device_session,
    revoke_device_session,
)
from accounts.providers import get_provider_name, get_providers_by_id
from accounts.serializers import (
    AccountDeletionQuerySerializer,
    IdentityProviderSerializer,
    SessionSerializer,
)
from accounts.throttles import AuthenticationThrottle
from core.serializers import ErrorSerializer

AUTHENTICATION_ERRORS = {401: ErrorSerializer, 429: ErrorSerializer}


class ProviderListView(APIView):
    throttle_classes = [AuthenticationThrottle]

    @extend_schema(
        operation_id="listIdentityProviders",
        responses={200: IdentityProviderSerializer(many=True), 429: ErrorSerializer},
    )
    def get(self, request: Request) -> Response:
        """List the identity providers that this deployment offers."""
        providers = [
            {"id": provider_id, "name": get_provider_name(provider)}
            for provider_id, provider in get_providers_by_id(request).items()
        ]
        return Response(IdentityProviderSerializer(providers, many=True).data)


class AuthenticatedView(APIView):
    permission_classes = [IsAuthenticated]
    throttle_classes = [AuthenticationThrottle]


class SessionCreateView(AuthenticatedView):
    authentication_classes = [OAuthTokenAuthentication]

    @extend_schema(
        operation_id="createSession",
        request=None,
        responses={201: SessionSerializer, **AUTHENTICATION_ERRORS},
    )
    def post(self, request: Request) -> Response:
        """Exchange an OAuth access token for the tokens of a new device session."""
        credentials = exchange_oauth_token(oauth_token=request.auth)
        return Response(SessionSerializer(credentials).data, status=status.HTTP_201_CREATED)


class SessionRefreshView(AuthenticatedView):
    authentication_classes = [RefreshTokenAuthentication]

    @extend_schema(
        operation_id="refreshSession",
        request=None,
        responses={200: SessionSerializer, **AUTHENTICATION_ERRORS},
    )
    def post(self, request: Request) -> Response:
        """Renew both tokens of a device session."""
        credentials = refresh_device_session(refresh_token=cast(Token, request.auth))
        return Response(SessionSerializer(credentials).data)


class SessionRevokeView(AuthenticatedView):
    authentication_classes = [SessionTokenAuthentication]

    @extend_schema(
        operation_id="revokeSession", request=None, responses={204: None, **AUTHENTICATION_ERRORS}
    )
    def post(self, request: Request) -> Response:
        """Revoke every token of a device session. Idempotent."""
        revoke_device_session(token=cast(Token, request.auth))
        return Response(status=status.HTTP_204_NO_CONTENT)


class AccountView(AuthenticatedView):
    authentication_classes = [SessionTokenAuthentication]

    @extend_schema(
        operation_id="deleteAccount",
        parameters=[AccountDeletionQuerySerializer],
        responses={204: None, 400: ErrorSerializer, **AUTHENTICATION_ERRORS},
    )
    def delete(self, request: Request) -> Response:
        """Delete the backup, revoke every device and schedule the account's removal. Idempotent."""
        query = AccountDeletionQuerySerializer(data=request.query_params)
        query.is_valid(raise_exception=True)
        request_account_deletion(token=cast(Token, request.auth), **query.validated_data)
        return Response(status=status.HTTP_204_NO_CONTENT)
