"""The admin page that uploads a file to a `FileImporter`."""

from typing import ClassVar

from django import forms
from django.contrib import messages
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.template.response import TemplateResponse
from unfold.admin import ModelAdmin
from unfold.decorators import action
from unfold.widgets import UnfoldAdminFileFieldWidget

from core.imports import FileImporter, ImportFileError, ImportReport


class FileImportForm(forms.Form):
    """The cleaned values of a subclass's fields are passed to the importer as options."""

    file = forms.FileField(widget=UnfoldAdminFileFieldWidget)


class FileImportAdmin(ModelAdmin):
    importer: ClassVar[FileImporter]
    import_form_class: ClassVar[type[FileImportForm]] = FileImportForm
    import_help_text: ClassVar[str] = ""

    actions_list = ["import_file"]

    @action(description="Import file", icon="upload", permissions=["add", "change"])
    def import_file(self, request: HttpRequest) -> HttpResponse:
        is_submitted = request.method == "POST"
        form_data = (request.POST, request.FILES) if is_submitted else ()
        form = self.import_form_class(*form_data)
        report = self._run_importer(form) if form.is_valid() else None
        if report and not report.skipped_rows:
            messages.success(request, report.format_summary())
            return redirect(f"admin:{self.opts.app_label}_{self.opts.model_name}_changelist")
        context = {
            **self.admin_site.each_context(request),
            "title": f"Import {self.importer.kind}",
            "opts": self.opts,
            "form": form,
            "report": report,
            "import_help_text": self.import_help_text,
            "max_file_megabytes": self.importer.max_file_megabytes,
        }
        return TemplateResponse(request, "core/file_import.html", context)

    def _run_importer(self, form: FileImportForm) -> ImportReport | None:
        """Return the report, or None after adding the causes of a rejection to `form`."""
        options = dict(form.cleaned_data)
        file = options.pop("file")
        try:
            return self.importer.import_file(file, source_name=file.name, **options)
        except ImportFileError as error:
            form.add_error(None, forms.ValidationError(str(error).splitlines()))
            return None
