import pytest

from lottery.tests.factories import WinningPeriodFactory

pytestmark = pytest.mark.django_db


def test_period_has_the_fields_of_the_data_model(api_client, period):
    assert api_client.get("/periods").json() == [
        {
            "periodId": "2026-09",
            "drawDate": "2026-11-25",
            "claimStart": "2026-12-06",
            "claimEnd": "2027-03-05",
            "special": "97606522",
            "grand": "76160702",
            "first": ["02096005", "28745017", "76740352"],
            "extraSixth": [],
            "cloudPrizeVersion": None,
        }
    ]


def test_draft_is_not_served(api_client):
    WinningPeriodFactory(is_published=False)

    assert api_client.get("/periods").json() == []


def test_periods_are_listed_newest_first_in_one_query(api_client, django_assert_num_queries):
    for period_id in ["2026-01", "2026-09", "2025-11"]:
        WinningPeriodFactory(period_id=period_id)

    with django_assert_num_queries(1):
        periods = api_client.get("/periods").json()

    assert [period["periodId"] for period in periods] == ["2026-09", "2026-01", "2025-11"]


def test_unchanged_periods_transfer_no_body(api_client, period):
    etag = api_client.get("/periods")["ETag"]

    response = api_client.get("/periods", headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


def test_correction_reaches_a_client_with_the_previous_etag(
    api_client, period, django_capture_on_commit_callbacks
):
    etag = api_client.get("/periods")["ETag"]
    with django_capture_on_commit_callbacks(execute=True):
        period.special = "00000001"
        period.save()

    response = api_client.get("/periods", headers={"If-None-Match": etag})

    assert response.json()[0]["special"] == "00000001"
