from typing import Any

from seenthere.catalog.importing.batch import ImportBatch
from seenthere.catalog.importing.columns import CATALOG_COLUMNS
from seenthere.catalog.importing.videos import prepare_catalog_import
from seenthere.catalog.management.import_command import ImportCommand


class Command(ImportCommand):
    help = "Publish videos with their timestamped places from a CSV or XLSX file."
    columns = CATALOG_COLUMNS

    def prepare_batch(
        self, content: bytes, overrides: dict[str, str], options: dict[str, Any]
    ) -> ImportBatch:
        return prepare_catalog_import(content, overrides)
