from collections.abc import Mapping

from seenthere.catalog.importing.batch import ImportBatch, ImportedRow, create_batch
from seenthere.catalog.importing.columns import PLACE_COLUMNS
from seenthere.catalog.importing.coordinates import describe_coordinate_error
from seenthere.catalog.importing.table import read_table
from seenthere.catalog.models import Place, Region
from seenthere.catalog.selectors import find_region_at


def prepare_place_import(
    content: bytes,
    overrides: Mapping[str, str],
    *,
    region: Region | None = None,
    category: str | None = None,
) -> ImportBatch:
    """Read one place a row. `region` and `category`, when given, apply to every new place."""
    batch = create_batch(read_table(content, PLACE_COLUMNS, overrides), ("name", "local_name"))
    regions = [region] if region else list(Region.objects.all())
    for row_number, values in batch.table.drain_records():
        place = Place(**values)
        if message := describe_coordinate_error(place.lat, place.lng, regions):
            batch.table.add_error(row_number, "lat", message)
            continue
        place.region = region or find_region_at(regions, place.lat, place.lng)
        place.category = category or place.category
        is_reused = batch.add_or_reuse_place(place) != place.pk
        batch.rows.append(ImportedRow(row_number, place, is_reused))
    return batch
