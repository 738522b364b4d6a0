"""Parses the cells below a spreadsheet's header, column by column."""

from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass, field
from itertools import islice
from typing import Any, NamedTuple

from seenthere.catalog.importing.errors import MissingColumnsError, RowError, SpreadsheetError
from seenthere.catalog.importing.header import Column, Header, split_header
from seenthere.catalog.importing.spreadsheet import Row, is_workbook

MAX_ROW_COUNT = 100_000


class Record(NamedTuple):
    row_number: int
    values: dict[str, Any]


@dataclass
class Table:
    header: Header
    records: list[Record] = field(default_factory=list)
    """The rows in which every cell is valid."""
    errors: list[RowError] = field(default_factory=list)

    def add_error(self, row_number: int, column_name: str, message: str) -> None:
        self.errors.append(RowError(row_number, self.header.cell_by_column[column_name], message))

    def drop_invalid_records(self) -> None:
        row_numbers = {error.row_number for error in self.errors}
        self.records = [record for record in self.records if record.row_number not in row_numbers]

    def drain_records(self) -> Iterator[Record]:
        """Yield and remove the records in order, so that their memory is freed along the way."""
        self.records.reverse()
        while self.records:
            yield self.records.pop()


def read_table(content: bytes, columns: Sequence[Column], overrides: Mapping[str, str]) -> Table:
    """Collect the errors of single rows, and raise `SpreadsheetError` for those of the file."""
    header, rows = split_header(content, columns, overrides)
    missing_names = [
        column.name
        for column in columns
        if column.name not in header.cell_by_column
        and (column.is_required or overrides.get(column.name))
    ]
    if missing_names:
        raise MissingColumnsError(missing_names, header.cells)

    data_rows = list(islice(rows, MAX_ROW_COUNT + 1))
    if len(data_rows) > MAX_ROW_COUNT:
        raise SpreadsheetError(
            f"The file has more than {MAX_ROW_COUNT:,} rows. Split it into several files."
        )
    if not data_rows:
        raise SpreadsheetError("The file has no rows below its header.")

    table = Table(header)
    for row in data_rows:
        if any(row.cells[len(header.row.cells) :]) and not is_workbook(content):
            message = "The row has more cells than the header. Put quotes around its text."
            table.errors.append(RowError(row.number, header.cells[-1], message))
        else:
            _parse_row(table, row, columns)
    return table


def _parse_row(table: Table, row: Row, columns: Sequence[Column]) -> None:
    values = {}
    for column in columns:
        indexes = table.header.indexes_by_column[column.name]
        cells = (row.cells[index] for index in indexes if index < len(row.cells))
        text = next(filter(None, cells), "")
        if column.is_required and not text:
            table.add_error(row.number, column.name, "The cell is empty.")
            continue
        try:
            values[column.name] = column.parse(text)
        except ValueError as error:
            table.add_error(row.number, column.name, str(error))
    if len(values) == len(columns):
        table.records.append(Record(row.number, values))
