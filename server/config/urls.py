from django.contrib import admin
from django.urls import include, path

urlpatterns = [
    path("", include("lottery.urls")),
    path("", include("deals.urls")),
    path("", include("news.urls")),
    path("", include("places.urls")),
    path("", include("accounts.urls")),
    path("", include("backups.urls")),
    path("admin/", admin.site.urls),
]
