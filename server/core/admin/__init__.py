from core.admin.import_runs import ImportRunAdmin

__all__ = ["ImportRunAdmin"]
