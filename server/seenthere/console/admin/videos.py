from typing import Any

from django import forms
from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from unfold.admin import TabularInline
from unfold.widgets import UnfoldAdminTextInputWidget

from seenthere.catalog.models import Mood, Video, VideoPlace
from seenthere.catalog.services import maintain_statistics
from seenthere.catalog.youtube import build_thumbnail_url
from seenthere.console.admin.base import (
    CatalogAdmin,
    DraftMixin,
    PrivateDeletionMixin,
    render_summary,
)
from seenthere.console.attention import AttentionFilter
from seenthere.console.fields import MoodsField, TimestampField, clean_video_link


class VideoForm(forms.ModelForm[Video]):
    provider_video_id = forms.CharField(
        label="YouTube link or id", widget=UnfoldAdminTextInputWidget
    )
    moods = MoodsField()

    def clean_provider_video_id(self) -> str:
        link: str = self.cleaned_data["provider_video_id"]
        return link if link == self.instance.provider_video_id else clean_video_link(link)


class TimelineRowForm(forms.ModelForm[VideoPlace]):
    start_sec = TimestampField(
        label="Time", widget=UnfoldAdminTextInputWidget({"placeholder": "3:15"})
    )


class TimelineInline(TabularInline):
    model = VideoPlace
    form = TimelineRowForm
    fields = ["start_sec", "place", "note"]
    autocomplete_fields = ["place"]
    extra = 0
    hide_title = True
    verbose_name = "timeline row"
    verbose_name_plural = "timeline"


class MoodFilter(admin.SimpleListFilter):
    title = "mood"
    parameter_name = "mood"

    def lookups(self, request: HttpRequest, model_admin: admin.ModelAdmin[Any]) -> list[Any]:
        return Mood.choices

    def queryset(self, request: HttpRequest, queryset: QuerySet[Video]) -> QuerySet[Video]:
        return queryset.filter(moods__contains=[self.value()]) if self.value() else queryset


@admin.register(Video)
class VideoAdmin(DraftMixin, PrivateDeletionMixin, CatalogAdmin):
    list_display = [
        "render_video",
        "render_status",
        "region",
        "trip_length",
        "place_count",
        "popularity",
    ]
    list_filter = [AttentionFilter, "is_published", "trip_length", MoodFilter, "region"]
    search_fields = ["title", "creator_name", "=provider_video_id"]
    search_help_text = "Title, creator or YouTube id"
    ordering = ["-published_at"]

    form = VideoForm
    inlines = [TimelineInline]
    change_form_outer_before_template = "console/previews/video.html"
    fieldsets = [
        (None, {"fields": ["provider_video_id", "title", "creator_name", "is_published"]}),
        ("Search", {"fields": ["region", "trip_length", "moods", "popularity"]}),
        ("YouTube", {"fields": ["thumbnail_url", "thumbnail", "published_at", "is_available"]}),
    ]

    @admin.display(description="Video", ordering="title")
    def render_video(self, video: Video) -> str:
        return render_summary(video.title, video.creator_name, image_url=video.get_thumbnail_url())

    def save_model(self, request: HttpRequest, obj: Any, form: Any, change: Any) -> None:
        if not obj.get_thumbnail_url():
            obj.thumbnail_url = build_thumbnail_url(obj.provider_video_id)
        super().save_model(request, obj, form, change)

    def set_published(
        self, request: HttpRequest, queryset: QuerySet[Video], *, is_published: bool
    ) -> None:
        with maintain_statistics(Video, list(queryset.values_list("pk", flat=True))):
            super().set_published(request, queryset, is_published=is_published)
