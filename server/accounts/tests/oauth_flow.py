"""The requests that the app and its browser make during a sign-in."""

from urllib.parse import parse_qsl, urlsplit

from django.test import Client

from accounts.tests.factories import build_bearer_client

# The example pair of RFC 7636, appendix B.
CODE_VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
CODE_CHALLENGE = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"
CLIENT_PARAMETERS = {"client_id": "onglai-app", "redirect_uri": "onglai://sign-in"}


def request_authorization(browser, **overrides):
    parameters = {
        **CLIENT_PARAMETERS,
        "response_type": "code",
        "state": "app-state",
        "code_challenge": CODE_CHALLENGE,
        "code_challenge_method": "S256",
        "provider": "fake",
        **overrides,
    }
    return browser.get(
        "/oauth/authorize", {name: value for name, value in parameters.items() if value}
    )


def parse_redirect_query(response):
    return dict(parse_qsl(urlsplit(response["Location"]).query))


def log_in_at_provider(browser, email="user@example.com"):
    return browser.post(request_authorization(browser)["Location"], {"email": email})


def obtain_code(browser, email="user@example.com"):
    response = browser.get(log_in_at_provider(browser, email)["Location"])
    return parse_redirect_query(response)["code"]


def exchange_code(code, code_verifier=CODE_VERIFIER):
    grant = {"grant_type": "authorization_code", "code": code, "code_verifier": code_verifier}
    return Client(enforce_csrf_checks=True).post("/oauth/token", {**CLIENT_PARAMETERS, **grant})


def sign_in(email="user@example.com", browser=None):
    oauth_token = exchange_code(obtain_code(browser or Client(), email)).json()["access_token"]
    return build_bearer_client(oauth_token).post("/auth/session").json()
