import pytest

from core.bulk_save import save_in_bulk
from deals.models import Deal
from deals.tests.factories import DealFactory

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize("text", ["a\tb\nc\r", "\\N", "\\.", "%s '\"{}", "旺來 🍍"])
def test_text_is_stored_unchanged(text):
    save_in_bulk(Deal, [DealFactory.build(is_published=False, merchant=text, title={"en": text})])

    assert Deal.objects.values_list("merchant", "title").get() == (text, {"en": text})


def test_stored_row_is_updated_and_keeps_its_creation_time():
    deal = DealFactory()
    created_at = deal.created_at
    deal.weekdays = [6, 7]

    save_in_bulk(Deal, [deal])

    assert Deal.objects.values_list("weekdays", "created_at").get() == ([6, 7], created_at)
