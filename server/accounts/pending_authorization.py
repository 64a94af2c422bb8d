"""The authorization request that a browser session holds while it visits the identity provider."""

from typing import TypedDict
from urllib.parse import urlencode

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from oauth2_provider.http import OAuth2ResponseRedirect
from oauth2_provider.settings import oauth2_settings

from accounts.translations import SIGN_IN_FAILURE_MESSAGES

SESSION_KEY = "pending_authorization"
SESSION_LIFETIME_SECONDS = 60 * 60


class PendingAuthorization(TypedDict):
    code_challenge: str
    redirect_uri: str
    state: str
    user_id: str | None


def save_pending_authorization(request: HttpRequest, authorization: PendingAuthorization) -> None:
    request.session[SESSION_KEY] = authorization
    request.session.set_expiry(SESSION_LIFETIME_SECONDS)


def pop_pending_authorization(request: HttpRequest) -> PendingAuthorization | None:
    """Return the pending authorization, if any, and delete the browser session that held it."""
    authorization: PendingAuthorization | None = request.session.get(SESSION_KEY)
    if authorization:
        request.session.flush()
    return authorization


def redirect_to_app(uri: str) -> HttpResponse:
    allowed_schemes = oauth2_settings.ALLOWED_REDIRECT_URI_SCHEMES
    response: HttpResponse = OAuth2ResponseRedirect(uri, allowed_schemes)
    return response


def render_failure_page(request: HttpRequest, *, error: str) -> HttpResponse:
    """Render the page for a request without a trusted `redirect_uri`, in every language."""
    context = {"error": error, "failure_messages": SIGN_IN_FAILURE_MESSAGES}
    return render(request, "accounts/sign_in_failure.html", context, status=400)


def reject_pending_authorization(request: HttpRequest, *, error: str) -> HttpResponse:
    """Return the browser to the app with the OAuth `error` code."""
    authorization = pop_pending_authorization(request)
    if authorization is None:
        return render_failure_page(request, error=error)
    query = urlencode({"error": error, "state": authorization["state"]})
    return redirect_to_app(f"{authorization['redirect_uri']}?{query}")
