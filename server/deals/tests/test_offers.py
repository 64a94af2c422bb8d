import pytest
from hypothesis import given
from hypothesis import strategies as st

from deals.models import Offer, OfferType
from deals.offers import format_offer, parse_offer

numbers = st.integers(1, 99)
percent_types = st.sampled_from([OfferType.PERCENT_OFF, OfferType.SECOND_ITEM_PERCENT_OFF])
offers = st.builds(Offer, st.just(OfferType.BUY_GET), numbers, numbers, st.none()) | st.builds(
    Offer, percent_types, st.none(), st.none(), numbers
)


@pytest.mark.parametrize(
    ("text", "expected_offer"),
    [
        ("79折", "21% off"),
        ("7.9折", "21% off"),
        ("七九折", "21% off"),
        ("８折", "20% off"),
        ("80折", "20% off"),
        ("半價", "50% off"),
        ("第二件6折", "2nd item 40% off"),
        ("第2杯半價", "2nd item 50% off"),
        ("Second item half price", "2nd item 50% off"),
        ("買一送一", "Buy 1 get 1"),
        ("買2送2", "Buy 2 get 2"),
        ("買十送一", "Buy 10 get 1"),
        ("BOGO", "Buy 1 get 1"),
        ("Buy two, get one free", "Buy 2 get 1"),
    ],
)
def test_reads_advertised_wording(text, expected_offer):
    assert format_offer(parse_offer(text)) == expected_offer


@pytest.mark.parametrize(
    "text",
    [
        "79",
        "79%",
        "0.79",
        "10折",
        "100% off",
        "12.5% off",
        "2件8折",
        "第三件6折",
        "買0送1",
        "買十二送一",
    ],
)
def test_refuses_other_wording(text):
    with pytest.raises(ValueError, match="is not an offer"):
        parse_offer(text)


@given(offers)
def test_formatted_offer_parses_to_itself(offer):
    assert parse_offer(format_offer(offer)) == offer
