from collections import Counter
from dataclasses import dataclass
from typing import Any

from django.db.models import Count
from django.http import HttpRequest

from seenthere.catalog.models import Mood, Place, PopularSpot, Region, Video
from seenthere.console.attention import ATTENTION_RULES
from seenthere.magazine.models import Article

RECENT_VIDEO_COUNT = 4
COVERAGE_REGION_COUNT = 8


@dataclass(frozen=True)
class RegionCoverage:
    region: Region
    video_count_by_mood: dict[str, int]


def extend_dashboard_context(request: HttpRequest, context: dict[str, Any]) -> dict[str, Any]:
    if not request.user.has_module_perms("catalog"):
        return context
    published_videos = Video.objects.published().select_related("region")
    return context | {
        "title": "Dashboard",
        "totals": [
            ("Videos in the app", Video.objects.playable().count(), Video._meta),
            ("Places", Place.objects.in_catalog().count(), Place._meta),
            ("Popular spots", PopularSpot.objects.count(), PopularSpot._meta),
            ("Magazine items", Article.objects.published().count(), Article._meta),
        ],
        "attention": [(rule, rule.count_rows()) for rule in ATTENTION_RULES],
        "recent_videos": published_videos.order_by("-published_at")[:RECENT_VIDEO_COUNT],
        "mood_labels": Mood.labels,
        "coverage": [
            _get_coverage(region) for region in Region.objects.all()[:COVERAGE_REGION_COUNT]
        ],
    }


def _get_coverage(region: Region) -> RegionCoverage:
    """Count the videos that a traveller finds in `region` for each mood."""
    counts: Counter[str] = Counter()
    for moods, count in region.videos.playable().values_list("moods").annotate(Count("pk")):
        counts.update(dict.fromkeys(moods, count))
    return RegionCoverage(region, {mood: counts[mood] for mood in Mood.values})
