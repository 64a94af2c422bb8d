"""The import page of deals: upload, preview, then confirmation."""

import base64
import io
import secrets

from django.contrib import messages
from django.core.exceptions import ValidationError
from django.http import FileResponse, HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.template.response import TemplateResponse
from django.urls import URLPattern, re_path
from unfold.admin import ModelAdmin
from unfold.decorators import action

from core.imports import BYTES_PER_MEGABYTE, ImportFileError
from deals.forms import DealImportForm
from deals.importing.columns import build_template
from deals.importing.preview import DealImportPreview, preview_deal_import
from deals.importing.services import deal_importer

# The session holds the previewed file, because another process may handle the confirmation.
UPLOAD_SESSION_KEY = "deal_import_upload"
MAX_PREVIEW_ROW_COUNT = 500


class DealImportAdmin(ModelAdmin):
    actions_list = ["import_file"]

    def get_urls(self) -> list[URLPattern]:
        template_url = re_path(
            r"^template\.(?P<file_format>csv|xlsx)$",
            self.admin_site.admin_view(self.download_template),
            name="deals_deal_template",
        )
        return [template_url, *super().get_urls()]

    def download_template(self, request: HttpRequest, file_format: str) -> FileResponse:
        template = io.BytesIO(build_template(file_format))
        return FileResponse(template, as_attachment=True, filename=f"onglai-deals.{file_format}")

    @action(description="Import file", icon="upload", permissions=["add", "change"])
    def import_file(self, request: HttpRequest) -> HttpResponse:
        if "upload_id" in request.POST:
            return self._confirm_upload(request)
        form_data = (request.POST, request.FILES) if request.method == "POST" else ()
        form = DealImportForm(*form_data)
        context = {
            **self.admin_site.each_context(request),
            "title": "Import deals",
            "opts": self.opts,
        }
        if form.is_valid() and (preview := self._preview_upload(request, form)):
            context.update(
                preview=preview,
                shown_rows=preview.rows[:MAX_PREVIEW_ROW_COUNT],
                upload=request.session[UPLOAD_SESSION_KEY],
            )
            return TemplateResponse(request, "deals/import_preview.html", context)
        context.update(
            form=form,
            import_help_text="A CSV or XLSX file with one deal per row. You see a preview first.",
            max_file_megabytes=deal_importer.max_file_megabytes,
            submit_label="Preview",
        )
        return TemplateResponse(request, "deals/import_upload.html", context)

    def _preview_upload(
        self, request: HttpRequest, form: DealImportForm
    ) -> DealImportPreview | None:
        """Return the preview, or None after adding the causes of a rejection to `form`."""
        file, publish = form.cleaned_data["file"], form.cleaned_data["publish"]
        data = file.read(deal_importer.max_file_megabytes * BYTES_PER_MEGABYTE + 1)
        try:
            preview = preview_deal_import(data=data, publish=publish)
        except ImportFileError as error:
            form.add_error(None, ValidationError(str(error).splitlines()))
            return None
        request.session[UPLOAD_SESSION_KEY] = {
            "id": secrets.token_hex(8),
            "file_name": file.name,
            "publish": publish,
            "data": base64.b64encode(data).decode(),
        }
        return preview

    def _confirm_upload(self, request: HttpRequest) -> HttpResponse:
        if request.session.get(UPLOAD_SESSION_KEY, {}).get("id") != request.POST["upload_id"]:
            messages.warning(request, "That preview was already imported or replaced.")
            return redirect("admin:deals_deal_import_file")
        upload = request.session.pop(UPLOAD_SESSION_KEY)
        try:
            report = deal_importer.import_file(
                io.BytesIO(base64.b64decode(upload["data"])),
                source_name=upload["file_name"],
                publish=upload["publish"],
            )
        except ImportFileError as error:
            messages.error(request, f"Nothing was saved. {error}")
            return redirect("admin:deals_deal_import_file")
        messages.success(request, report.format_summary())
        return redirect("admin:deals_deal_changelist")
