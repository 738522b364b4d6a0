"""Finds a spreadsheet's header row, and the expected columns in it."""

import re
from collections.abc import Callable, Iterator, Mapping, Sequence
from dataclasses import dataclass
from itertools import chain, islice, takewhile
from typing import Any

from seenthere.catalog.importing.errors import SpreadsheetError
from seenthere.catalog.importing.spreadsheet import Row, read_rows
from seenthere.catalog.search import normalize_name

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


@dataclass(frozen=True)
class Header:
    row: Row
    indexes_by_column: dict[str, list[int]]

    @property
    def cells(self) -> list[str]:
        return [cell for cell in self.row.cells if cell]

    @property
    def cell_by_column(self) -> dict[str, str]:
        """The header cell of each column that was found."""
        return {
            name: self.row.cells[indexes[0]]
            for name, indexes in self.indexes_by_column.items()
            if indexes
        }


def split_header(
    content: bytes, columns: Sequence[Column], overrides: Mapping[str, str]
) -> tuple[Header, Iterator[Row]]:
    """Return the row above the data that names the most columns, and the rows after it.

    `overrides` maps a column's name to its header cell, or to "" to leave the column out.
    """
    rows = read_rows(content)
    leading_rows = list(islice(rows, MAX_TITLE_ROW_COUNT + 1))
    if not leading_rows:
        raise SpreadsheetError("The file is empty.")
    rows_above_data = list(takewhile(lambda row: not _is_data_row(row), leading_rows))
    candidates = (
        Header(row, {column.name: _find_indexes(row, column, overrides) for column in columns})
        for row in rows_above_data or leading_rows[:1]
    )
    header = max(candidates, key=lambda header: (len(header.cell_by_column), len(header.cells)))
    return header, chain(leading_rows[leading_rows.index(header.row) + 1 :], rows)


def _is_data_row(row: Row) -> bool:
    return any(map(DECIMAL_NUMBER.fullmatch, row.cells))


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
