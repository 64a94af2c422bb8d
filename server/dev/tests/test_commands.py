import os
import subprocess
import sys

import pytest
from django.apps import apps
from django.core.management import call_command
from django.urls import reverse

from accounts.models import User
from config.environment import BASE_DIR
from dev.processes import LOOPBACK_HOST, find_free_port
from dev.seed.operator import OPERATOR_PASSWORD, OPERATOR_USERNAME
from news.tests.factories import NewsItemFactory


def count_rows_by_model():
    return {model._meta.label: model._default_manager.count() for model in apps.get_models()}


@pytest.fixture
def seeded_row_counts(db):
    call_command("seed")
    return count_rows_by_model()


def test_second_seed_adds_nothing(seeded_row_counts):
    call_command("seed")

    assert count_rows_by_model() == seeded_row_counts


def test_reset_removes_added_content_and_accounts(seeded_row_counts):
    NewsItemFactory()
    User.objects.create(username="app-account", is_app_account=True)

    call_command("seed", reset=True)

    assert count_rows_by_model() == seeded_row_counts


@pytest.mark.usefixtures("seeded_row_counts")
def test_seeded_operator_can_manage_deals(client):
    credentials = {"username": OPERATOR_USERNAME, "password": OPERATOR_PASSWORD}

    client.post(reverse("admin:login"), credentials)

    assert client.get(reverse("admin:deals_deal_add")).status_code == 200


def test_unreachable_postgresql_gives_one_line():
    database_url = f"postgres://{LOOPBACK_HOST}:{find_free_port()}/onglai"

    result = subprocess.run(
        [sys.executable, BASE_DIR / "manage.py", "prepare_database"],
        env={**os.environ, "DATABASE_URL": database_url},
        capture_output=True,
        text=True,
    )

    (line,) = result.stderr.splitlines()
    assert "Connection refused" in line
    assert "DATABASE_URL" in line
