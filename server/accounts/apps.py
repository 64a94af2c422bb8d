from django.apps import AppConfig
from django.db.models.signals import post_migrate

from accounts.oauth_application import register_oauth_application


class AccountsConfig(AppConfig):
    name = "accounts"

    def ready(self) -> None:
        post_migrate.connect(register_oauth_application, sender=self)
