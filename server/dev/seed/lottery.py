from dataclasses import asdict

from django.core.files.base import ContentFile

from lottery.models import WinningPeriod
from lottery.periods import get_period_schedule
from lottery.services.cloud_prize_lists import create_cloud_prize_list, mark_cloud_prizes_complete
from lottery.services.cloud_prize_loading import load_cloud_prize_list

# Period, special, grand, first and extra sixth numbers, as drawn by the Ministry of Finance.
DRAWS: list[tuple[str, str, str, list[str], list[str]]] = [
    ("2026-09", "97606522", "76160702", ["02096005", "28745017", "76740352"], []),
    ("2026-07", "89996565", "91098182", ["54348835", "44991397", "06595111"], []),
    ("2026-05", "38548029", "10138845", ["24121106", "28589937", "83663333"], []),
    ("2026-03", "19531471", "85941329", ["07225810", "20231230", "83518781"], []),
    ("2026-01", "87510041", "32220522", ["21677046", "44662410", "31262513"], []),
    ("2025-11", "97023797", "00507588", ["92377231", "05232592", "78125249"], []),
    ("2025-09", "25834483", "46587380", ["41016094", "98081574", "07309261"], []),
    ("2024-09", "28630525", "90028580", ["27435934", "39666605", "02550031"], []),
    ("2024-05", "86396830", "53267964", ["39635796", "98978859", "55566054"], []),
    ("2022-11", "28089459", "30660303", ["65056128", "07444404", "44263900"], []),
    ("2022-07", "05701942", "97718570", ["88400675", "73475574", "53038222"], []),
    ("2022-03", "32220402", "99194290", ["16525386", "28467179", "27854976"], []),
    ("2022-01", "18927486", "82050976", ["46596321", "75704516", "48632657"], []),
    ("2021-09", "14872301", "37250799", ["71086085", "53645821", "46626911"], ["916"]),
    ("2021-01", "80325690", "95201943", ["64613291", "00581856", "63105417"], ["295"]),
    ("2020-09", "42024723", "64157858", ["68550826", "84643124", "46665810"], ["651", "341"]),
    ("2020-05", "03016191", "62474899", ["33657726", "06142620", "66429962"], ["790"]),
]

CLOUD_PRIZE_PERIOD_ID = "2026-09"
# Invented numbers, by amount in TWD. The real lists have about 4.5 million.
CLOUD_PRIZE_NUMBERS = {
    1_000_000: "LK40271958",
    2_000: "LB90455120 LH73018264",
    800: "LA31800417 LG58290731 LM06483915",
    500: "LB90412386 LB90467052 LC20938471 LJ81726354 LN47100293",
}


def seed_lottery() -> None:
    stored_period_ids = set(WinningPeriod.objects.values_list("period_id", flat=True))
    WinningPeriod.objects.bulk_create(
        WinningPeriod(
            period_id=period_id,
            special=special,
            grand=grand,
            first=first,
            extra_sixth=extra_sixth,
            is_published=True,
            **asdict(get_period_schedule(period_id)),
        )
        for period_id, special, grand, first, extra_sixth in DRAWS
        if period_id not in stored_period_ids
    )
    if CLOUD_PRIZE_PERIOD_ID not in stored_period_ids:
        seed_cloud_prizes(WinningPeriod.objects.get(period_id=CLOUD_PRIZE_PERIOD_ID))


def seed_cloud_prizes(period: WinningPeriod) -> None:
    for amount_twd, numbers in CLOUD_PRIZE_NUMBERS.items():
        file = ContentFile(numbers.encode(), name=f"sample-{amount_twd}.txt")
        prize_list = create_cloud_prize_list(period=period, amount_twd=amount_twd, file=file)
        load_cloud_prize_list(list_id=prize_list.pk)
    mark_cloud_prizes_complete(period_id=period.period_id)
