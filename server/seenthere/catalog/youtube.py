"""YouTube links, and video metadata from the oEmbed endpoint at `settings.OEMBED_URL`."""

import re
from dataclasses import dataclass
from http import HTTPStatus

import requests
from django.conf import settings

VIDEO_ID_PATTERN = r"[A-Za-z0-9_-]{11}"
VIDEO_LINK = re.compile(
    r"(?:(?i:(?:https?:)?(?://)?(?:(?:www|m|music)\.)?)"
    r"(?:(?i:youtu\.be)/|(?i:youtube(?:-nocookie)?\.com)/"
    r"(?:(?:shorts|embed|live|v|watch)/(?!videoseries)|(?:watch/?)?\?(?:\S*&)?v=)))?"
    rf"(?P<video_id>{VIDEO_ID_PATTERN})(?:[/?&#]\S*)?"
)
OEMBED_TIMEOUT_SEC = 5


class OEmbedError(Exception):
    """The oEmbed endpoint returned no metadata. The video may still exist."""


class VideoRemovedError(OEmbedError):
    """The oEmbed endpoint stated that the video does not exist."""


@dataclass(frozen=True)
class VideoMetadata:
    title: str
    creator_name: str
    thumbnail_url: str


def parse_video_id(link: str) -> str:
    """Return the id in a YouTube link of any form, or raise `ValueError`. A bare id is accepted."""
    match = VIDEO_LINK.fullmatch(link.strip())
    if match is None:
        raise ValueError(f"“{link}” is not a link to a YouTube video.")
    return match["video_id"]


def is_youtube_id(provider_video_id: str) -> bool:
    return re.fullmatch(VIDEO_ID_PATTERN, provider_video_id) is not None


def build_watch_url(video_id: str, start_sec: int = 0) -> str:
    url = f"https://www.youtube.com/watch?v={video_id}"
    return f"{url}&t={start_sec}s" if start_sec else url


def build_thumbnail_url(video_id: str) -> str:
    # hqdefault is the largest size that every video has.
    return f"https://i.ytimg.com/vi/{video_id}/hqdefault.jpg"


def fetch_video_metadata(video_id: str) -> VideoMetadata:
    """Raise `VideoRemovedError` on status 404, and `OEmbedError` on any other failure."""
    parameters = {"format": "json", "url": build_watch_url(video_id)}
    try:
        response = requests.get(settings.OEMBED_URL, parameters, timeout=OEMBED_TIMEOUT_SEC)
        if response.status_code == HTTPStatus.NOT_FOUND:
            raise VideoRemovedError(f"oEmbed returned status 404 for video_id={video_id}")
        response.raise_for_status()
        body = response.json()
        return VideoMetadata(body["title"], body["author_name"], body["thumbnail_url"])
    except (requests.RequestException, KeyError, TypeError) as error:
        raise OEmbedError(f"oEmbed request failed for video_id={video_id}: {error!r}") from error
