from deals.admin.deals import DealAdmin

__all__ = ["DealAdmin"]
