"""Finds a spreadsheet's header row and parses the cells below it, column by column."""

import re
from collections.abc import Callable, Iterator, Mapping, Sequence
from dataclasses import dataclass, field
from itertools import chain, islice, takewhile
from typing import Any, NamedTuple

from seenthere.catalog.importing.errors import MissingColumnsError, RowError, SpreadsheetError
from seenthere.catalog.importing.spreadsheet import Row, is_workbook, read_rows
from seenthere.catalog.search import normalize_name

MAX_ROW_COUNT = 100_000
MAX_TITLE_ROW_COUNT = 20
DECIMAL_NUMBER = re.compile(r"-?\d+[.,]\d+")
PARENTHESIZED_SUFFIX = re.compile(r"(?<=.)[(\[].*")


@dataclass(frozen=True)
class Column:
    name: str
    label: str
    parse: Callable[[str], Any]
    """Converts a cell, or raises `ValueError` with a message for the editor."""
    aliases: str
    """Other headers for this column, separated by white space, the most specific first."""
    is_required: bool = True


class Record(NamedTuple):
    row_number: int
    values: dict[str, Any]


@dataclass
class Table:
    headers: list[str]
    header_by_column: dict[str, str]
    records: list[Record] = field(default_factory=list)
    """The rows in which every cell is valid."""
    errors: list[RowError] = field(default_factory=list)

    def add_error(self, row_number: int, column_name: str, message: str) -> None:
        self.errors.append(RowError(row_number, self.header_by_column[column_name], message))


def read_table(content: bytes, columns: Sequence[Column], overrides: Mapping[str, str]) -> Table:
    """Parse `content`. `overrides` maps a column's name to its header, or to "" for none."""
    header, rows = _split_header(read_rows(content), columns, overrides)
    indexes = {column.name: _find_indexes(header, column, overrides) for column in columns}
    table = Table(
        headers=[cell for cell in header.cells if cell],
        header_by_column={name: header.cells[found[0]] for name, found in indexes.items() if found},
    )
    missing_names = [
        column.name
        for column in columns
        if not indexes[column.name] and (column.is_required or overrides.get(column.name))
    ]
    if missing_names:
        raise MissingColumnsError(missing_names, table.headers, table.header_by_column)

    data_rows = list(islice(rows, MAX_ROW_COUNT + 1))
    if len(data_rows) > MAX_ROW_COUNT:
        raise SpreadsheetError(
            f"The file has more than {MAX_ROW_COUNT:,} rows. Split it into several files."
        )
    if not data_rows:
        raise SpreadsheetError("The file has no rows below its header.")

    for row in data_rows:
        if any(row.cells[len(header.cells) :]) and not is_workbook(content):
            message = "The row has more cells than the header. Put quotes around its text."
            table.errors.append(RowError(row.number, table.headers[-1], message))
        else:
            _parse_row(table, row, columns, indexes)
    return table


def _split_header(
    rows: Iterator[Row], columns: Sequence[Column], overrides: Mapping[str, str]
) -> tuple[Row, Iterator[Row]]:
    """Return the row above the data that names the most columns, and the rows after it."""
    leading_rows = list(islice(rows, MAX_TITLE_ROW_COUNT + 1))
    if not leading_rows:
        raise SpreadsheetError("The file is empty.")

    def score_row(row: Row) -> tuple[int, int]:
        column_count = sum(bool(_find_indexes(row, column, overrides)) for column in columns)
        return column_count, sum(map(bool, row.cells))

    candidates = takewhile(
        lambda row: not any(map(DECIMAL_NUMBER.fullmatch, row.cells)), leading_rows
    )
    header = max(candidates, key=score_row, default=leading_rows[0])
    return header, chain(leading_rows[leading_rows.index(header) + 1 :], rows)


def _find_indexes(header: Row, column: Column, overrides: Mapping[str, str]) -> list[int]:
    """Return where `column` is. An optional column may have fallbacks, such as a lot address."""
    if column.name in overrides:
        chosen = overrides[column.name].strip().casefold()
        return [index for index, cell in enumerate(header.cells) if chosen == cell.casefold() != ""]

    index_by_key: dict[str, int] = {}
    for texts in (header.cells, [PARENTHESIZED_SUFFIX.sub("", cell) for cell in header.cells]):
        for index, text in enumerate(texts):
            index_by_key.setdefault(normalize_name(text), index)
    keys = map(normalize_name, [column.name, *column.aliases.split()])
    indexes = [index_by_key[key] for key in keys if key in index_by_key]
    return indexes[:1] if column.is_required else indexes


def _parse_row(
    table: Table, row: Row, columns: Sequence[Column], indexes: Mapping[str, list[int]]
) -> None:
    values = {}
    for column in columns:
        cells = (row.cells[index] for index in indexes[column.name] if index < len(row.cells))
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
