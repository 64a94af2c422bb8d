from core.models.import_runs import ImportRun
from core.models.publishing import PublishableModel, PublishableQuerySet

__all__ = ["ImportRun", "PublishableModel", "PublishableQuerySet"]
