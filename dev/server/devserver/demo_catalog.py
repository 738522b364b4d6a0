"""Loads the files in `dev/server/demo_catalog` into the database."""

import csv
import shutil
import tomllib
from pathlib import Path
from typing import Any

from django.conf import settings
from django.db import transaction

from seenthere.catalog.models import Place, PopularSpot, Region, Video, VideoPlace
from seenthere.catalog.services import refresh_statistics
from seenthere.catalog.timestamps import parse_timestamp
from seenthere.magazine.models import Article, ArticleCard

DATA_DIRECTORY = Path(__file__).resolve().parents[1] / "demo_catalog"
MEDIA_SUBDIRECTORY = "demo"

Record = dict[str, Any]


def copy_demo_images() -> None:
    destination = Path(settings.MEDIA_ROOT) / MEDIA_SUBDIRECTORY
    shutil.copytree(DATA_DIRECTORY / "images", destination, dirs_exist_ok=True)


@transaction.atomic
def load_demo_catalog() -> None:
    copy_demo_images()
    regions = {
        record["name"]: _create_region(record, rank)
        for rank, record in enumerate(_read_records("regions.toml", "regions"), start=1)
    }
    with (DATA_DIRECTORY / "places.csv").open(encoding="utf-8", newline="") as file:
        places = {row["name"]: _create_place(row, regions) for row in csv.DictReader(file)}
    for record in _read_records("videos/*.toml", "videos"):
        _create_video(record, regions, places)
    for record in _read_records("articles.toml", "articles"):
        _create_article(record, regions)
    refresh_statistics()


def _read_records(file_pattern: str, table_name: str) -> list[Record]:
    return [
        record
        for path in sorted(DATA_DIRECTORY.glob(file_pattern))
        for record in tomllib.loads(path.read_text(encoding="utf-8"))[table_name]
    ]


def _get_image_name(file_name: str) -> str:
    return f"{MEDIA_SUBDIRECTORY}/{file_name}"


def _read_article_body(file_name: str) -> str:
    return (DATA_DIRECTORY / "articles" / file_name).read_text(encoding="utf-8")


def _create_region(record: Record, popularity_rank: int) -> Region:
    west, south, east, north = record["bbox"]
    return Region.objects.create(
        name=record["name"],
        aliases=record["aliases"],
        lat=record["lat"],
        lng=record["lng"],
        west=west,
        south=south,
        east=east,
        north=north,
        popularity_rank=popularity_rank,
        cover=_get_image_name(record["cover"]),
    )


def _create_place(row: dict[str, str], regions: dict[str, Region]) -> Place:
    place = Place.objects.create(
        name=row["name"],
        local_name=row["local_name"],
        category=row["category"],
        lat=float(row["lat"]),
        lng=float(row["lng"]),
        address=row["address"],
        region=regions[row["region"]],
    )
    if row["score"]:
        PopularSpot.objects.create(place=place, score=int(row["score"]))
    return place


def _create_video(record: Record, regions: dict[str, Region], places: dict[str, Place]) -> None:
    video = Video.objects.create(
        provider_video_id=record["id"],
        title=record["title"],
        creator_name=record["creator"],
        thumbnail=_get_image_name(record["thumbnail"]),
        region=regions[record["region"]],
        trip_length=record["trip_length"],
        moods=record["moods"],
        published_at=record["published_at"],
        popularity=record["popularity"],
        is_published=True,
    )
    VideoPlace.objects.bulk_create(
        VideoPlace(
            video=video,
            place=places[entry["place"]],
            start_sec=parse_timestamp(entry["start"]),
            note=entry.get("note", ""),
        )
        for entry in record["timeline"]
    )


def _create_article(record: Record, regions: dict[str, Region]) -> None:
    article = Article.objects.create(
        kind=record["kind"],
        title=record["title"],
        summary=record["summary"],
        cover=_get_image_name(record["cover"]),
        body_markdown=_read_article_body(record["body"]) if "body" in record else "",
        region=regions[record["region"]] if "region" in record else None,
        published_at=record["published_at"],
        is_published=True,
    )
    ArticleCard.objects.bulk_create(
        ArticleCard(
            article=article,
            order=order,
            image=_get_image_name(card["image"]),
            alt_text=card["alt_text"],
            overline=card["overline"],
            caption=card["caption"],
        )
        for order, card in enumerate(record.get("cards", []), start=1)
    )
