from typing import Any

from allauth.socialaccount.providers.base import Provider, ProviderAccount
from django.http import HttpRequest, HttpResponse, HttpResponseRedirect
from django.urls import reverse


class FakeProvider(Provider):
    """An allauth provider that signs in any email address without verifying it."""

    id = "fake"
    name = "Test Login"
    account_class = ProviderAccount
    uses_apps = False
    supports_redirect = True

    def redirect(
        self, request: HttpRequest, process: str, next_url: str | None = None, **kwargs: Any
    ) -> HttpResponse:
        state_id = self.stash_redirect_state(request, process, next_url=next_url)
        return HttpResponseRedirect(reverse("fake_login", query={"state": state_id}))

    def extract_uid(self, data: dict[str, str]) -> str:
        return data["email"].lower()

    def extract_common_fields(self, data: dict[str, str]) -> dict[str, str]:
        return {"email": data["email"]}


provider_classes = [FakeProvider]
