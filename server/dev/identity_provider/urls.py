from django.urls import path

from dev.identity_provider.views import handle_login

urlpatterns = [path("fake/login/", handle_login, name="fake_login")]
