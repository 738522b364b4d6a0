from collections import defaultdict
from random import Random
from uuid import UUID

from django.db.models import Exists, OuterRef

from seenthere.accounts.models import User
from seenthere.catalog.models import Region, Video
from seenthere.core.errors import DomainError
from seenthere.slot.models import SlotResult

# A ticket recommends one of the region's most popular videos.
CANDIDATE_VIDEO_LIMIT = 100


class EmptyCatalogError(DomainError):
    code = "empty_catalog"
    detail = "The catalog has no playable video."


def spin_slot(*, user: User, random: Random) -> SlotResult:
    """Draw a region, then a mood and a trip length that one of its videos has, then that video."""
    region_id = _draw_region(random)
    video_ids_by_combination = _group_candidate_videos(region_id)
    mood, trip_length = random.choice(sorted(video_ids_by_combination))
    return SlotResult.objects.create(
        user=user,
        region_id=region_id,
        mood=mood,
        trip_length=trip_length,
        video_id=random.choice(video_ids_by_combination[mood, trip_length]),
    )


def _draw_region(random: Random) -> UUID:
    has_videos = Exists(Video.objects.playable().filter(region=OuterRef("pk")))
    rank_by_id = dict(Region.objects.filter(has_videos).values_list("pk", "popularity_rank"))
    if not rank_by_id:
        raise EmptyCatalogError
    weights = [1 / rank for rank in rank_by_id.values()]
    return random.choices(list(rank_by_id), weights)[0]


def _group_candidate_videos(region_id: UUID) -> dict[tuple[str, str], list[UUID]]:
    videos = Video.objects.playable().filter(region=region_id).order_by_popularity()
    candidates = videos.values_list("pk", "moods", "trip_length")[:CANDIDATE_VIDEO_LIMIT]
    video_ids_by_combination = defaultdict(list)
    for video_id, moods, trip_length in candidates:
        for mood in moods:
            video_ids_by_combination[mood, trip_length].append(video_id)
    return video_ids_by_combination
