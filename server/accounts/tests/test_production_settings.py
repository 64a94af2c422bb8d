import json
import os
import subprocess
import sys

from config.environment import BASE_DIR

REPORT_SCRIPT = """
import json, django
django.setup()
from allauth.socialaccount.providers import registry
from django.conf import settings
provider_ids = [provider.id for provider in registry.get_class_list()]
print(json.dumps({"provider_ids": provider_ids, "redirect_uris": settings.OAUTH_REDIRECT_URIS}))
"""

PROVIDER_VARIABLES = [
    "GOOGLE_CLIENT_ID",
    "GOOGLE_CLIENT_SECRET",
    "APPLE_SERVICES_ID",
    "APPLE_KEY_ID",
    "APPLE_TEAM_ID",
    "APPLE_PRIVATE_KEY",
    "LINE_CHANNEL_ID",
    "LINE_CHANNEL_SECRET",
]


def inspect_production_settings(variables):
    environment = {**os.environ, **variables, "DJANGO_SETTINGS_MODULE": "config.settings"}
    command = [sys.executable, "-c", REPORT_SCRIPT]
    return json.loads(subprocess.check_output(command, cwd=BASE_DIR, env=environment))


def test_production_has_no_test_provider_or_preview_redirect():
    report = inspect_production_settings(dict.fromkeys(PROVIDER_VARIABLES, ""))

    assert report == {"provider_ids": [], "redirect_uris": ["onglai://sign-in"]}


def test_environment_variables_enable_the_providers():
    report = inspect_production_settings(dict.fromkeys(PROVIDER_VARIABLES, "value"))

    assert report["provider_ids"] == ["google", "apple", "line"]
