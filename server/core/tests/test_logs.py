from unittest.mock import Mock

import pytest
from django.db import OperationalError, connection
from django.test import Client

BOUNDING_BOX = "121.511,25.011,121.599,25.099"

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def enable_error_reports(settings):
    settings.ADMINS = [("", "errors@example.com")]


def search_places_with_failure(error):
    with connection.execute_wrapper(Mock(side_effect=error)):
        return Client(raise_request_exception=False).get("/places", {"bbox": BOUNDING_BOX})


def test_error_report_has_the_traceback_without_the_query_string(mailoutbox):
    search_places_with_failure(RuntimeError("Query failed"))

    (report,) = mailoutbox
    assert "RuntimeError: Query failed" in report.body
    assert "121.511" not in report.subject + report.body


def test_database_outage_sends_no_error_report(mailoutbox):
    response = search_places_with_failure(OperationalError("Connection refused"))

    assert (response.status_code, mailoutbox) == (503, [])
