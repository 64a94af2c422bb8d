import uuid

import pytest
from rest_framework.exceptions import ValidationError

from core.errors import MAX_VALIDATION_MESSAGE_COUNT, handle_api_exception


@pytest.mark.django_db
def test_missing_content_has_the_code_not_found(client):
    response = client.get(f"/news/{uuid.uuid4()}")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_unknown_route_is_distinct_from_missing_content(client):
    response = client.get("/v2/news")

    assert (response.status_code, response.json()["code"]) == (404, "unknown_route")


def test_deeply_nested_body_is_a_parse_error(client):
    response = client.post("/cloud-prizes/lookup", "[" * 100_000, content_type="application/json")

    assert (response.status_code, response.json()["code"]) == (400, "parse_error")


def test_oversized_body_is_refused(client, settings):
    body = " " * (settings.DATA_UPLOAD_MAX_MEMORY_SIZE + 1)

    response = client.post("/cloud-prizes/lookup", body, content_type="application/json")

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")


def test_validation_error_names_nested_fields_in_camel_case():
    error = ValidationError({"invoices": [{}, {"period_id": ["Invalid period."]}]})

    assert handle_api_exception(error, {}).data == {
        "code": "invalid",
        "detail": "invoices.1.periodId: Invalid period.",
        "fields": {"invoices.1.periodId": ["Invalid period."]},
    }


def test_validation_message_count_is_bounded():
    error = ValidationError({"invoices": [{"number": ["Invalid number."]}] * 1000})

    assert len(handle_api_exception(error, {}).data["fields"]) == MAX_VALIDATION_MESSAGE_COUNT
