import unicodedata
from io import BytesIO

import openpyxl
import pytest

from seenthere.catalog.importing.columns import PLACE_COLUMNS
from seenthere.catalog.importing.errors import SpreadsheetError
from seenthere.catalog.importing.spreadsheet import MAX_FILE_BYTES
from seenthere.catalog.importing.table import MAX_ROW_COUNT, read_table
from seenthere.catalog.tests.spreadsheets import build_csv, build_xlsx

HEADER = ["name", "lat", "lng", "address"]
PEAK = ["성산일출봉", 33.4581, 126.9425, "서귀포시 성산읍, 1층"]


def read_places(content):
    table = read_table(content, PLACE_COLUMNS, {})
    assert table.errors == []
    return [[record.values[name] for name in HEADER] for record in table.records]


def read_errors(content):
    return [str(error) for error in read_table(content, PLACE_COLUMNS, {}).errors]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "cp949", "utf-16"])
@pytest.mark.parametrize("delimiter", [",", ";", "\t"])
def test_reads_each_encoding_and_delimiter(encoding, delimiter):
    assert read_places(build_csv([HEADER, PEAK], encoding=encoding, delimiter=delimiter)) == [PEAK]


@pytest.mark.parametrize("build_file", [build_csv, build_xlsx])
def test_skips_a_title_and_empty_rows(build_file):
    rows = [["Jeju sights", "Spring"], [], HEADER, ["", "", "", ""], PEAK, []]

    assert read_places(build_file(rows)) == [PEAK]


@pytest.mark.parametrize(
    "header",
    [
        ["Place Name", "LATITUDE", " Longitude (deg)", "Address"],
        ["관광지명", "위도", "경도", "소재지 도로명 주소"],
        ["title", "mapy", "mapx", "addr1"],
        ["식당명", "식당위도", "식당경도", "주소"],
        ["FCLTY_NM", "FCLTY_LA", "FCLTY_LO", "RDNMADR"],
        ["이름 / Name", "geo_lat", "geo_lon", "주소 Address"],
    ],
)
def test_recognises_common_headers_in_any_order(header):
    assert read_places(build_csv([header[::-1], PEAK[::-1]])) == [PEAK]


def test_skips_a_title_with_a_dotted_date():
    assert read_places(build_xlsx([["관광지 현황", 2026.04], HEADER, PEAK])) == [PEAK]


def test_skips_a_second_header_in_another_language():
    assert read_places(build_xlsx([HEADER, ["이름", "위도", "경도", "주소"], PEAK])) == [PEAK]


def test_skips_a_hidden_sheet():
    workbook = openpyxl.load_workbook(BytesIO(build_xlsx([HEADER, PEAK])))
    workbook.create_sheet("Codes", 0).sheet_state = "hidden"
    content = BytesIO()
    workbook.save(content)

    assert read_places(content.getvalue()) == [PEAK]


def test_reads_a_line_break_in_a_workbook_cell_as_a_space():
    row = [*PEAK[:3], "서귀포시 성산읍,_x000D_\n1층"]

    assert read_places(build_xlsx([HEADER, row])) == [PEAK]


@pytest.mark.parametrize("placeholder", ["-", "NULL", "#N/A"])
def test_reads_a_placeholder_as_an_empty_cell(placeholder):
    assert read_places(build_csv([HEADER, [*PEAK[:3], placeholder]])) == [[*PEAK[:3], ""]]


@pytest.mark.parametrize(
    ("header", "cell"),
    [
        ("Coordinates", "33.4581, 126.9425"),
        ("위도/경도", "(33.4581° N, 126.9425° E)"),
        ("WKT", "POINT (126.9425 33.4581)"),
    ],
)
def test_reads_both_coordinates_from_one_column(header, cell):
    rows = [["name", header, "address"], [PEAK[0], cell, PEAK[3]]]

    assert read_places(build_csv(rows)) == [PEAK]


def test_reads_south_and_west_as_negative_degrees():
    rows = [HEADER, ["Cusco", "13.53° S", "71.97W"]]

    assert read_places(build_csv(rows)) == [["Cusco", -13.53, -71.97, ""]]


def test_falls_back_to_the_lot_address():
    rows = [["이름", "위도", "경도", "지번주소", "도로명주소"], [*PEAK, ""]]

    assert read_places(build_csv(rows)) == [PEAK]


def test_reads_decimal_commas():
    row = [PEAK[0], "33,4581", "126,9425", PEAK[3]]

    assert read_places(build_csv([HEADER, row], delimiter=";")) == [PEAK]


def test_composes_decomposed_hangul():
    row = [unicodedata.normalize("NFD", PEAK[0]), *PEAK[1:]]

    assert read_places(build_csv([HEADER, row])) == [PEAK]


@pytest.mark.parametrize(
    ("row", "expected"),
    [
        (["", 33.4, 126.9], "column name: The cell is empty."),
        (["x" * 201, 33.4, 126.9], "column name: The text has 201 characters"),
        (["Udo", "NaN", 126.9], "column lat: “NaN” is not a number in decimal degrees"),
        (["Udo", "33°27′N", 126.9], "column lat: “33°27′N” is not a number in decimal degrees"),
        (["Udo", 33.4, 198056.4], "column lng: “198056.4” is not in degrees"),
        (["Udo", 33.4, 126.9, "Udo-myeon", "Jeju"], "column address: The row has more cells"),
    ],
)
def test_names_the_row_and_column_of_an_invalid_cell(row, expected):
    [error] = read_errors(build_csv([["Title"], HEADER, [], PEAK, row]))

    assert error.startswith(f"Row 5, {expected}")


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        pytest.param(b"", "empty", id="empty"),
        pytest.param(b"name,lat,lng\nU\x00do,1,2", "neither XLSX nor CSV", id="binary"),
        pytest.param(b"name,lat,lng\n", "no rows below", id="header-only"),
        pytest.param(b'name,lat,lng\n"Udo,1,2\nB,1,2', "Row 2 is not valid CSV", id="open-quote"),
        pytest.param(build_xlsx([HEADER])[:200], "not a readable XLSX", id="truncated"),
        pytest.param(b"x" * (MAX_FILE_BYTES + 1), "larger than 20 MB", id="too-large"),
        pytest.param(
            b"name,lat,lng\n" + b"A,1,2\n" * (MAX_ROW_COUNT + 1),
            "more than 100,000 rows",
            id="too-many-rows",
        ),
    ],
)
def test_refuses_an_unusable_file(content, expected):
    with pytest.raises(SpreadsheetError, match=expected):
        read_table(content, PLACE_COLUMNS, {})
