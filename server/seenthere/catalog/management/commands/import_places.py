from typing import Any

from django.core.management.base import CommandError, CommandParser

from seenthere.catalog.importing.batch import ImportBatch
from seenthere.catalog.importing.columns import PLACE_COLUMNS
from seenthere.catalog.importing.places import prepare_place_import
from seenthere.catalog.importing.regions import index_regions_by_name
from seenthere.catalog.management.import_command import ImportCommand
from seenthere.catalog.models import Category, Region
from seenthere.catalog.search import normalize_name


class Command(ImportCommand):
    help = "Add places to the catalog from a CSV or XLSX file."
    columns = PLACE_COLUMNS

    def add_arguments(self, parser: CommandParser) -> None:
        super().add_arguments(parser)
        parser.add_argument(
            "--region",
            help="A region's name or alias. Default: the region whose bounding box has the place.",
        )
        parser.add_argument(
            "--category",
            choices=Category.values,
            help="Default: the file's category column, or else other.",
        )

    def prepare_batch(
        self, content: bytes, overrides: dict[str, str], options: dict[str, Any]
    ) -> ImportBatch:
        region = _get_region(options["region"]) if options["region"] else None
        return prepare_place_import(content, overrides, region=region, category=options["category"])


def _get_region(name: str) -> Region:
    regions = Region.objects.all()
    region = index_regions_by_name(regions).get(normalize_name(name))
    if region is None:
        known_names = ", ".join(map(str, regions)) or "none"
        raise CommandError(f"--region {name}: no region has this name. Regions: {known_names}.")
    return region
