import pytest
from allauth.socialaccount.models import SocialAccount
from django.contrib.sessions.models import Session

from accounts.models import User
from accounts.tests.factories import build_bearer_client
from accounts.tests.oauth_flow import (
    CLIENT_PARAMETERS,
    exchange_code,
    log_in_at_provider,
    obtain_code,
    parse_redirect_query,
    request_authorization,
    sign_in,
)
from accounts.throttles import AuthenticationThrottle
from core.languages import Language

pytestmark = pytest.mark.django_db


def test_lists_the_configured_providers(api_client):
    assert api_client.get("/auth/providers").json() == [{"id": "fake", "name": "Test Login"}]


def test_first_sign_in_creates_an_app_account():
    session = sign_in("new@example.com")

    user = User.objects.get(id=session["userId"])
    assert (user.is_app_account, user.has_usable_password()) == (True, False)
    assert session["email"] == "new@example.com"


def test_second_sign_in_returns_the_same_account():
    assert sign_in()["userId"] == sign_in()["userId"]


def test_provider_profile_is_not_stored():
    sign_in()

    assert SocialAccount.objects.get().extra_data == {}


def test_equal_email_does_not_link_to_an_operator(operator):
    assert sign_in(operator.email)["userId"] != str(operator.id)


def test_operator_session_in_the_browser_is_not_authorized(operator_client):
    assert sign_in("user@example.com", operator_client)["email"] == "user@example.com"


def test_next_user_of_the_browser_gets_their_own_account(client):
    sign_in("first@example.com", client)

    assert sign_in("second@example.com", client)["email"] == "second@example.com"


def test_abandoned_login_yields_no_code_for_another_challenge(client):
    log_in_at_provider(client)

    response = request_authorization(client, code_challenge="a" * 43)

    assert "/fake/login/" in response["Location"]


def test_sign_in_leaves_no_browser_session():
    sign_in()

    assert not Session.objects.exists()


@pytest.mark.parametrize(
    ("provider_error", "expected_error"),
    [
        ("access_denied", "access_denied"),
        ("user_cancelled_authorize", "access_denied"),
        ("ACCESS_DENIED", "access_denied"),
        ("temporarily_unavailable", "server_error"),
    ],
)
def test_provider_error_returns_to_the_app(client, provider_error, expected_error):
    login_url = request_authorization(client)["Location"]

    response = client.get(f"{login_url}&error={provider_error}")

    assert response["Location"] == f"onglai://sign-in?error={expected_error}&state=app-state"


def test_unknown_provider_returns_an_error_to_the_app(client):
    response = request_authorization(client, provider="unknown")

    assert parse_redirect_query(response)["error"] == "invalid_request"


def test_deactivated_account_is_refused(client):
    sign_in()
    User.objects.update(is_active=False)

    assert parse_redirect_query(log_in_at_provider(client))["error"] == "unauthorized_client"


@pytest.mark.parametrize(
    "overrides",
    [
        {"redirect_uri": "onglai://other"},
        {"client_id": "other"},
        {"code_challenge": None},
        {"code_challenge_method": "plain"},
        {"code_challenge_method": None},
        {"code_challenge": "a" * 200},
        {"response_type": "token"},
        {"response_type": "none"},
    ],
)
def test_invalid_authorization_request_is_not_redirected(client, overrides):
    assert request_authorization(client, **overrides).status_code == 400


def test_expired_browser_session_shows_the_failure_page_in_every_language(client):
    login_url = request_authorization(client)["Location"]
    Session.objects.all().delete()

    response = client.post(login_url, {"email": "user@example.com"})

    assert all(f'<li lang="{language}">' in response.text for language in Language.values)


def test_code_requires_its_verifier(client):
    response = exchange_code(obtain_code(client), code_verifier="b" * 43)

    assert response.json()["error"] == "invalid_grant"


def test_oauth_access_token_starts_only_one_session(client):
    app = build_bearer_client(exchange_code(obtain_code(client)).json()["access_token"])

    assert [app.post("/auth/session").status_code for _ in range(2)] == [201, 401]


def test_oauth_refresh_token_is_consumed_with_the_access_token(client):
    tokens = exchange_code(obtain_code(client)).json()
    build_bearer_client(tokens["access_token"]).post("/auth/session")

    grant = {"grant_type": "refresh_token", "refresh_token": tokens["refresh_token"]}
    response = client.post("/oauth/token", {**CLIENT_PARAMETERS, **grant})

    assert response.json()["error"] == "invalid_grant"


@pytest.mark.parametrize(
    "path", ["/oauth/applications/register/", "/oauth/signup/", "/oauth/login/", "/oauth/3rdparty/"]
)
def test_library_management_pages_are_not_mounted(client, path):
    assert client.get(path).status_code == 404


def test_rate_limit_allows_30_sign_ins_a_minute_from_one_address(time_machine):
    time_machine.move_to("2027-01-08T12:00:00+08:00", tick=False)

    user_ids = {sign_in(f"user{index}@example.com")["userId"] for index in range(30)}

    assert len(user_ids) == 30


@pytest.mark.parametrize(
    ("method", "path"),
    [("GET", "/oauth/authorize"), ("POST", "/oauth/token"), ("GET", "/auth/providers")],
)
def test_requests_above_the_rate_limit_get_429(client, monkeypatch, method, path):
    monkeypatch.setitem(AuthenticationThrottle.THROTTLE_RATES, "authentication", "1/minute")
    client.generic(method, path)

    assert client.generic(method, path).status_code == 429
