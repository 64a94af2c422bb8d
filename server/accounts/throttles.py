from typing import Any

from django.http import HttpRequest, HttpResponseBase, JsonResponse
from django.views import View
from rest_framework.request import Request
from rest_framework.throttling import SimpleRateThrottle
from rest_framework.views import APIView


class AuthenticationThrottle(SimpleRateThrottle):
    """Limits the sign-in, session and deletion requests of one client address."""

    scope = "authentication"

    def get_cache_key(self, request: Request, view: APIView) -> str:
        return self.cache_format % {"scope": self.scope, "ident": self.get_ident(request)}


class AuthenticationThrottleMixin(View):
    """Applies `AuthenticationThrottle` to a view that is not an `APIView`."""

    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        if not AuthenticationThrottle().allow_request(Request(request), APIView()):
            return JsonResponse({"error": "slow_down"}, status=429)
        return super().dispatch(request, *args, **kwargs)
