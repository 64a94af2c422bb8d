from django.conf import settings
from django.conf.urls.static import static
from django.urls import include, path

urlpatterns = [
    path("", include("config.urls")),
    path("", include("dev.identity_provider.urls")),
    *static(settings.MEDIA_URL, document_root=settings.MEDIA_ROOT),
]
