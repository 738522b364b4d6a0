from collections import defaultdict
from collections.abc import Mapping

from seenthere.catalog.importing.batch import ImportBatch, ImportedRow, create_batch
from seenthere.catalog.importing.columns import CATALOG_COLUMNS
from seenthere.catalog.importing.coordinates import describe_coordinate_error
from seenthere.catalog.importing.dates import resolve_dates
from seenthere.catalog.importing.regions import build_region, index_regions_by_name
from seenthere.catalog.importing.table import Record, Table, read_table
from seenthere.catalog.models import Place, Region, Video, VideoPlace
from seenthere.catalog.search import normalize_name
from seenthere.catalog.youtube import build_thumbnail_url

PLACE_FIELDS = ("local_name", "category", "lat", "lng", "address")
VIDEO_FIELDS = ("title", "creator_name", "published_at", "trip_length", "moods")
CLOCK_TIMES_MESSAGE = (
    "Every time of this video has the form h:mm:00, so a spreadsheet program probably changed "
    "3:15 to 3:15:00. Format the column as text and enter the times again."
)


def prepare_catalog_import(content: bytes, overrides: Mapping[str, str]) -> ImportBatch:
    """Read one timeline row a row, with its video, place and region. New videos are published."""
    table = read_table(content, CATALOG_COLUMNS, overrides)
    resolve_dates(table, "published_at")
    batch = create_batch(table, ("place_name", "local_name"))
    regions = index_regions_by_name(Region.objects.all())
    _reject_inconsistent_records(table, regions)
    batch.regions = _build_missing_regions(table.records, regions)
    regions |= index_regions_by_name(batch.regions)

    video_ids = {record.values["video_url"] for record in table.records}
    videos = Video.objects.in_bulk(video_ids, field_name="provider_video_id")
    existing_rows = VideoPlace.objects.filter(video__provider_video_id__in=video_ids)
    timeline_keys = set(existing_rows.values_list("video_id", "start_sec", "place_id"))

    for row_number, values in table.drain_records():
        video_id, start_sec = values["video_url"], values["start_time"]
        region = regions[normalize_name(values["region"])]
        if video_id not in videos:
            details = {name: values[name] for name in VIDEO_FIELDS}
            videos[video_id] = Video(
                provider_video_id=video_id,
                thumbnail_url=build_thumbnail_url(video_id),
                region=region,
                is_published=True,
                **details,
            )
            batch.videos.append(videos[video_id])
        video = videos[video_id]

        details = {name: values[name] for name in PLACE_FIELDS}
        place = Place(name=values["place_name"], region=region, **details)
        place_id = batch.add_or_reuse_place(place)
        if (video.pk, start_sec, place_id) not in timeline_keys:
            timeline_keys.add((video.pk, start_sec, place_id))
            batch.video_places.append(
                VideoPlace(video_id=video.pk, place_id=place_id, start_sec=start_sec)
            )
        batch.rows.append(ImportedRow(row_number, place, place_id != place.pk, video, start_sec))
    return batch


def _reject_inconsistent_records(table: Table, regions: Mapping[str, Region]) -> None:
    """Replace each record that fails a check across cells with its errors."""
    records_by_video: dict[str, list[Record]] = defaultdict(list)
    for record in table.records:
        records_by_video[record.values["video_url"]].append(record)

    for records in records_by_video.values():
        first = records[0]
        has_clock_times = _are_clock_times({record.values["start_time"] for record in records})
        for row_number, values in records:
            region = regions.get(normalize_name(values["region"]))
            expected_regions = [region] if region else []
            if message := describe_coordinate_error(values["lat"], values["lng"], expected_regions):
                table.add_error(row_number, "lat", message)
            if has_clock_times:
                table.add_error(row_number, "start_time", CLOCK_TIMES_MESSAGE)
            for name in VIDEO_FIELDS:
                if values[name] != first.values[name]:
                    message = f"Row {first.row_number} has another value for the same video."
                    table.add_error(row_number, name, message)

    table.drop_invalid_records()


def _are_clock_times(start_times: set[int]) -> bool:
    are_whole_minutes = all(seconds % 60 == 0 for seconds in start_times)
    return are_whole_minutes and len(start_times) > 1 and min(start_times - {0}) >= 3600


def _build_missing_regions(records: list[Record], regions: Mapping[str, Region]) -> list[Region]:
    names: dict[str, str] = {}
    points: dict[str, list[tuple[float, float]]] = defaultdict(list)
    for _, values in records:
        key = normalize_name(values["region"])
        if key not in regions:
            names.setdefault(key, values["region"])
            points[key].append((values["lat"], values["lng"]))
    last_rank = max((region.popularity_rank for region in regions.values()), default=0)
    return [
        build_region(name, points[key], rank)
        for rank, (key, name) in enumerate(names.items(), start=last_rank + 1)
    ]
