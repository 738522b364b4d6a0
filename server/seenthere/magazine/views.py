from math import ceil
from uuid import UUID

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.http import require_safe
from rest_framework import generics

from seenthere.core.pagination import CursorPagination
from seenthere.magazine.markdown import render_markdown
from seenthere.magazine.models import Article
from seenthere.magazine.serializers import ArticleSerializer

ARTICLES = Article.objects.published().select_related("region").prefetch_related("cards")
CONTENT_SECURITY_POLICY = (
    "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self' https:"
)
WORDS_PER_MINUTE = 220


class ArticlePagination(CursorPagination):
    ordering = "-published_at"


class ArticleListView(generics.ListAPIView[Article]):
    """List the magazine's articles and card news, newest first."""

    queryset = ARTICLES
    serializer_class = ArticleSerializer
    filterset_fields = ["kind"]
    pagination_class = ArticlePagination


class ArticleDetailView(generics.RetrieveAPIView[Article]):
    """Get an article or a card news item."""

    queryset = ARTICLES
    serializer_class = ArticleSerializer


@require_safe
def show_article_page(request: HttpRequest, pk: UUID) -> HttpResponse:
    """Serve a Markdown article without authentication, so that no token enters the web view."""
    article = Article.objects.published().exclude(body_markdown="").filter(pk=pk).first()
    if article is None:
        return render(request, "magazine/article_not_found.html", status=404)
    return render_article_page(request, article)


def render_article_page(request: HttpRequest, article: Article) -> HttpResponse:
    context = {
        "article": article,
        "body": render_markdown(article.body_markdown),
        "reading_minutes": ceil(len(article.body_markdown.split()) / WORDS_PER_MINUTE),
    }
    response = render(request, "magazine/article.html", context)
    response["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
    return response
