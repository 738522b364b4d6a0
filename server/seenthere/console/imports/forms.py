from collections.abc import Sequence
from typing import Any, ClassVar

from django import forms
from unfold.widgets import UnfoldAdminFileFieldWidget

from seenthere.catalog.importing.batch import ImportBatch
from seenthere.catalog.importing.columns import CATALOG_COLUMNS, PLACE_COLUMNS
from seenthere.catalog.importing.errors import SpreadsheetError
from seenthere.catalog.importing.header import Column, split_header
from seenthere.catalog.importing.places import prepare_place_import
from seenthere.catalog.importing.spreadsheet import validate_file_size
from seenthere.catalog.importing.videos import prepare_catalog_import
from seenthere.catalog.models import Category, Region
from seenthere.console.imports.uploads import Upload


class UploadForm(forms.Form):
    file = forms.FileField(
        label="Spreadsheet",
        help_text="CSV or XLSX, up to 20 MB and 100,000 rows.",
        widget=UnfoldAdminFileFieldWidget({"accept": ".csv,.tsv,.txt,.xlsx"}),
    )

    def __init__(self, columns: Sequence[Column], *args: Any) -> None:
        super().__init__(*args)
        self.columns = columns

    def clean_file(self) -> Upload:
        file = self.cleaned_data["file"]
        try:
            validate_file_size(file.size)
            content = file.read()
            header, _ = split_header(content, self.columns, overrides={})
            return Upload(file.name, content, header)
        except SpreadsheetError as error:
            raise forms.ValidationError(str(error)) from error


class ImportForm(forms.Form):
    """Has a field for each column, which chooses the header of the file that holds it."""

    title: ClassVar[str]
    introduction: ClassVar[str]
    permissions: ClassVar[list[str]]
    columns: ClassVar[Sequence[Column]]

    def __init__(self, upload: Upload, data: Any) -> None:
        recognised = upload.header.cell_by_column
        super().__init__(data or {f"column_{name}": cell for name, cell in recognised.items()})
        self.upload = upload
        for column in self.columns:
            blank_label = "Choose a column" if column.is_required else "Not in this file"
            self.fields[f"column_{column.name}"] = forms.ChoiceField(
                label=column.label,
                required=column.is_required,
                choices=[("", blank_label), *((cell, cell) for cell in upload.header.cells)],
                error_messages={"required": "Not recognised. Choose the column that holds it."},
            )

    def get_column_fields(self) -> list[forms.BoundField]:
        return [self[f"column_{column.name}"] for column in self.columns]

    def get_option_fields(self) -> list[forms.BoundField]:
        return [self[name] for name in self.declared_fields]

    def get_overrides(self) -> dict[str, str]:
        """Return only the changed choices, so that a recognised column keeps its fallbacks."""
        recognised = self.upload.header.cell_by_column
        chosen = {
            column.name: self.cleaned_data[f"column_{column.name}"] for column in self.columns
        }
        return {name: cell for name, cell in chosen.items() if cell != recognised.get(name, "")}

    def prepare_batch(self) -> ImportBatch:
        raise NotImplementedError


class CatalogImportForm(ImportForm):
    title = "Import videos"
    introduction = "One row for each place in a video. New videos are published at once."
    permissions = ["catalog.add_video", "catalog.add_place", "catalog.add_region"]
    columns = CATALOG_COLUMNS

    def prepare_batch(self) -> ImportBatch:
        return prepare_catalog_import(self.upload.content, self.get_overrides())


class PlaceImportForm(ImportForm):
    title = "Import places"
    introduction = "One row for each place. A place with the same name nearby is not added again."
    permissions = ["catalog.add_place"]
    columns = PLACE_COLUMNS

    region = forms.ModelChoiceField(
        Region.objects.order_by("name"),
        label="Region for all",
        required=False,
        empty_label="By coordinates",
    )
    category = forms.ChoiceField(
        label="Category for all",
        choices=[("", "From the file, or else Other"), *Category.choices],
        required=False,
    )

    def prepare_batch(self) -> ImportBatch:
        return prepare_place_import(
            self.upload.content,
            self.get_overrides(),
            region=self.cleaned_data["region"],
            category=self.cleaned_data["category"],
        )
