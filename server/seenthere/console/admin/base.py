from collections.abc import Mapping, Sequence
from typing import Any, ClassVar

from django.contrib import admin, messages
from django.db import transaction
from django.db.models import Field, ImageField, Model, QuerySet, URLField
from django.http import HttpRequest
from django.template.loader import render_to_string
from unfold.admin import ModelAdmin

from seenthere.catalog.search import build_name_filter
from seenthere.catalog.services import maintain_statistics
from seenthere.console.fields import validate_image_size


def render_summary(title: str, subtitle: str, **context: Any) -> str:
    """Render a list's first cell. `context` has either `image_url` or `category`."""
    context |= {"title": title, "subtitle": subtitle}
    return render_to_string("console/summary.html", context)


class ConsoleAdmin(ModelAdmin):
    formfield_overrides: ClassVar[Mapping[type[Field[Any, Any]], Mapping[str, Any]]] = {
        ImageField: {"validators": [validate_image_size]},
        URLField: {"assume_scheme": "https"},
    }
    list_per_page = 50
    warn_unsaved_form = True


class CatalogAdmin(ConsoleAdmin):
    """Keeps the catalog's stored statistics in step with each edit."""

    def save_model(self, request: HttpRequest, obj: Any, form: Any, change: Any) -> None:
        with maintain_statistics(self.model, [obj.pk]):
            super().save_model(request, obj, form, change)

    def save_related(self, request: HttpRequest, form: Any, formsets: Any, change: bool) -> None:
        with maintain_statistics(self.model, [form.instance.pk]):
            super().save_related(request, form, formsets, change)

    def delete_model(self, request: HttpRequest, obj: Model) -> None:
        self.delete_queryset(request, self.get_queryset(request).filter(pk=obj.pk))

    def delete_queryset(self, request: HttpRequest, queryset: QuerySet[Any]) -> None:
        with maintain_statistics(self.model, list(queryset.values_list("pk", flat=True))):
            super().delete_queryset(request, queryset)


class NameSearchMixin(ConsoleAdmin):
    """Also matches names as the app does, ignoring spacing, accents and Unicode form."""

    def get_search_results(
        self, request: HttpRequest, queryset: QuerySet[Any], search_term: str
    ) -> tuple[QuerySet[Any], bool]:
        results, may_have_duplicates = super().get_search_results(request, queryset, search_term)
        return results | queryset.filter(build_name_filter(search_term)), may_have_duplicates


class PrivateDeletionMixin(ConsoleAdmin):
    """Confirms a deletion without listing the plans and bookmarks that refer to the object."""

    delete_confirmation_template = "console/delete.html"
    delete_selected_confirmation_template = "console/delete.html"

    def get_deleted_objects(
        self, objs: Sequence[Any] | QuerySet[Any], request: HttpRequest
    ) -> tuple[list[Any], dict[str, int], set[str], list[str]]:
        return list(objs), {}, set(), []


class DraftMixin(ConsoleAdmin):
    """Adds the status column and the list actions of a model that has `is_published`."""

    actions = ["publish_selected", "unpublish_selected"]

    @admin.display(description="Status", ordering="is_published")
    def render_status(self, item: Model) -> str:
        return render_to_string("console/status.html", {"item": item})

    @admin.action(description="Publish", permissions=["change"])
    def publish_selected(self, request: HttpRequest, queryset: QuerySet[Any]) -> None:
        self.set_published(request, queryset, is_published=True)

    @admin.action(description="Turn into drafts", permissions=["change"])
    def unpublish_selected(self, request: HttpRequest, queryset: QuerySet[Any]) -> None:
        self.set_published(request, queryset, is_published=False)

    def set_published(
        self, request: HttpRequest, queryset: QuerySet[Any], *, is_published: bool
    ) -> None:
        outcome = "Published" if is_published else "Turned into a draft"
        items = list(queryset.exclude(is_published=is_published))
        with transaction.atomic():
            # `update()` would skip the signal that gives the affected plans a new revision.
            for item in items:
                item.is_published = is_published
                item.save(update_fields=["is_published"])
                self.log_change(request, item, f"{outcome}.")
        self.message_user(request, f"{outcome}: {len(items)}.", messages.SUCCESS)
