from typing import Any

from allauth.account.adapter import DefaultAccountAdapter
from allauth.core.exceptions import ImmediateHttpResponse
from allauth.socialaccount.adapter import DefaultSocialAccountAdapter
from allauth.socialaccount.models import SocialLogin
from django.db import transaction
from django.http import HttpRequest, HttpResponse, HttpResponseRedirect

from accounts.models import User
from accounts.pending_authorization import (
    pop_pending_authorization,
    reject_pending_authorization,
    render_failure_page,
    save_pending_authorization,
)

# The `error` values with which Google, Apple and LINE report that the user cancelled.
CANCELLATION_ERRORS = {"access_denied", "user_cancelled_authorize", "ACCESS_DENIED"}


class AccountAdapter(DefaultAccountAdapter):
    def pre_login(
        self, request: HttpRequest, user: User, *, redirect_url: str | None, **kwargs: Any
    ) -> HttpResponse:
        """Bind `user` to the pending authorization instead of logging the browser in.

        An app account therefore never has a Django session, which the next user of the phone's
        browser would inherit.
        """
        if not (user.is_active and user.is_app_account):
            return reject_pending_authorization(request, error="unauthorized_client")
        authorization = pop_pending_authorization(request)
        if authorization is None or redirect_url is None:
            return render_failure_page(request, error="invalid_request")
        save_pending_authorization(request, {**authorization, "user_id": str(user.id)})
        return HttpResponseRedirect(redirect_url)


class SocialAccountAdapter(DefaultSocialAccountAdapter):
    def populate_user(
        self, request: HttpRequest, sociallogin: SocialLogin, data: dict[str, Any]
    ) -> User:
        """Keep the email address and discard the rest of the provider's profile."""
        sociallogin.account.extra_data = {}
        user: User = sociallogin.user
        user.username = user.id.hex
        user.email = data.get("email", "")
        user.is_app_account = True
        return user

    @transaction.atomic
    def save_user(self, request: HttpRequest, sociallogin: SocialLogin, form: Any = None) -> Any:
        """Save atomically: nobody could sign in to, or delete, a user without its identity."""
        return super().save_user(request, sociallogin, form)

    def on_authentication_error(self, request: HttpRequest, *args: Any, **kwargs: Any) -> None:
        is_cancelled = request.GET.get("error") in CANCELLATION_ERRORS
        error = "access_denied" if is_cancelled else "server_error"
        raise ImmediateHttpResponse(reject_pending_authorization(request, error=error))
