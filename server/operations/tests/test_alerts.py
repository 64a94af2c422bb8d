from smtplib import SMTPException
from unittest.mock import patch

import pytest

from lottery.tests.factories import WinningPeriodFactory
from operations.tasks import send_due_alerts

pytestmark = pytest.mark.usefixtures("operator")


@pytest.fixture(autouse=True)
def move_to_numbers_due_time(time_machine):
    time_machine.move_to("2027-01-25T15:00+08:00")


def test_missing_numbers_are_mailed_once(mailoutbox, settings):
    send_due_alerts()
    send_due_alerts()

    (mail,) = mailoutbox
    assert mail.subject == "[Onglai] Winning numbers are missing"
    assert "115年11-12月" in mail.body
    assert f"{settings.PUBLIC_URL}/admin/lottery/winningperiod/add/" in mail.body


def test_numbers_are_not_missing_before_15_00(mailoutbox, time_machine):
    time_machine.move_to("2027-01-25T14:59+08:00", tick=False)

    send_due_alerts()

    assert mailoutbox == []


def test_published_numbers_cause_no_mail(mailoutbox):
    WinningPeriodFactory(period_id="2026-11")

    send_due_alerts()

    assert mailoutbox == []


def test_drafts_are_mailed_once_together(mailoutbox):
    WinningPeriodFactory(period_id="2026-11", is_published=False)
    WinningPeriodFactory(period_id="2026-09", is_published=False)

    send_due_alerts()
    send_due_alerts()

    (mail,) = mailoutbox
    assert mail.subject == "[Onglai] Winning numbers are waiting to be published"
    assert "- Nov–Dec 2026 (115年11-12月)\n- Sep–Oct 2026 (115年09-10月)" in mail.body


def test_failed_delivery_is_retried(mailoutbox):
    with (
        patch("operations.alerts.send_mail", side_effect=SMTPException),
        pytest.raises(SMTPException),
    ):
        send_due_alerts()

    send_due_alerts()

    assert len(mailoutbox) == 1


def test_recipients_are_active_operators_and_superusers(mailoutbox, django_user_model):
    users = django_user_model.objects
    users.create_user(username="app", email="app@example.com")
    users.create_superuser(username="former", email="former@example.com", is_active=False)
    users.create_superuser(username="owner", email="owner@example.com")

    send_due_alerts()

    assert mailoutbox[0].to == ["operator@example.com", "owner@example.com"]
