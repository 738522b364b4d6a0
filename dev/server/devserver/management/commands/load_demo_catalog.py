from typing import Any

from django.core.management.base import BaseCommand

from devserver.demo_catalog import load_demo_catalog
from seenthere.catalog.models import Place, Region, Video


class Command(BaseCommand):
    help = "Load the demo regions, places, videos and magazine items into an empty catalog."

    def handle(self, *args: Any, **options: Any) -> None:
        if Region.objects.exists():
            self.stdout.write("The catalog is not empty, so the demo catalog was not loaded.")
            return
        load_demo_catalog()
        self.stdout.write(
            f"Loaded {Video.objects.count()} demo videos and {Place.objects.count()} places."
        )
