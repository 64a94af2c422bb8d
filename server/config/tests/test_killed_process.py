"""A process that receives SIGKILL between two writes of an import or a deletion."""

import multiprocessing
import os
import signal

import pytest
from allauth.socialaccount.models import SocialAccount
from django.db import connection
from django.utils import timezone

from accounts.tasks import purge_deleted_accounts
from accounts.tests.factories import AppAccountFactory
from places.importing.services import import_places
from places.models import Place

pytestmark = pytest.mark.django_db(transaction=True)


def run_and_kill(operation, *, before_statement):
    def kill_on_statement(execute, sql, *args):
        if sql.startswith(before_statement):
            os.kill(os.getpid(), signal.SIGKILL)
        return execute(sql, *args)

    def run_operation():
        with connection.execute_wrapper(kill_on_statement):
            operation()

    # The child process must open a connection of its own.
    connection.close()
    process = multiprocessing.get_context("fork").Process(target=run_operation)
    process.start()
    process.join()
    assert process.exitcode == -signal.SIGKILL


def test_import_killed_after_its_inserts_saves_no_row():
    data = b"name,lat,lng\nCorner Mart,25.03,121.5"

    run_and_kill(lambda: import_places(data=data, category="store"), before_statement="ANALYZE")

    assert not Place.objects.exists()


def test_killed_purge_keeps_the_rows_that_its_retry_needs():
    user = AppAccountFactory(deletion_requested_at=timezone.now(), is_active=False)
    SocialAccount.objects.create(user=user, provider="google", uid="1")

    run_and_kill(purge_deleted_accounts, before_statement='DELETE FROM "accounts_user" ')

    assert SocialAccount.objects.filter(user=user).exists()
