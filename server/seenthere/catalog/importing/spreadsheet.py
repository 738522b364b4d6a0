"""Reads the bytes of a CSV or XLSX file as rows of text."""

import csv
import unicodedata
from collections.abc import Iterator
from datetime import time, timedelta
from io import BytesIO, StringIO
from typing import NamedTuple
from zipfile import BadZipFile, ZipFile

import charset_normalizer
import clevercsv
import openpyxl

from seenthere.catalog.importing.errors import SpreadsheetError
from seenthere.catalog.timestamps import format_timestamp

MEGABYTE = 1024 * 1024
MAX_FILE_BYTES = 20 * MEGABYTE
MAX_UNCOMPRESSED_BYTES = 200 * MEGABYTE
SNIFFED_CHARACTER_COUNT = 8192
EMPTY_CELL_PLACEHOLDERS = {"-", "NULL", "null", "N/A", "#N/A"}
ENCODINGS = ["utf_8", "cp949", "utf_16"]


class Row(NamedTuple):
    number: int
    """The row's number in a spreadsheet program, counting titles and empty rows."""
    cells: list[str]


def validate_file_size(byte_count: int) -> None:
    if byte_count > MAX_FILE_BYTES:
        raise SpreadsheetError(
            f"The file is larger than {MAX_FILE_BYTES // MEGABYTE} MB. Split it into several files."
        )


def is_workbook(content: bytes) -> bool:
    return content.startswith(b"PK\x03\x04")


def read_rows(content: bytes) -> Iterator[Row]:
    """Yield the rows that are not empty, with runs of white space in each cell collapsed."""
    validate_file_size(len(content))
    raw_rows = _read_workbook(content) if is_workbook(content) else _read_delimited_text(content)
    for number, raw_cells in enumerate(raw_rows, start=1):
        cells = [_clean_cell(cell) for cell in raw_cells]
        if any(cells):
            yield Row(number, cells)


def _clean_cell(cell: str) -> str:
    # A workbook stores a carriage return as `_x000D_`.
    text = " ".join(unicodedata.normalize("NFC", cell).replace("_x000D_", " ").split())
    return "" if text in EMPTY_CELL_PLACEHOLDERS else text


def _read_delimited_text(content: bytes) -> Iterator[list[str]]:
    # With the default threshold, valid UTF-8 that is dense in emoji is rejected as noise.
    decoded = charset_normalizer.from_bytes(content, cp_isolation=ENCODINGS, threshold=1).best()
    if decoded is None or "\x00" in str(decoded):
        raise SpreadsheetError(
            "The file is neither XLSX nor CSV in UTF-8, UTF-16 or CP949. "
            "Save it again as XLSX or as CSV UTF-8."
        )
    text = str(decoded)
    dialect = clevercsv.Sniffer().sniff(text[:SNIFFED_CHARACTER_COUNT], delimiters=",;\t")
    delimiter = dialect.delimiter if dialect and dialect.delimiter else ","
    # Without `strict`, an unclosed quote would silently swallow every row after it.
    reader = csv.reader(
        StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    row_count = 0
    try:
        for cells in reader:
            row_count += 1
            yield cells
    except csv.Error as error:
        raise SpreadsheetError(
            f"Row {row_count + 1} is not valid CSV ({error}). Check its quotation marks."
        ) from error


def _read_workbook(content: bytes) -> Iterator[list[str]]:
    try:
        members = ZipFile(BytesIO(content)).infolist()
        if sum(member.file_size for member in members) > MAX_UNCOMPRESSED_BYTES:
            raise SpreadsheetError("The workbook is too large. Split it into several files.")
        workbook = openpyxl.load_workbook(BytesIO(content), read_only=True, data_only=True)
        sheet, *_ = (sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible")
        # Some programs store a wrong size, which would cut rows off.
        sheet.reset_dimensions()
        for cells in sheet.iter_rows():
            yield [_format_cell(cell.value, cell.number_format) for cell in cells]
    except (BadZipFile, LookupError, OSError, SyntaxError, ValueError) as error:
        raise SpreadsheetError("The file is not a readable XLSX workbook.") from error


def _format_cell(value: object, number_format: str) -> str:
    """Return a cell as the editor typed it. Excel stores a typed `3:15` as 3 h 15 min."""
    if isinstance(value, time):
        value = timedelta(hours=value.hour, minutes=value.minute, seconds=value.second)
    if isinstance(value, timedelta):
        seconds = round(value.total_seconds())
        return format_timestamp(seconds if "s" in number_format.lower() else seconds // 60)
    return "" if value is None else str(value)
