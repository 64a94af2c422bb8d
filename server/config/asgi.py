import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from django.urls import path

from core.live import LiveUpdatesApplication

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

application = ProtocolTypeRouter(
    {
        "http": get_asgi_application(),
        # No origin check: the socket is anonymous and carries public topic names only.
        "websocket": URLRouter([path("live", LiveUpdatesApplication())]),  # type: ignore[arg-type, list-item]
    }
)
