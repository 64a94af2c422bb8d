from django.http import HttpRequest
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle


def get_client_address(request: HttpRequest) -> str:
    """Return the address by which the API throttles, which honors PROXY_COUNT."""
    return BaseThrottle().get_ident(Request(request))
