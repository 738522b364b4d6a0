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
    header_pattern: str = ""
    """A regular expression that finds the header when no alias does."""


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
    candidates = [
        Header(row, {column.name: _find_indexes(row, column, overrides) for column in columns})
        for row in rows_above_data or leading_rows[:1]
    ]
    header = max(candidates, key=lambda header: (len(header.cell_by_column), len(header.cells)))
    # Public data portals repeat the header in a second language.
    required_names = {column.name for column in columns if column.is_required}
    repeated_rows = [item.row for item in candidates if required_names <= set(item.cell_by_column)]
    last_number = max(row.number for row in [header.row, *repeated_rows])
    return header, chain((row for row in leading_rows if row.number > last_number), rows)


def _is_data_row(row: Row) -> bool:
    """A data row has two coordinates, whereas a title has at most a date such as `2026.04`."""
    return sum(len(DECIMAL_NUMBER.findall(cell)) for cell in row.cells) >= 2


def _find_indexes(header: Row, column: Column, overrides: Mapping[str, str]) -> list[int]:
    """Return where `column` is. An optional column may have fallbacks, such as a lot address."""
    if column.name in overrides:
        chosen = overrides[column.name].strip().casefold()
        return [index for index, cell in enumerate(header.cells) if chosen == cell.casefold() != ""]

    index_by_key: dict[str, int] = {}
    for texts in (header.cells, [PARENTHESIZED_SUFFIX.sub("", cell) for cell in header.cells]):
        for index, text in enumerate(texts):
            index_by_key.setdefault(normalize_name(text), index)
    keys = [normalize_name(alias) for alias in [column.name, *column.aliases.split()]]
    indexes = [index_by_key[key] for key in keys if key in index_by_key] or [
        index for index, cell in enumerate(header.cells) if _is_variant(cell, column, keys)
    ]
    return indexes[:1] if column.is_required else indexes


def _is_variant(cell: str, column: Column, keys: list[str]) -> bool:
    """Return whether `cell` joins aliases, as `이름 / Name` does, or fits the column's pattern."""
    words = [normalize_name(word) for word in re.findall(r"[^\W_]+", cell)]
    if words and set(words) <= set(keys):
        return True
    return bool(column.header_pattern and re.search(column.header_pattern, cell, re.IGNORECASE))
