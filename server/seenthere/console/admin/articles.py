from typing import Any
from uuid import UUID

from django import forms
from django.contrib import admin, messages
from django.core.exceptions import PermissionDenied
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404
from django.urls import URLPattern, path
from django.views.decorators.clickjacking import xframe_options_sameorigin
from unfold.admin import StackedInline
from unfold.forms import PaginationInlineFormSet

from seenthere.console.admin.base import (
    ConsoleAdmin,
    DraftMixin,
    PrivateDeletionMixin,
    render_summary,
)
from seenthere.console.attention import AttentionFilter
from seenthere.magazine.models import Article, ArticleCard, ArticleKind
from seenthere.magazine.views import render_article_page

NO_CARDS_MESSAGE = "Card news needs at least one card before it is published."


class CardFormSet(PaginationInlineFormSet):
    def clean(self) -> None:
        super().clean()
        has_cards = any(form.cleaned_data and form not in self.deleted_forms for form in self.forms)
        if self.instance.kind == ArticleKind.ARTICLE and has_cards:
            raise forms.ValidationError(
                "Only card news has cards. Change the kind, or remove them."
            )
        if (
            self.instance.kind == ArticleKind.CARD_NEWS
            and self.instance.is_published
            and not has_cards
        ):
            raise forms.ValidationError(NO_CARDS_MESSAGE)

    def save_new(self, form: forms.ModelForm[ArticleCard], commit: bool = True) -> Any:
        """Append the card. Unfold sets `order` only when a saved card is dragged."""
        last_card = self.instance.cards.last()
        form.instance.order = last_card.order + 1 if last_card else 0
        return super().save_new(form, commit)


class CardInline(StackedInline):
    model = ArticleCard
    formset = CardFormSet
    formfield_overrides = ConsoleAdmin.formfield_overrides
    fields = ["image", "alt_text", "overline", "caption", "order"]
    ordering_field = "order"
    hide_ordering_field = True
    extra = 0
    verbose_name = "card"


@admin.register(Article)
class ArticleAdmin(DraftMixin, PrivateDeletionMixin):
    list_display = ["render_article", "render_status", "kind", "region", "published_at"]
    list_filter = [AttentionFilter, "is_published", "kind", "region"]
    list_select_related = ["region"]
    search_fields = ["title", "summary", "body_markdown"]
    search_help_text = "Title or text"
    ordering = ["-published_at"]

    inlines = [CardInline]
    change_form_outer_before_template = "console/previews/article.html"
    fieldsets = [
        (
            None,
            {
                "fields": [
                    "kind",
                    "title",
                    "summary",
                    "cover",
                    "region",
                    "published_at",
                    "is_published",
                ]
            },
        ),
        ("Article text", {"fields": ["body_markdown", "body_url"]}),
    ]

    def get_urls(self) -> list[URLPattern]:
        view = xframe_options_sameorigin(self.admin_site.admin_view(self.show_preview))
        return [path("<uuid:pk>/preview/", view, name="article-preview"), *super().get_urls()]

    def show_preview(self, request: HttpRequest, pk: UUID) -> HttpResponse:
        """Render the page that the app's reader shows, for a draft too."""
        if not self.has_view_permission(request):
            raise PermissionDenied
        return render_article_page(request, get_object_or_404(Article, pk=pk))

    @admin.display(description="Item", ordering="title")
    def render_article(self, article: Article) -> str:
        return render_summary(article.title, article.summary, image_url=article.cover.url)

    def set_published(
        self, request: HttpRequest, queryset: QuerySet[Any], *, is_published: bool
    ) -> None:
        empty_card_news = queryset.filter(kind=ArticleKind.CARD_NEWS, cards=None)
        if is_published and empty_card_news.exists():
            self.message_user(request, NO_CARDS_MESSAGE, messages.WARNING)
            queryset = queryset.exclude(pk__in=empty_card_news)
        super().set_published(request, queryset, is_published=is_published)
