import pytest
from django.contrib import admin
from django.db import IntegrityError
from django.urls import reverse

from accounts.models import User
from accounts.tests.factories import AppAccountFactory
from accounts.tests.oauth_flow import log_in_at_provider

pytestmark = pytest.mark.django_db


@pytest.fixture
def superuser_client(operator, operator_client):
    User.objects.filter(id=operator.id).update(is_superuser=True)
    return operator_client


@pytest.mark.parametrize("flag_name", ["is_staff", "is_superuser"])
def test_database_refuses_admin_rights_for_an_app_account(flag_name):
    with pytest.raises(IntegrityError, match="app_account_is_not_staff"):
        AppAccountFactory(**{flag_name: True})


def test_provider_login_does_not_authenticate_the_browser_for_the_admin(client):
    log_in_at_provider(client)

    response = client.get(reverse("admin:index"))

    assert response.wsgi_request.user.is_anonymous
    assert response["Location"].startswith(reverse("admin:login"))


def test_no_model_with_tokens_or_backups_is_registered():
    app_labels = {model._meta.app_label for model in admin.site._registry}

    assert app_labels.isdisjoint({"account", "backups", "oauth2_provider", "socialaccount"})


def test_user_list_omits_app_accounts(superuser_client, operator):
    AppAccountFactory()

    response = superuser_client.get(reverse("admin:accounts_user_changelist"))

    assert list(response.context["cl"].result_list) == [operator]


def test_superuser_adds_an_operator(superuser_client):
    password = "a-long-operator-password"
    form = {"username": "editor", "password1": password, "password2": password}

    superuser_client.post(reverse("admin:accounts_user_add"), form)

    assert User.objects.get(username="editor").check_password(password)


def test_operator_cannot_list_users(operator_client):
    assert operator_client.get(reverse("admin:accounts_user_changelist")).status_code == 403
