from django.urls import include, path

from accounts import oauth_views, views

urlpatterns = [
    path("account", views.AccountView.as_view()),
    path("auth/providers", views.ProviderListView.as_view()),
    path("auth/session", views.SessionCreateView.as_view()),
    path("auth/session/refresh", views.SessionRefreshView.as_view()),
    path("auth/session/revoke", views.SessionRevokeView.as_view()),
    # `oauth2_provider.urls` is not included: it lets any user register an application.
    path("oauth/authorize", oauth_views.AuthorizeView.as_view()),
    path("oauth/token", oauth_views.TokenView.as_view()),
    path("oauth/", include("allauth.urls")),
]
