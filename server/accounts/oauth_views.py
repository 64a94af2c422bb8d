"""The OAuth endpoints that expo-auth-session calls."""

import re
from typing import Any

from allauth.socialaccount.providers.base import AuthProcess
from django.contrib.auth import logout
from django.http import HttpRequest, HttpResponse
from django.utils.decorators import method_decorator
from django.views import View
from django.views.decorators.csrf import csrf_exempt
from oauth2_provider import views as toolkit_views
from oauth2_provider.exceptions import OAuthToolkitError
from oauth2_provider.views.mixins import OAuthLibMixin

from accounts.models import User
from accounts.pending_authorization import (
    pop_pending_authorization,
    redirect_to_app,
    reject_pending_authorization,
    render_failure_page,
    save_pending_authorization,
)
from accounts.providers import get_providers_by_id
from accounts.throttles import AuthenticationThrottleMixin


class AuthorizeView(AuthenticationThrottleMixin, OAuthLibMixin, View):
    """Requested twice per sign-in: before the identity provider, and on the return from it."""

    def get(self, request: HttpRequest) -> HttpResponse:
        try:
            scopes, credentials = self.validate_authorization_request(request)
            if not has_s256_challenge(credentials):
                return render_failure_page(request, error="invalid_request")
            user = pop_verified_user(request, code_challenge=credentials["code_challenge"])
            if user is None:
                return redirect_to_provider(request, credentials=credentials)
            request.user = user
            redirect_uri, *_ = self.create_authorization_response(
                request, scopes=" ".join(scopes), credentials=credentials, allow=True
            )
        except OAuthToolkitError as error:
            return render_failure_page(request, error=error.oauthlib_error.error)
        return redirect_to_app(redirect_uri)


@method_decorator(csrf_exempt, name="dispatch")
class TokenView(AuthenticationThrottleMixin, toolkit_views.TokenView):
    pass


def has_s256_challenge(credentials: dict[str, Any]) -> bool:
    return credentials.get("code_challenge_method") == "S256" and bool(
        re.fullmatch(r"[A-Za-z0-9_-]{43}", credentials["code_challenge"])
    )


def pop_verified_user(request: HttpRequest, *, code_challenge: str) -> User | None:
    """Return the user whom a provider verified for this `code_challenge` and no other."""
    authorization = pop_pending_authorization(request)
    if not authorization or not authorization["user_id"]:
        return None
    if authorization["code_challenge"] != code_challenge:
        return None
    return User.objects.filter(id=authorization["user_id"], is_active=True).first()


def redirect_to_provider(request: HttpRequest, *, credentials: dict[str, Any]) -> HttpResponse:
    # allauth would otherwise log an operator out on return, discarding the pending authorization.
    logout(request)
    save_pending_authorization(
        request,
        {
            "code_challenge": credentials["code_challenge"],
            "redirect_uri": credentials["redirect_uri"],
            "state": credentials["state"] or "",
            "user_id": None,
        },
    )
    provider = get_providers_by_id(request).get(request.GET.get("provider", ""))
    if provider is None:
        return reject_pending_authorization(request, error="invalid_request")
    response: HttpResponse = provider.redirect(
        request, AuthProcess.LOGIN, next_url=request.get_full_path()
    )
    return response
