from typing import Any

from allauth.socialaccount.helpers import complete_social_login, render_authentication_error
from django import forms
from django.core.exceptions import PermissionDenied
from django.http import HttpRequest
from django.shortcuts import render

from dev.identity_provider.provider import FakeProvider


class LoginForm(forms.Form):
    email = forms.EmailField(initial="tester@example.com", max_length=100)


def handle_login(request: HttpRequest) -> Any:
    """Serve as both the login page and the callback of `FakeProvider`."""
    provider = FakeProvider(request)
    if "error" in request.GET:
        return render_authentication_error(request, provider)

    form = LoginForm(request.POST or None)
    if not form.is_valid():
        return render(request, "identity_provider/login.html", {"form": form})

    social_login = provider.sociallogin_from_response(request, form.cleaned_data)
    try:
        social_login.state = provider.unstash_redirect_state(request, request.GET.get("state"))
    except PermissionDenied as error:
        return render_authentication_error(request, provider, exception=error)
    return complete_social_login(request, social_login)
