from datetime import timedelta

import pytest

from accounts.models import DeviceSession
from accounts.tasks import delete_expired_credentials
from accounts.tests.factories import build_bearer_client, create_credentials

pytestmark = pytest.mark.django_db


def is_accepted(access_token):
    return build_bearer_client(access_token).get("/backup").status_code != 401


def refresh_session(token):
    return build_bearer_client(token).post("/auth/session/refresh")


def revoke_session(token):
    return build_bearer_client(token).post("/auth/session/revoke")


def test_refresh_replaces_an_expired_access_token(advance_clock):
    credentials = create_credentials()
    advance_clock(timedelta(days=90))

    assert not is_accepted(credentials.access_token)
    assert is_accepted(refresh_session(credentials.refresh_token).json()["accessToken"])


def test_refresh_can_repeat_after_a_lost_response():
    credentials = create_credentials()
    refresh_session(credentials.refresh_token)

    assert refresh_session(credentials.refresh_token).status_code == 200


def test_token_types_are_not_interchangeable():
    credentials = create_credentials()

    assert refresh_session(credentials.access_token).status_code == 401
    assert not is_accepted(credentials.refresh_token)


def test_refresh_for_a_removed_user_gets_401():
    credentials = create_credentials()
    credentials.user.delete()

    assert refresh_session(credentials.refresh_token).status_code == 401


def test_revocation_invalidates_both_tokens_at_once():
    credentials = create_credentials()

    revoke_session(credentials.refresh_token)

    assert not is_accepted(credentials.access_token)
    assert refresh_session(credentials.refresh_token).status_code == 401


def test_revocation_keeps_other_devices_signed_in():
    first_device = create_credentials()
    second_device = create_credentials(first_device.user)

    revoke_session(first_device.refresh_token)

    assert is_accepted(second_device.access_token)


def test_revocation_is_idempotent():
    token = create_credentials().refresh_token

    assert [revoke_session(token).status_code for _ in range(2)] == [204, 204]


def test_cleanup_deletes_only_sessions_without_a_refresh_for_a_year(advance_clock):
    create_credentials()
    active_device = create_credentials()
    advance_clock(timedelta(days=200))
    refresh_session(active_device.refresh_token)
    advance_clock(timedelta(days=200))

    delete_expired_credentials()

    assert DeviceSession.objects.get().user == active_device.user
