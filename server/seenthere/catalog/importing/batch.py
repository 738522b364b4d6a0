from collections.abc import Callable
from dataclasses import dataclass, field
from typing import NamedTuple
from uuid import UUID

from django.db import connection, transaction

from seenthere.catalog.duplicates import PlaceIndex
from seenthere.catalog.importing.errors import RowError
from seenthere.catalog.importing.table import Table
from seenthere.catalog.models import Place, Region, Video, VideoPlace
from seenthere.catalog.services import refresh_statistics

INSERT_BATCH_SIZE = 2000
IMPORT_LOCK_ID = 7001


class ImportedRow(NamedTuple):
    row_number: int
    place: Place
    is_place_reused: bool
    video: Video | None = None
    start_sec: int | None = None


@dataclass
class ImportBatch:
    """The unsaved objects that a file adds to the catalog. An import changes no existing row."""

    table: Table
    place_index: PlaceIndex
    rows: list[ImportedRow] = field(default_factory=list)
    regions: list[Region] = field(default_factory=list)
    places: list[Place] = field(default_factory=list)
    videos: list[Video] = field(default_factory=list)
    video_places: list[VideoPlace] = field(default_factory=list)
    is_saved: bool = False

    @property
    def errors(self) -> list[RowError]:
        return sorted(self.table.errors, key=lambda error: error.row_number)

    @property
    def invalid_row_count(self) -> int:
        return len({error.row_number for error in self.table.errors})

    @property
    def reused_place_count(self) -> int:
        return len(self.rows) - len(self.places)

    @property
    def added_counts(self) -> dict[str, int]:
        """The number of new objects of each kind that has any, keyed by its singular noun."""
        counts = {
            "region": len(self.regions),
            "video": len(self.videos),
            "place": len(self.places),
            "timeline row": len(self.video_places),
        }
        return {noun: count for noun, count in counts.items() if count}

    def add_or_reuse_place(self, place: Place) -> UUID:
        """Return the id of the same place in the catalog or this batch, or else add `place`."""
        if duplicate_id := self.place_index.find_duplicate_id(place):
            return duplicate_id
        self.place_index.add_place(place)
        self.places.append(place)
        return place.pk

    def format_summary(self) -> str:
        added = ", ".join(_format_count(count, noun) for noun, count in self.added_counts.items())
        sentences = [f"Added {added}." if added else "Nothing was added."]
        if self.reused_place_count:
            sentences.append(f"Reused a place for {_format_count(self.reused_place_count, 'row')}.")
        if self.invalid_row_count:
            sentences.append(f"Skipped {_format_count(self.invalid_row_count, 'invalid row')}.")
        return " ".join(sentences)


def create_batch(table: Table, name_columns: tuple[str, ...]) -> ImportBatch:
    """Return an empty batch that can reuse the catalog places named in `name_columns`."""
    names = (record.values[column] for record in table.records for column in name_columns)
    return ImportBatch(table, PlaceIndex.load(Place.objects.in_catalog(), names))


@transaction.atomic
def run_import(prepare_batch: Callable[[], ImportBatch], *, skip_invalid: bool) -> ImportBatch:
    """Prepare a batch and save it, unless it has invalid rows and `skip_invalid` is false."""
    # Two concurrent imports of one file would each find its places missing and add them.
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(%s)", [IMPORT_LOCK_ID])
    batch = prepare_batch()
    if batch.invalid_row_count and not skip_invalid:
        return batch
    Region.objects.bulk_create(batch.regions, INSERT_BATCH_SIZE)
    Place.objects.bulk_create(batch.places, INSERT_BATCH_SIZE)
    Video.objects.bulk_create(batch.videos, INSERT_BATCH_SIZE)
    VideoPlace.objects.bulk_create(batch.video_places, INSERT_BATCH_SIZE)
    refresh_statistics()
    batch.is_saved = True
    return batch


def _format_count(count: int, noun: str) -> str:
    return f"1 {noun}" if count == 1 else f"{count:,} {noun}s"
