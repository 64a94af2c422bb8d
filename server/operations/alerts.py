"""Mails to the operators about winning numbers that users are waiting for."""

from django.conf import settings
from django.core.mail import send_mail
from django.db import transaction
from django.db.models import Q
from django.template.loader import render_to_string

from accounts.models import User
from core.operators import OPERATOR_GROUP_NAME
from lottery.periods import format_period
from operations.draws import are_numbers_due, find_missing_period_id, list_draft_period_ids
from operations.models import SentAlert


def send_due_alerts() -> None:
    _send_alert(SentAlert.Kind.DRAFT_NUMBERS, list_draft_period_ids())
    if are_numbers_due() and (period_id := find_missing_period_id()):
        _send_alert(SentAlert.Kind.MISSING_NUMBERS, [period_id])


@transaction.atomic
def _send_alert(kind: SentAlert.Kind, period_ids: list[str]) -> None:
    """Mail the periods not reported before. A failed delivery rolls back, so it is retried."""
    recipients = _list_operator_emails()
    if not recipients:
        return
    period_names = []
    for period_id in period_ids:
        _, is_new = SentAlert.objects.get_or_create(kind=kind, period_id=period_id)
        if is_new:
            period_names.append(format_period(period_id))
    if period_names:
        context = {"period_names": period_names, "public_url": settings.PUBLIC_URL}
        body = render_to_string(f"operations/{kind}_mail.txt", context)
        send_mail(f"{settings.EMAIL_SUBJECT_PREFIX}{kind.label}", body, None, recipients)


def _list_operator_emails() -> list[str]:
    operators = User.objects.filter(
        Q(groups__name=OPERATOR_GROUP_NAME) | Q(is_superuser=True), is_staff=True, is_active=True
    )
    return sorted(set(operators.exclude(email="").values_list("email", flat=True)))
