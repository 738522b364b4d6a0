from django import template

from seenthere.catalog.models import Place, Region, Video
from seenthere.catalog.selectors import get_appearances
from seenthere.catalog.timestamps import format_timestamp
from seenthere.catalog.youtube import build_watch_url, is_youtube_id

register = template.Library()
register.filter("appearances", get_appearances)
register.filter("timestamp", format_timestamp)


@register.filter("watch_url")
def get_watch_url(video: Video, start_sec: int = 0) -> str:
    video_id = video.provider_video_id
    return build_watch_url(video_id, start_sec) if is_youtube_id(video_id) else ""


@register.filter("map_url")
def get_map_url(place: Place) -> str:
    return f"https://www.openstreetmap.org/?mlat={place.lat}&mlon={place.lng}&zoom=17"


@register.filter
def is_outside(place: Place, region: Region) -> bool:
    return not region.bbox.contains_point(place.lat, place.lng)
