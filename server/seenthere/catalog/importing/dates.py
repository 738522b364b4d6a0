"""Reads dates. A spreadsheet program rewrites them in its locale's order when it saves a CSV."""

import re
from datetime import UTC, datetime

from seenthere.catalog.importing.table import Table

YEAR_FIRST_DATE = re.compile(
    r"(\d{4})(?:[-./년] ?(\d{1,2})[-./월] ?(\d{1,2})[.일]?|(\d{2})(\d{2}))(?:[T ].*)?"
)
YEAR_LAST_DATE = re.compile(r"(\d{1,2})[-./](\d{1,2})[-./](\d{4})(?: .*)?")
DATE_ORDERS = frozenset({"month_first", "day_first"})


def parse_date_readings(text: str) -> dict[str, datetime]:
    """Return the date that `text` denotes under each of `DATE_ORDERS` that can read it."""
    dates: dict[str, datetime | None] = {}
    if match := YEAR_FIRST_DATE.fullmatch(text):
        dates = dict.fromkeys(DATE_ORDERS, _build_date(*map(int, filter(None, match.groups()))))
    elif match := YEAR_LAST_DATE.fullmatch(text):
        first, second, year = map(int, match.groups())
        dates = {
            "month_first": _build_date(year, first, second),
            "day_first": _build_date(year, second, first),
        }
    readings = {order: date for order, date in dates.items() if date}
    if not readings:
        raise ValueError(f"“{text}” is not a date such as 2025-04-24.")
    return readings


def resolve_dates(table: Table, column_name: str) -> None:
    """Replace each record's readings with the date in the order that fits the whole column."""
    orders = DATE_ORDERS.intersection(*(record.values[column_name] for record in table.records))
    for row_number, values in table.records:
        dates = {
            date for order, date in values[column_name].items() if order in orders or not orders
        }
        if len(dates) > 1:
            message = "The day and the month could be either way round. Write it as 2025-04-24."
            table.add_error(row_number, column_name, message)
        values[column_name] = min(dates)
    table.drop_invalid_records()


def _build_date(year: int, month: int, day: int) -> datetime | None:
    try:
        # Noon keeps the calendar date the same in nearly every time zone.
        return datetime(year, month, day, 12, tzinfo=UTC)
    except ValueError:
        return None
