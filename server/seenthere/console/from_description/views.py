from dataclasses import asdict
from typing import Any

from django.contrib import admin, messages
from django.contrib.auth.decorators import permission_required
from django.forms import BaseFormSet
from django.http import HttpRequest, HttpResponse, HttpResponseBadRequest
from django.shortcuts import redirect, render

from seenthere.catalog.chapters import is_intro_or_outro, parse_chapters
from seenthere.catalog.models import Region, Video
from seenthere.catalog.models.place import MAX_ADDRESS_LENGTH, MAX_NAME_LENGTH
from seenthere.catalog.youtube import (
    OEmbedError,
    VideoMetadata,
    VideoRemovedError,
    build_thumbnail_url,
    build_watch_url,
    fetch_video_metadata,
)
from seenthere.console.from_description.candidates import search_candidates
from seenthere.console.from_description.forms import (
    MAX_CHAPTER_COUNT,
    CandidateSearchForm,
    ChapterForm,
    ChapterFormSet,
    PasteForm,
    VideoDetailsForm,
)
from seenthere.console.from_description.matching import PlaceMatcher, detect_region
from seenthere.console.from_description.services import create_video
from seenthere.console.pages import render_page
from seenthere.geocoding.photon import ATTRIBUTION

require_permissions = permission_required(
    ["catalog.add_video", "catalog.add_place"], raise_exception=True
)


@require_permissions
def paste_description(request: HttpRequest) -> HttpResponse:
    """Show the paste form, and answer a valid one with the review page. It saves nothing."""
    form = PasteForm(request.POST or None)
    if not form.is_valid():
        return _render_paste_page(request, form)

    video_id, description = form.cleaned_data["link"], form.cleaned_data["description"]
    metadata, warning = _fetch_metadata(video_id)
    text = f"{metadata.title}\n{description}"
    region = form.cleaned_data["region"] or detect_region(Region.objects.all(), text)
    rows = _build_initial_rows(description)
    if region is None:
        form.add_error("region", "The text does not name one region. Choose it here.")
        return _render_paste_page(request, form)
    if len(rows) > MAX_CHAPTER_COUNT:
        form.add_error(
            "description", f"It has {len(rows)} chapters; the limit is {MAX_CHAPTER_COUNT}."
        )
        return _render_paste_page(request, form)

    if warning:
        messages.warning(request, warning)
    initial = {"provider_video_id": video_id, "region": region, **asdict(metadata)}
    chapters = _build_formset(region, initial=rows)
    return _render_review_page(request, VideoDetailsForm(initial=initial), chapters, region)


@require_permissions
def save_review(request: HttpRequest) -> HttpResponse:
    details = VideoDetailsForm(request.POST)
    if details.has_error("region"):
        return redirect("console:paste")
    region = details.cleaned_data["region"]
    chapters = _build_formset(region, data=request.POST)
    if not (details.is_valid() and chapters.is_valid()):
        messages.error(request, "Nothing is saved yet. Correct what is marked below.")
        return _render_review_page(request, details, chapters, region)

    video = details.save(commit=False)
    video.is_published = "publish" in request.POST
    rows = [row for row in chapters.cleaned_data if row.get("is_included")]
    create_video(video, [(row["start_sec"], row["place"]) for row in rows])
    admin.site.get_model_admin(Video).log_addition(request, video, "Added from its description.")
    outcome = "is now in the app" if video.is_published else "is saved as a draft"
    messages.success(request, f"“{video}” {outcome}.")
    return redirect("admin:catalog_video_change", video.pk)


@require_permissions
def show_candidates(request: HttpRequest) -> HttpResponse:
    """Return the fragment with one chapter's catalog matches and geocoder results."""
    form = CandidateSearchForm(request.GET)
    if not form.is_valid():
        return HttpResponseBadRequest(form.errors.as_text(), content_type="text/plain")
    values = form.cleaned_data
    context = {
        "result": search_candidates(values["region"], values["name"], values["address"]),
        "field_name": values["field"],
        "region": values["region"],
    }
    return render(request, "console/from_description/candidates.html", context)


def _fetch_metadata(video_id: str) -> tuple[VideoMetadata, str]:
    """Return the metadata, or else defaults and a warning for the editor."""
    try:
        return fetch_video_metadata(video_id), ""
    except VideoRemovedError:
        warning = "YouTube has no video at this link. Check it before you publish."
    except OEmbedError:
        warning = "YouTube did not send the video’s details. Type its title and creator."
    return VideoMetadata("", "", build_thumbnail_url(video_id)), warning


def _build_initial_rows(description: str) -> list[dict[str, Any]]:
    return [
        {
            "is_included": not is_intro_or_outro(chapter.name),
            "start_sec": chapter.start_sec,
            "name": chapter.name[:MAX_NAME_LENGTH],
            "address": chapter.address[:MAX_ADDRESS_LENGTH],
        }
        for chapter in parse_chapters(description)
    ]


def _build_formset(region: Region, **arguments: Any) -> BaseFormSet[ChapterForm]:
    form_kwargs = {"region": region, "matcher": PlaceMatcher(region)}
    return ChapterFormSet(prefix="chapters", form_kwargs=form_kwargs, **arguments)


def _render_paste_page(request: HttpRequest, form: PasteForm) -> HttpResponse:
    template_name = "console/from_description/paste.html"
    return render_page(request, template_name, title="Video from description", form=form)


def _render_review_page(
    request: HttpRequest,
    details: VideoDetailsForm,
    chapters: BaseFormSet[ChapterForm],
    region: Region,
) -> HttpResponse:
    return render_page(
        request,
        "console/from_description/review.html",
        title="Video from description",
        details=details,
        chapters=chapters,
        region=region,
        watch_url=build_watch_url(details["provider_video_id"].value()),
        attribution=ATTRIBUTION,
    )
