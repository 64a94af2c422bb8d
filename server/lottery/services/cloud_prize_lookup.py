from collections import defaultdict
from dataclasses import dataclass

from lottery.models import CloudPrizeBucket, CloudPrizeList, WinningPeriod


@dataclass(frozen=True)
class CloudPrize:
    amount_twd: int
    numbers: list[str]


@dataclass(frozen=True)
class CloudPrizeLookupResult:
    cloud_prize_version: str
    prizes: list[CloudPrize]


def look_up_cloud_prizes(*, period_id: str, prefixes: list[str]) -> CloudPrizeLookupResult | None:
    """Return the winning numbers under `prefixes`, or None if the lists are not complete."""
    # The version is read first: if a list is replaced between the two queries, the client stores
    # the outdated version and repeats the lookup.
    version = (
        WinningPeriod.objects.filter(period_id=period_id, is_published=True)
        .values_list("cloud_prize_version", flat=True)
        .first()
    )
    if not version:
        return None

    buckets = (
        CloudPrizeBucket.objects.filter(
            prize_list__period_id=period_id,
            prize_list__status=CloudPrizeList.Status.ACTIVE,
            prefix__in=prefixes,
        )
        .order_by("-prize_list__amount_twd", "prefix")
        .values_list("prize_list__amount_twd", "prefix", "suffixes")
    )
    numbers_by_amount: defaultdict[int, list[str]] = defaultdict(list)
    for amount_twd, prefix, suffixes in buckets:
        numbers_by_amount[amount_twd] += [f"{prefix}{suffix:05}" for suffix in suffixes]
    return CloudPrizeLookupResult(
        cloud_prize_version=version,
        prizes=[CloudPrize(amount, numbers) for amount, numbers in numbers_by_amount.items()],
    )
