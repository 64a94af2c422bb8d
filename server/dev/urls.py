from django.conf import settings
from django.conf.urls.static import static
from django.urls import include, path

from config import urls as production_urls

handler404 = production_urls.handler404

urlpatterns = [
    path("", include(production_urls)),
    path("", include("dev.identity_provider.urls")),
    *static(settings.MEDIA_URL, document_root=settings.MEDIA_ROOT),
]
