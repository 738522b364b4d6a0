from uuid import UUID

from django.contrib import messages
from django.core.exceptions import PermissionDenied
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect

from seenthere.catalog.importing.batch import ImportBatch, run_import
from seenthere.catalog.importing.errors import SpreadsheetError
from seenthere.console.imports.forms import ImportForm, UploadForm
from seenthere.console.imports.uploads import delete_upload, get_upload, store_upload
from seenthere.console.pages import render_page

PREVIEW_ROW_COUNT = 25
PREVIEW_ERROR_COUNT = 200


def upload_file(request: HttpRequest, form_class: type[ImportForm]) -> HttpResponse:
    _check_permissions(request, form_class)
    form = UploadForm(form_class.columns, request.POST or None, request.FILES or None)
    if form.is_valid():
        return redirect(f"{request.path}{store_upload(request, form.cleaned_data['file'])}/")
    return render_page(
        request,
        "console/imports/upload.html",
        title=form_class.title,
        introduction=form_class.introduction,
        form=form,
    )


def preview_file(
    request: HttpRequest, form_class: type[ImportForm], upload_id: UUID
) -> HttpResponse:
    """Show what the upload would add, or import it when the `import` button was pressed."""
    _check_permissions(request, form_class)
    upload = get_upload(request, upload_id)
    if upload is None:
        messages.warning(request, "That file was imported already or has expired. Upload it again.")
        return redirect("../")

    form = form_class(upload, request.POST)
    batch = _process_upload(request, form) if form.is_valid() else None
    if batch and batch.is_saved:
        delete_upload(request, upload_id)
        messages.success(request, f"{upload.file_name}: {batch.format_summary()}")
        return redirect("../")
    return render_page(
        request,
        "console/imports/preview.html",
        title=form_class.title,
        form=form,
        batch=batch,
        rows=batch and batch.rows[:PREVIEW_ROW_COUNT],
        row_errors=batch and batch.errors[:PREVIEW_ERROR_COUNT],
    )


def _process_upload(request: HttpRequest, form: ImportForm) -> ImportBatch | None:
    try:
        if "import" in request.POST:
            return run_import(form.prepare_batch, skip_invalid=request.POST["import"] == "valid")
        return form.prepare_batch()
    except SpreadsheetError as error:
        form.add_error(None, str(error))
        return None


def _check_permissions(request: HttpRequest, form_class: type[ImportForm]) -> None:
    if not request.user.has_perms(form_class.permissions):
        raise PermissionDenied
