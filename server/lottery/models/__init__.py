from lottery.models.cloud_prizes import CloudPrizeAmount, CloudPrizeBucket, CloudPrizeList
from lottery.models.winning_periods import WinningPeriod

__all__ = ["CloudPrizeAmount", "CloudPrizeBucket", "CloudPrizeList", "WinningPeriod"]
