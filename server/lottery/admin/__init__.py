from lottery.admin.cloud_prizes import CloudPrizeListAdmin
from lottery.admin.winning_periods import WinningPeriodAdmin

__all__ = ["CloudPrizeListAdmin", "WinningPeriodAdmin"]
