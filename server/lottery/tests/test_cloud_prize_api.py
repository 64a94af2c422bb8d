import logging

import pytest

from lottery.serializers import MAX_PREFIX_COUNT
from lottery.tests.cloud_prize_files import load_list, mark_complete
from lottery.tests.factories import WinningPeriodFactory


@pytest.fixture
def complete_period(period):
    load_list(period, b"LB90412386 LB90400007 LB90512386", 500)
    load_list(period, b"AA11111111", 2000)
    mark_complete(period)
    return period


def post_lookup(api_client, prefixes, period_id="2026-09"):
    return api_client.post("/cloud-prizes/lookup", {"periodId": period_id, "prefixes": prefixes})


def test_lookup_returns_the_numbers_under_the_prefixes(
    api_client, complete_period, django_assert_num_queries
):
    with django_assert_num_queries(2):
        response = post_lookup(api_client, ["LB904", "AA111", "ZZ999"])

    assert response.json()["prizes"] == [
        {"amountTwd": 2000, "numbers": ["AA11111111"]},
        {"amountTwd": 500, "numbers": ["LB90400007", "LB90412386"]},
    ]


def test_lookup_has_the_version_that_periods_lists(api_client, complete_period):
    version = post_lookup(api_client, ["ZZ999"]).json()["cloudPrizeVersion"]

    assert api_client.get("/periods").json()[0]["cloudPrizeVersion"] == version


def test_lookup_ignores_the_lists_of_other_periods(api_client, complete_period):
    load_list(WinningPeriodFactory(period_id="2026-07"), b"ZZ99900000")

    assert post_lookup(api_client, ["ZZ999"]).json()["prizes"] == []


def test_lists_are_not_served_until_marked_complete(api_client, period):
    load_list(period, b"LB90412386")

    assert post_lookup(api_client, ["LB904"]).status_code == 404


def test_lists_of_a_draft_are_not_served(api_client, complete_period):
    complete_period.is_published = False
    complete_period.save(update_fields=["is_published"])

    assert post_lookup(api_client, ["LB904"]).status_code == 404


@pytest.mark.parametrize(
    "prefixes", [[], ["LB90"], ["LB90412386"], ["lb904"], ["LB904"] * (MAX_PREFIX_COUNT + 1)]
)
def test_invalid_prefixes_are_rejected(api_client, prefixes):
    response = post_lookup(api_client, prefixes)

    assert response.status_code == 400
    assert response.json()["detail"].startswith("prefixes")


def test_prefixes_are_not_logged(api_client, complete_period, caplog):
    caplog.set_level(logging.INFO)

    for period_id in ["2026-09", "2026-07", "invalid"]:
        post_lookup(api_client, ["QW123"], period_id)

    assert "/cloud-prizes/lookup" in caplog.text
    assert "QW123" not in caplog.text
