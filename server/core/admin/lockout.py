"""The django-axes callbacks of the admin's sign-in rate limit."""

from datetime import timedelta
from typing import Any

from django.conf import settings
from django.contrib import admin
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle


def get_client_address(request: HttpRequest) -> str:
    """Return the address by which the API throttles, which honors PROXY_COUNT."""
    return BaseThrottle().get_ident(Request(request))


def render_lockout_page(request: HttpRequest, *args: Any) -> HttpResponse:
    context = {
        **admin.site.each_context(request),
        "title": "Too many failed attempts",
        "cool_off_minutes": settings.AXES_COOLOFF_TIME // timedelta(minutes=1),
    }
    return render(request, "core/lockout.html", context, status=429)
