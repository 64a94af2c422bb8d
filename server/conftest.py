import pytest
from django.contrib.auth.models import Group
from django.core.cache import cache
from django.test import Client
from hypothesis import settings as hypothesis_settings
from rest_framework.test import APIClient

from core.operators import OPERATOR_GROUP_NAME

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, max_examples=50)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def isolate_cache_and_media(settings, tmp_path):
    cache.clear()
    settings.MEDIA_ROOT = tmp_path / "media"


@pytest.fixture
def api_client():
    return APIClient()


@pytest.fixture
def operator(db, django_user_model):
    user = django_user_model.objects.create_user(
        username="operator", email="operator@example.com", is_staff=True
    )
    user.groups.add(Group.objects.get(name=OPERATOR_GROUP_NAME))
    return user


@pytest.fixture
def operator_client(operator):
    client = Client()
    client.force_login(operator, backend="django.contrib.auth.backends.ModelBackend")
    return client


@pytest.fixture
def broadcast_topics(monkeypatch):
    topics = []
    monkeypatch.setattr("core.changes.broadcast_topic", topics.append)
    return topics
