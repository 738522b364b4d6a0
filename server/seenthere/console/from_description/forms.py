import re
from typing import Any

from django import forms
from django.urls import reverse
from django.utils.html import format_html

from seenthere.catalog.importing.coordinates import describe_coordinate_error, parse_degrees
from seenthere.catalog.models import Category, Place, Region, TripLength, Video
from seenthere.catalog.models.place import MAX_ADDRESS_LENGTH, MAX_NAME_LENGTH
from seenthere.console.fields import MoodsField, TimestampField, clean_video_link
from seenthere.console.from_description.candidates import (
    MANUAL_CHOICE,
    CandidateList,
    list_catalog_candidates,
    parse_choice,
)
from seenthere.console.from_description.matching import PlaceMatcher

# YouTube allows 5,000 characters; the rest leaves room for a pinned comment.
MAX_DESCRIPTION_LENGTH = 10_000
# Keeps the review form under Django's limit of 1,000 fields in a request.
MAX_CHAPTER_COUNT = 100


class PasteForm(forms.Form):
    link = forms.CharField(
        label="YouTube link",
        widget=forms.TextInput({"placeholder": "https://youtu.be/…", "autofocus": True}),
    )
    description = forms.CharField(
        required=False,
        max_length=MAX_DESCRIPTION_LENGTH,
        widget=forms.Textarea({"placeholder": "0:42 Dongmun Market\n3:15 Hamdeok Beach"}),
        help_text="Paste all of it. Opening hours, links and hashtags are ignored.",
    )
    region = forms.ModelChoiceField(
        Region.objects.order_by("name"), required=False, empty_label="Detect from the text"
    )

    def clean_link(self) -> str:
        video_id = clean_video_link(self.cleaned_data["link"])
        if video := Video.objects.filter(provider_video_id=video_id).first():
            url = reverse("admin:catalog_video_change", args=[video.pk])
            message = format_html('Already in the catalog: <a href="{}">{}</a>', url, video)
            raise forms.ValidationError(message)
        return video_id


class VideoDetailsForm(forms.ModelForm[Video]):
    trip_length = forms.ChoiceField(
        choices=TripLength.choices,
        widget=forms.RadioSelect({"class": "chips"}),
        error_messages={"required": "Choose the trip length."},
    )
    moods = MoodsField()
    thumbnail_url = forms.URLField(label="Thumbnail URL", required=False, assume_scheme="https")

    class Meta:
        model = Video
        fields = [
            "provider_video_id",
            "region",
            "title",
            "creator_name",
            "trip_length",
            "moods",
            "popularity",
            "thumbnail_url",
        ]
        labels = {"creator_name": "Creator"}
        widgets = {"provider_video_id": forms.HiddenInput, "region": forms.HiddenInput}
        error_messages = {"provider_video_id": {"unique": "This video is already in the catalog."}}


class CandidateSearchForm(forms.Form):
    region = forms.ModelChoiceField(Region.objects.all())
    name = forms.CharField(max_length=MAX_NAME_LENGTH)
    address = forms.CharField(max_length=MAX_ADDRESS_LENGTH, required=False)
    field = forms.RegexField(r"^chapters-\d+-choice$")


class ChapterForm(forms.Form):
    """One row of the review page. When it is ticked and valid, `cleaned_data` has a `place`."""

    is_included = forms.BooleanField(
        required=False, widget=forms.CheckboxInput({"aria-label": "Include"})
    )
    start_sec = TimestampField(label="Time", widget=forms.TextInput({"placeholder": "3:15"}))
    name = forms.CharField(max_length=MAX_NAME_LENGTH, required=False)
    address = forms.CharField(max_length=MAX_ADDRESS_LENGTH, required=False)
    choice = forms.CharField(required=False)
    coordinates = forms.CharField(
        required=False, widget=forms.TextInput({"placeholder": "33.5432, 126.6699"})
    )
    category = forms.ChoiceField(choices=[("", "Automatic"), *Category.choices], required=False)

    def __init__(self, *args: Any, region: Region, matcher: PlaceMatcher, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.region = region
        self.matcher = matcher

    def clean(self) -> None:
        if not self.cleaned_data["is_included"]:
            self.errors.clear()
        elif self.errors:
            return
        elif self.cleaned_data["choice"] == MANUAL_CHOICE:
            self._clean_manual_place()
        elif candidate := parse_choice(self.cleaned_data["choice"]):
            if self.cleaned_data["category"] and not candidate.is_in_catalog:
                candidate.place.category = self.cleaned_data["category"]
            self.cleaned_data["place"] = candidate.place
        else:
            self.add_error("choice", "Choose a place, or untick this chapter.")

    def list_candidates(self) -> CandidateList:
        """List the catalog matches. After a submit, the editor's own choice stays selected."""
        name, address = self["name"].value() or "", self["address"].value() or ""
        result = list_catalog_candidates(self.matcher, name, address)
        if self.is_bound:
            result.selected_choice = self["choice"].value() or ""
            is_listed = any(item.choice == result.selected_choice for item in result.candidates)
            if not is_listed and (selected := parse_choice(result.selected_choice)):
                result.candidates.append(selected)
        return result

    def _clean_manual_place(self) -> None:
        values = self.cleaned_data
        try:
            lat, lng = _parse_coordinates(values["coordinates"], self.region)
        except ValueError as error:
            self.add_error("coordinates", str(error))
            return
        if not values["name"]:
            self.add_error("name", "Enter the name of the new place.")
            return
        category = values["category"] or Category.OTHER
        values["place"] = Place(
            name=values["name"], address=values["address"], lat=lat, lng=lng, category=category
        )


ChapterFormSet = forms.formset_factory(
    ChapterForm, extra=0, max_num=MAX_CHAPTER_COUNT, validate_max=True
)


def _parse_coordinates(text: str, region: Region) -> tuple[float, float]:
    parts = re.findall(r"[^,\s()]+", text)
    if len(parts) != 2:
        raise ValueError("Enter a latitude and a longitude, such as 33.5432, 126.6699.")
    lat, lng = map(parse_degrees, parts)
    if message := describe_coordinate_error(lat, lng, [region]):
        raise ValueError(message)
    return lat, lng
