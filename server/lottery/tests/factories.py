import factory

from lottery.models import WinningPeriod
from lottery.periods import get_period_schedule

FEED_DESCRIPTION = (
    "<p>特別獎：89996565</p><p>特獎：91098182</p><p>頭獎：54348835、44991397、06595111</p>"
)


class WinningPeriodFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = WinningPeriod

    class Params:
        schedule = factory.LazyAttribute(lambda period: get_period_schedule(period.period_id))

    period_id = "2026-09"
    draw_date = factory.SelfAttribute("schedule.draw_date")
    claim_start = factory.SelfAttribute("schedule.claim_start")
    claim_end = factory.SelfAttribute("schedule.claim_end")
    special = "97606522"
    grand = "76160702"
    first = factory.List(["02096005", "28745017", "76740352"])
    is_published = True


def build_feed_item(*, title="115年 07~08月", description=FEED_DESCRIPTION):
    return (
        f"<item><title>{title}</title><description><![CDATA[{description}]]></description></item>"
    )


def build_ministry_feed(*items):
    channel = f"<channel><title>統一發票中獎號碼</title>{''.join(items)}</channel>"
    return f'<?xml version="1.0" encoding="UTF-8"?><rss version="2.0">{channel}</rss>'.encode()
