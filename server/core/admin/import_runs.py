from django.contrib import admin
from django.http import HttpRequest
from django.utils.text import Truncator
from unfold.admin import ModelAdmin

from core.models import ImportRun

MESSAGE_PREVIEW_LENGTH = 100


@admin.register(ImportRun)
class ImportRunAdmin(ModelAdmin):
    list_display = ("source_name", "kind", "is_successful", "get_message_preview", "finished_at")
    list_filter = ("is_successful", "kind")
    search_fields = ("source_name", "message")
    readonly_fields = ("finished_at",)

    @admin.display(description="Message")
    def get_message_preview(self, import_run: ImportRun) -> str:
        return Truncator(import_run.message).chars(MESSAGE_PREVIEW_LENGTH)

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: ImportRun | None = None) -> bool:
        return False
