"""The admin's brand and its sign-in rate limit."""

from datetime import timedelta

from django.templatetags.static import static

from config.settings.operations import OPERATIONS_DASHBOARD_CALLBACK

UNFOLD = {
    "SITE_TITLE": "Onglai",
    "SITE_HEADER": "Onglai",
    "SITE_SUBHEADER": "Content admin",
    "SITE_URL": None,
    "SITE_ICON": lambda request: static("core/logo.svg"),
    "SITE_FAVICONS": [
        {"rel": "icon", "type": "image/svg+xml", "href": lambda request: static("core/logo.svg")},
    ],
    "STYLES": [lambda request: static("core/admin.css")],
    "THEME": "dark",
    "BORDER_RADIUS": "10px",
    "COLORS": {
        "base": {
            "50": "#FAFAFA",
            "100": "#F2F2F2",
            "200": "#E2E2E2",
            "300": "#D0D0D0",
            "400": "#A8A8A8",
            "500": "#8E8E8E",
            "600": "#555555",
            "700": "#434343",
            "800": "#303030",
            "900": "#1E1E1E",
            "950": "#121212",
        },
        "primary": {
            "50": "#FFF3EE",
            "100": "#FFE3D8",
            "200": "#FFC7B0",
            "300": "#FFA885",
            "400": "#FF9A72",
            "500": "#FF8A5C",
            "600": "#FF5A1F",
            "700": "#D9430F",
            "800": "#A8340C",
            "900": "#7A270A",
            "950": "#431405",
        },
    },
    "DASHBOARD_CALLBACK": OPERATIONS_DASHBOARD_CALLBACK,
    "SIDEBAR": {"navigation": "core.admin.navigation.build_sidebar"},
}

# A lockout applies to one client address, so other addresses can still log in to the account.
AXES_LOCKOUT_PARAMETERS = ["ip_address"]
AXES_CLIENT_IP_CALLABLE = "core.client_address.get_client_address"
AXES_FAILURE_LIMIT = 5
AXES_COOLOFF_TIME = timedelta(minutes=15)
AXES_RESET_COOL_OFF_ON_FAILURE_DURING_LOCKOUT = False
AXES_LOCKOUT_TEMPLATE = "core/lockout.html"
# The access log would keep the address of every app user who signs in, even after deletion.
AXES_DISABLE_ACCESS_LOG = True
AXES_ENABLE_ADMIN = False
