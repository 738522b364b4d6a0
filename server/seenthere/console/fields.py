"""Form fields that several console pages share."""

from typing import Any

from django import forms
from django.core.files.uploadedfile import UploadedFile

from seenthere.catalog.models import Mood
from seenthere.catalog.timestamps import format_timestamp, parse_timestamp
from seenthere.catalog.youtube import parse_video_id

MAX_IMAGE_MEGABYTES = 5


class TimestampField(forms.Field):
    """Seconds, typed and shown as `3:15`."""

    def prepare_value(self, value: Any) -> Any:
        return format_timestamp(value) if isinstance(value, int) else value

    def to_python(self, value: Any) -> int | None:
        try:
            return parse_timestamp(value) if value else None
        except ValueError as error:
            raise forms.ValidationError(str(error)) from error


class MoodsField(forms.MultipleChoiceField):
    def __init__(self) -> None:
        super().__init__(
            choices=Mood.choices,
            widget=forms.CheckboxSelectMultiple({"class": "chips"}),
            error_messages={"required": "Choose at least one mood."},
        )


def validate_image_size(image: "UploadedFile[bytes]") -> None:
    """The app downloads an image as it was uploaded, often over mobile data."""
    if image.size and image.size > MAX_IMAGE_MEGABYTES * 1024 * 1024:
        raise forms.ValidationError(f"Choose an image of at most {MAX_IMAGE_MEGABYTES} MB.")


def clean_video_link(link: str) -> str:
    """Return the video id in `link`."""
    try:
        return parse_video_id(link)
    except ValueError as error:
        raise forms.ValidationError(str(error)) from error
