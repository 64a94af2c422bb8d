from django.contrib import admin
from django.urls import include, path
from django.views.generic import RedirectView

handler404 = "core.errors.handle_not_found"

urlpatterns = [
    path("", include("lottery.urls")),
    path("", include("deals.urls")),
    path("", include("news.urls")),
    path("", include("places.urls")),
    path("", include("accounts.urls")),
    path("", include("backups.urls")),
    path("", RedirectView.as_view(pattern_name="admin:index")),
    path("admin/", admin.site.urls),
]
