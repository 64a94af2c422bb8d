from datetime import timedelta
from smtplib import SMTPException
from unittest.mock import Mock

import pytest
from django.db import connection

from accounts.deletion import RETRY_PERIOD
from accounts.models import User
from accounts.tasks import purge_deleted_accounts
from accounts.tests.factories import (
    AppAccountFactory,
    build_bearer_client,
    create_credentials,
    create_device_client,
)
from accounts.tests.oauth_flow import exchange_code, obtain_code, sign_in
from accounts.translations import DELETION_MAILS
from backups.models import Backup
from backups.tests.factories import build_upload
from core.languages import Language

pytestmark = pytest.mark.django_db


def find_tables_containing(*texts):
    table_names = set()
    with connection.cursor() as cursor:
        for table_name in connection.introspection.table_names():
            query = f'SELECT 1 FROM "{table_name}" AS row WHERE row::text LIKE ANY(%s)'
            cursor.execute(query, [[f"%{text}%" for text in texts]])
            if cursor.fetchone():
                table_names.add(table_name)
    return table_names


@pytest.fixture
def failing_mail_server(monkeypatch):
    monkeypatch.setattr(User, "email_user", Mock(side_effect=SMTPException))


def test_request_removes_the_backup_at_once():
    device = create_device_client()
    device.put("/backup", build_upload())

    assert device.delete("/account").status_code == 204
    assert not Backup.objects.exists()


def test_request_revokes_every_device_at_once():
    user = AppAccountFactory()
    other_device = create_device_client(user)

    create_device_client(user).delete("/account")

    assert other_device.put("/backup", build_upload()).status_code == 401


def test_refresh_token_is_a_valid_credential_months_later(advance_clock):
    device = build_bearer_client(create_credentials().refresh_token)
    advance_clock(timedelta(days=180))

    assert device.delete("/account").status_code == 204
    assert not User.objects.get().is_active


def test_request_succeeds_again_before_and_after_the_purge():
    device = create_device_client()
    device.delete("/account")

    assert device.delete("/account").status_code == 204
    purge_deleted_accounts()
    assert device.delete("/account").status_code == 204


def test_signed_out_device_cannot_delete_the_account():
    device = create_device_client()
    device.post("/auth/session/revoke")

    assert device.delete("/account").status_code == 401
    assert User.objects.get().is_active


def test_signing_in_again_makes_a_new_empty_account():
    old_session = sign_in()
    old_device = build_bearer_client(old_session["accessToken"])
    old_device.put("/backup", build_upload())
    old_device.delete("/account")

    new_session = sign_in()

    assert new_session["userId"] != old_session["userId"]
    assert build_bearer_client(new_session["accessToken"]).get("/backup").status_code == 404


def test_repeated_request_and_purge_keep_the_new_account():
    old_device = build_bearer_client(sign_in()["refreshToken"])
    old_device.delete("/account")
    new_session = sign_in()

    old_device.delete("/account")
    purge_deleted_accounts()

    assert str(User.objects.get(is_active=True).id) == new_session["userId"]


def test_nothing_of_the_user_remains_after_the_purge(client):
    session = sign_in("deleted@example.com")
    exchange_code(obtain_code(client, "deleted@example.com"))
    obtain_code(client, "deleted@example.com")
    device = build_bearer_client(session["accessToken"])
    device.put("/backup", build_upload())
    identifiers = (session["userId"], session["email"], User.objects.get().username)
    assert {"backups_backup", "oauth2_provider_grant"} < find_tables_containing(*identifiers)

    device.delete("/account")
    purge_deleted_accounts()

    assert find_tables_containing(*identifiers) == set()


@pytest.mark.parametrize("language", Language.values)
def test_purge_mails_one_confirmation_in_the_requested_language(mailoutbox, language):
    user = AppAccountFactory()
    create_device_client(user).delete(f"/account?language={language}")

    purge_deleted_accounts()
    purge_deleted_accounts()

    assert [(mail.to, mail.subject) for mail in mailoutbox] == [
        ([user.email], DELETION_MAILS[language].subject)
    ]


@pytest.mark.usefixtures("failing_mail_server")
def test_mail_failure_postpones_only_the_affected_account():
    user_with_email = AppAccountFactory()
    create_device_client(user_with_email).delete("/account")
    create_device_client(AppAccountFactory(email="")).delete("/account")

    purge_deleted_accounts()

    assert User.objects.get() == user_with_email


@pytest.mark.usefixtures("failing_mail_server")
def test_mail_failure_does_not_postpone_the_purge_past_the_retry_period(advance_clock):
    create_device_client().delete("/account")
    advance_clock(RETRY_PERIOD + timedelta(minutes=1))

    purge_deleted_accounts()

    assert not User.objects.exists()


def test_beat_schedules_the_purge(settings):
    task_names = [entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()]

    assert purge_deleted_accounts.name in task_names
