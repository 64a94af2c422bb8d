from django.contrib.auth.models import Group

from accounts.models import User
from core.operators import OPERATOR_GROUP_NAME

OPERATOR_USERNAME = "operator"
OPERATOR_PASSWORD = "onglai-operator"


def seed_operator() -> None:
    if User.objects.filter(username=OPERATOR_USERNAME).exists():
        return
    operator = User.objects.create_user(
        username=OPERATOR_USERNAME,
        email="operator@example.com",
        password=OPERATOR_PASSWORD,
        is_staff=True,
    )
    operator.groups.add(Group.objects.get(name=OPERATOR_GROUP_NAME))
