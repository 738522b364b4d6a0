import structlog
from celery import shared_task

from seenthere.catalog.models import Video
from seenthere.catalog.services import maintain_statistics
from seenthere.catalog.youtube import (
    VIDEO_ID_PATTERN,
    OEmbedError,
    VideoRemovedError,
    fetch_video_metadata,
)

logger = structlog.get_logger(__name__)


@shared_task
def check_video_availability(after_video_id: str = "", batch_size: int = 20) -> None:
    """Set `is_available` of every YouTube video for which oEmbed gives a definite answer.

    Each batch queues the next one, so sign-in mail never waits behind the whole catalog.
    """
    youtube_videos = Video.objects.filter(provider_video_id__regex=f"^{VIDEO_ID_PATTERN}$")
    remaining_videos = youtube_videos.filter(provider_video_id__gt=after_video_id)
    videos = list(remaining_videos.order_by("provider_video_id")[:batch_size])
    for video in videos:
        _update_availability(video)
    if len(videos) == batch_size:
        check_video_availability.delay(videos[-1].provider_video_id, batch_size)


def _update_availability(video: Video) -> None:
    try:
        fetch_video_metadata(video.provider_video_id)
        is_available = True
    except VideoRemovedError:
        is_available = False
    except OEmbedError as error:
        logger.warning("video_availability_unknown", reason=str(error))
        return
    if video.is_available != is_available:
        video.is_available = is_available
        with maintain_statistics(Video, [video.pk]):
            video.save(update_fields=["is_available"])
