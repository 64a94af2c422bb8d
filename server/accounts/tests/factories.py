import factory
from rest_framework.test import APIClient

from accounts.device_sessions import create_device_session
from accounts.models import User


class AppAccountFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    username = factory.Sequence(lambda index: f"app-account-{index}")
    email = factory.Sequence(lambda index: f"user{index}@example.com")
    is_app_account = True


def create_credentials(user=None):
    return create_device_session(user=user or AppAccountFactory())


def build_bearer_client(token):
    return APIClient(headers={"Authorization": f"Bearer {token}"})


def create_device_client(user=None):
    return build_bearer_client(create_credentials(user).access_token)
