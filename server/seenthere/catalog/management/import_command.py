from abc import ABC, abstractmethod
from collections.abc import Sequence
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from seenthere.catalog.importing.batch import ImportBatch, run_import
from seenthere.catalog.importing.errors import MissingColumnsError, SpreadsheetError
from seenthere.catalog.importing.header import Column
from seenthere.catalog.importing.spreadsheet import validate_file_size


class ImportCommand(BaseCommand, ABC):
    """The arguments and the reporting that both spreadsheet imports share."""

    columns: Sequence[Column]

    @abstractmethod
    def prepare_batch(
        self, content: bytes, overrides: dict[str, str], options: dict[str, Any]
    ) -> ImportBatch: ...

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("file", type=Path, help="A CSV or XLSX file.")
        parser.add_argument(
            "--column",
            action="append",
            default=[],
            metavar="NAME=HEADER",
            help=f"Read column NAME from the file's HEADER. Names: {self._format_column_names()}.",
        )
        parser.add_argument(
            "--skip-invalid",
            action="store_true",
            help="Import the valid rows even if other rows are invalid.",
        )

    def handle(self, *args: Any, **options: Any) -> None:
        path: Path = options["file"]
        overrides = dict(map(self._parse_override, options["column"]))
        try:
            validate_file_size(path.stat().st_size)
            content = path.read_bytes()
            batch = run_import(
                lambda: self.prepare_batch(content, overrides, options),
                skip_invalid=options["skip_invalid"],
            )
        except OSError as error:
            raise CommandError(f"Cannot read {path}: {error.strerror}.") from error
        except MissingColumnsError as error:
            arguments = " ".join(f"--column {name}=HEADER" for name in error.missing_names)
            raise CommandError(f"{error} Choose with {arguments}.") from error
        except SpreadsheetError as error:
            raise CommandError(str(error)) from error

        error_lines = [str(error) for error in batch.errors]
        if not batch.is_saved:
            advice = "Nothing was imported. Correct these rows, or pass --skip-invalid:"
            raise CommandError("\n".join([advice, *error_lines]))
        for line in error_lines:
            self.stderr.write(line)
        self.stdout.write(self.style.SUCCESS(batch.format_summary()))

    def _parse_override(self, argument: str) -> tuple[str, str]:
        name, separator, header = argument.partition("=")
        if not separator or all(column.name != name for column in self.columns):
            raise CommandError(
                f"--column {argument}: expected NAME=HEADER, "
                f"where NAME is one of {self._format_column_names()}."
            )
        return name, header

    def _format_column_names(self) -> str:
        return ", ".join(column.name for column in self.columns)
