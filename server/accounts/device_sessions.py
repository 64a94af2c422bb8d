from dataclasses import dataclass

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone
from oauth2_provider.models import AccessToken as OAuthAccessToken
from oauth2_provider.models import RefreshToken as OAuthRefreshToken
from rest_framework.exceptions import AuthenticationFailed
from rest_framework_simplejwt.tokens import RefreshToken, Token

from accounts.models import DeviceSession, User

SESSION_ID_CLAIM = "sid"


class SessionRevokedError(AuthenticationFailed):
    default_detail = "The token's device session was revoked."
    default_code = "session_revoked"


@dataclass(frozen=True)
class SessionCredentials:
    user: User
    access_token: str
    refresh_token: str


def filter_device_sessions(token: Token) -> QuerySet[DeviceSession]:
    """Select the device session of `token`; empty when it was revoked."""
    return DeviceSession.objects.filter(id=token.get(SESSION_ID_CLAIM), user__is_active=True)


def get_device_session(token: Token) -> DeviceSession:
    device_session = filter_device_sessions(token).select_related("user").first()
    if device_session is None:
        raise SessionRevokedError
    return device_session


def issue_credentials(device_session: DeviceSession) -> SessionCredentials:
    refresh_token = RefreshToken.for_user(device_session.user)
    refresh_token[SESSION_ID_CLAIM] = str(device_session.id)
    return SessionCredentials(
        user=device_session.user,
        access_token=str(refresh_token.access_token),
        refresh_token=str(refresh_token),
    )


def create_device_session(*, user: User) -> SessionCredentials:
    return issue_credentials(DeviceSession.objects.create(user=user))


@transaction.atomic
def exchange_oauth_token(*, oauth_token: OAuthAccessToken) -> SessionCredentials:
    """Consume `oauth_token` and start a device session for its user."""
    OAuthRefreshToken.objects.filter(access_token=oauth_token).delete()
    deleted_count, _ = oauth_token.delete()
    if deleted_count == 0 or not oauth_token.user.is_active:
        raise AuthenticationFailed("The OAuth access token was already used or its user deleted.")
    return create_device_session(user=oauth_token.user)


def refresh_device_session(*, refresh_token: Token) -> SessionCredentials:
    """Issue new tokens. `refresh_token` stays valid, so a lost response signs nobody out."""
    filter_device_sessions(refresh_token).update(refreshed_at=timezone.now())
    return issue_credentials(get_device_session(refresh_token))


def revoke_device_session(*, token: Token) -> None:
    filter_device_sessions(token).delete()


def delete_expired_device_sessions() -> None:
    DeviceSession.objects.filter(refreshed_at__lt=timezone.now() - RefreshToken.lifetime).delete()
