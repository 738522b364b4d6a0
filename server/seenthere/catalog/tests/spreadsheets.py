import csv
from io import BytesIO, StringIO

import openpyxl
from django.core.management import call_command


def build_csv(rows, *, encoding="utf-8", delimiter=","):
    text = StringIO()
    csv.writer(text, delimiter=delimiter).writerows(rows)
    return text.getvalue().encode(encoding)


def build_xlsx(rows, number_formats=None):
    workbook = openpyxl.Workbook()
    for row in rows:
        workbook.active.append(row)
    for reference, number_format in (number_formats or {}).items():
        workbook.active[reference].number_format = number_format
    content = BytesIO()
    workbook.save(content)
    return content.getvalue()


def run_import_command(name, directory, content, *arguments):
    """Run the command on a file that holds `content`, and return what it printed."""
    path = directory / "spreadsheet"
    path.write_bytes(content)
    output = StringIO()
    call_command(name, path, *arguments, stdout=output, stderr=output)
    return output.getvalue()
