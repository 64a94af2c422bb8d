from datetime import timedelta

import pytest
from django.contrib import admin
from django.urls import reverse
from django.utils import timezone

from core.admin.navigation import SECTIONS

PASSWORD = "correct-password"
OPERATOR_ADDRESS = "192.0.2.1"
LOCKED_ADDRESS = "192.0.2.2"


@pytest.fixture
def log_in(client, operator, settings):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": 1}
    operator.set_password(PASSWORD)
    operator.save()

    def post_credentials(password, forwarded_for):
        data = {"username": operator.username, "password": password, "next": "/admin/"}
        return client.post(reverse("admin:login"), data, headers={"X-Forwarded-For": forwarded_for})

    return post_credentials


@pytest.fixture
def lock_out_address(log_in, settings):
    for _ in range(settings.AXES_FAILURE_LIMIT):
        log_in("incorrect", LOCKED_ADDRESS)


@pytest.mark.usefixtures("lock_out_address")
class TestLockout:
    def test_locked_address_is_refused_with_the_correct_password(self, log_in):
        response = log_in(PASSWORD, LOCKED_ADDRESS)

        assert response.status_code == 429
        assert "Try again in 15 minutes" in response.text

    def test_operator_behind_the_same_proxy_can_log_in(self, log_in):
        assert log_in(PASSWORD, OPERATOR_ADDRESS).status_code == 302

    def test_client_supplied_forwarded_address_is_ignored(self, log_in):
        assert log_in(PASSWORD, f"{OPERATOR_ADDRESS}, {LOCKED_ADDRESS}").status_code == 429

    def test_lockout_expires_despite_further_failures(self, log_in, time_machine):
        time_machine.move_to(timezone.now() + timedelta(minutes=10))
        log_in("incorrect", LOCKED_ADDRESS)
        time_machine.shift(timedelta(minutes=6))

        assert log_in(PASSWORD, LOCKED_ADDRESS).status_code == 302


def test_operator_has_permissions_on_content_only(operator):
    app_labels = {name.split(".")[0] for name in operator.get_all_permissions()}

    assert app_labels == {"core", "deals", "lottery", "news", "operations", "places"}


def test_operator_cannot_open_the_user_list(operator_client):
    assert operator_client.get(reverse("admin:accounts_user_changelist")).status_code == 403


def test_operator_can_open_every_sidebar_link(operator_client):
    sections = operator_client.get(reverse("admin:index")).context["sidebar_navigation"]
    links = [item["link"] for section in sections for item in section["items"]]

    assert {operator_client.get(link).status_code for link in links} == {200}


def test_sidebar_covers_every_registered_model():
    sidebar_labels = {label for icons in SECTIONS.values() for label in icons}

    assert sidebar_labels == {model._meta.label for model in admin.site._registry}
