"""Offers as English and Taiwanese advertisements word them."""

import re
import unicodedata

from deals.models import Offer, OfferType

CHINESE_DIGITS = str.maketrans("一二兩三四五六七八九", "1223456789")
SYNONYMS = {
    "bogo": "buy1get1",
    "one": "1",
    "two": "2",
    "three": "3",
    "十": "10",
    "halfprice": "50%off",
    "半價": "50%off",
    "半价": "50%off",
}
BUY_GET_PATTERN = re.compile(r"(?:buy|買|买)([1-9]\d?),?(?:get|送)([1-9]\d?)(?:free)?")
DISCOUNT_PATTERN = re.compile(
    r"(?P<second_item>(?:second|2nd)(?:item|cup)?|第2[件杯份個个支瓶碗])?"
    r"(?:(?P<percent_off>[1-9]\d?)%off|打?(?!10折)(?P<tenths>[1-9])\.?(?P<hundredths>\d)?折)"
)


def parse_offer(text: str) -> Offer:
    """Raise `ValueError` unless `text` is exactly one offer. 79折 means paying 79%: 21% off."""
    normalized_text = "".join(unicodedata.normalize("NFKC", text).casefold().split())
    normalized_text = normalized_text.translate(CHINESE_DIGITS)
    for synonym, replacement in SYNONYMS.items():
        normalized_text = normalized_text.replace(synonym, replacement)

    if match := BUY_GET_PATTERN.fullmatch(normalized_text):
        return Offer(OfferType.BUY_GET, buy_quantity=int(match[1]), free_quantity=int(match[2]))
    if match := DISCOUNT_PATTERN.fullmatch(normalized_text):
        if match["percent_off"]:
            percent_off = int(match["percent_off"])
        else:
            percent_off = 100 - 10 * int(match["tenths"]) - int(match["hundredths"] or 0)
        if match["second_item"]:
            return Offer(OfferType.SECOND_ITEM_PERCENT_OFF, percent_off=percent_off)
        return Offer(OfferType.PERCENT_OFF, percent_off=percent_off)
    raise ValueError(
        f'"{text:.60}" is not an offer such as Buy 1 get 1, 20% off, 2nd item 40% off or 79折. '
        "Describe any other offer in the title."
    )


def format_offer(offer: Offer) -> str:
    match offer.offer_type:
        case OfferType.BUY_GET:
            return f"Buy {offer.buy_quantity} get {offer.free_quantity}"
        case OfferType.PERCENT_OFF:
            return f"{offer.percent_off}% off"
        case OfferType.SECOND_ITEM_PERCENT_OFF:
            return f"2nd item {offer.percent_off}% off"
    return ""
