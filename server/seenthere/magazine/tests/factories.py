import factory
from factory.django import DjangoModelFactory

from seenthere.magazine.models import Article, ArticleCard, ArticleKind


class ArticleFactory(DjangoModelFactory):
    class Meta:
        model = Article

    title = factory.Sequence(lambda index: f"Article {index}")
    summary = "Where to go before the buses arrive."
    cover = "articles/cover.webp"
    body_markdown = "Take the **first** bus."
    is_published = True


class CardNewsFactory(ArticleFactory):
    kind = ArticleKind.CARD_NEWS
    body_markdown = ""


class ArticleCardFactory(DjangoModelFactory):
    class Meta:
        model = ArticleCard

    article = factory.SubFactory(CardNewsFactory)
    order = factory.Sequence(int)
    image = factory.Sequence(lambda index: f"cards/{index}.webp")
    alt_text = "A lighthouse at dusk"
