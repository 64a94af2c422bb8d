from enum import StrEnum


class Topic(StrEnum):
    """The unit of cache invalidation and of live updates."""

    PERIODS = "periods"
    DEALS = "deals"
    NEWS = "news"
