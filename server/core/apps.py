from django.apps import AppConfig, apps
from django.db.models.signals import post_delete, post_migrate, post_save


class CoreConfig(AppConfig):
    name = "core"
    verbose_name = "Imports"

    def ready(self) -> None:
        from core.changes import notify_model_changed
        from core.operators import synchronize_operator_group

        for model in apps.get_models():
            if hasattr(model, "content_topic"):
                post_save.connect(notify_model_changed, sender=model)
                post_delete.connect(notify_model_changed, sender=model)
        post_migrate.connect(synchronize_operator_group, sender=self)
