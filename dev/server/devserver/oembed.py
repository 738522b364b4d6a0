"""A stand-in for YouTube's oEmbed endpoint. The start of the video id selects the response."""

from http import HTTPStatus

from django.http import HttpRequest, HttpResponse, JsonResponse

from seenthere.catalog.models import Video
from seenthere.catalog.youtube import build_thumbnail_url, parse_video_id

STATUS_BY_ID_PREFIX = {"removed": HTTPStatus.NOT_FOUND, "outage": HTTPStatus.SERVICE_UNAVAILABLE}


def show_oembed(request: HttpRequest) -> HttpResponse:
    video_id = parse_video_id(request.GET["url"])
    for prefix, status in STATUS_BY_ID_PREFIX.items():
        if video_id.startswith(prefix):
            return HttpResponse(status.phrase, status=status)
    # A demo illustration loads without a connection to YouTube.
    demo_video = Video.objects.exclude(thumbnail="").order_by_popularity().first()
    thumbnail_url = demo_video.get_thumbnail_url() if demo_video else build_thumbnail_url(video_id)
    return JsonResponse(
        {
            "title": "A weekend of markets and coast roads",
            "author_name": "Window Seat",
            "thumbnail_url": request.build_absolute_uri(thumbnail_url),
        }
    )
