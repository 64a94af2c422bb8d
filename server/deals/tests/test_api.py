from datetime import UTC, date, datetime

import pytest

from deals.images import attach_image
from deals.tests.factories import DealFactory, build_image_data

pytestmark = pytest.mark.django_db


def test_serializes_every_field(client):
    deal = DealFactory(
        title={"en": "Latte", "zh-Hant": "拿鐵"},
        merchant_chinese_name="珍珠巷",
        kind="bogo",
        offer_type="buyGet",
        buy_quantity=2,
        free_quantity=1,
        weekdays=[1, 3],
        valid_to=date(2026, 1, 14),
        published_at=datetime(2026, 1, 1, tzinfo=UTC),
    )

    assert client.get(f"/deals/{deal.id}").json() == {
        "id": str(deal.id),
        "title": {"en": "Latte", "zh-Hant": "拿鐵"},
        "terms": {},
        "originalLanguage": "en",
        "merchant": "Pearl Lane",
        "merchantChineseName": "珍珠巷",
        "category": "drink",
        "kind": "bogo",
        "offer": {"type": "buyGet", "buyQuantity": 2, "freeQuantity": 1, "percentOff": None},
        "weekdays": [1, 3],
        "imageUrl": "",
        "thumbnailUrl": "",
        "validFrom": "2026-01-01",
        "validTo": "2026-01-14",
        "publishedAt": "2026-01-01T00:00:00Z",
    }


def test_offer_is_null_without_an_offer_type(client):
    assert client.get(f"/deals/{DealFactory().id}").json()["offer"] is None


def test_image_urls_are_absolute(client):
    deal = DealFactory()
    attach_image(deal=deal, data=build_image_data())
    deal.save()

    body = client.get(f"/deals/{deal.id}").json()

    assert body["imageUrl"] == f"http://testserver/media/{deal.image.name}"
    assert body["thumbnailUrl"] == f"http://testserver/media/{deal.thumbnail.name}"


def test_filters_by_category(client):
    DealFactory(category="drink")
    DealFactory(category="convenienceStore")

    results = client.get("/deals", {"category": "convenienceStore"}).json()["results"]

    assert [deal["category"] for deal in results] == ["convenienceStore"]


@pytest.mark.parametrize(
    ("now", "expected_count"), [("2027-01-31T23:59:59+08:00", 1), ("2027-02-01T00:00:00+08:00", 0)]
)
def test_deal_is_listed_through_its_last_day_in_taiwan(client, time_machine, now, expected_count):
    time_machine.move_to(now, tick=False)
    DealFactory(valid_to=date(2027, 1, 31))

    assert len(client.get("/deals").json()["results"]) == expected_count


def test_lookup_returns_an_expired_deal(client):
    deal = DealFactory(valid_to=date(2020, 1, 31))

    assert client.get(f"/deals/{deal.id}").status_code == 200
