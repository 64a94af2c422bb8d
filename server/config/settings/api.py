"""Django REST framework and the OpenAPI schema."""

from config.environment import env
from config.settings.accounts import ACCOUNTS_THROTTLE_RATES
from config.settings.lottery import LOTTERY_THROTTLE_RATES

REST_FRAMEWORK = {
    # Public views never read the Authorization header; private views declare their own classes.
    "DEFAULT_AUTHENTICATION_CLASSES": [],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.AllowAny"],
    "DEFAULT_RENDERER_CLASSES": ["djangorestframework_camel_case.render.CamelCaseJSONRenderer"],
    "DEFAULT_PARSER_CLASSES": ["core.parsers.DepthLimitedJSONParser"],
    "DEFAULT_FILTER_BACKENDS": ["django_filters.rest_framework.DjangoFilterBackend"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_THROTTLE_RATES": {**ACCOUNTS_THROTTLE_RATES, **LOTTERY_THROTTLE_RATES},
    "EXCEPTION_HANDLER": "core.errors.handle_api_exception",
    "NUM_PROXIES": env.int("PROXY_COUNT", default=1),
    "URL_FORMAT_OVERRIDE": None,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Onglai API",
    "DESCRIPTION": "Winning numbers, deals, news, places, accounts and backups.",
    "VERSION": "1.0.0",
    # With OpenAPI 3.1 the generated zod schemas reject `next: null`.
    "OAS_VERSION": "3.0.3",
    "CAMELIZE_NAMES": True,
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields",
        "core.schema.add_unavailable_responses",
    ],
}
