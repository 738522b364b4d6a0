from rest_framework import serializers

from seenthere.catalog.serializers import AbsoluteURLField
from seenthere.magazine.models import Article, ArticleCard


class ArticleCardSerializer(serializers.ModelSerializer[ArticleCard]):
    image_url = AbsoluteURLField(source="image.url")

    class Meta:
        model = ArticleCard
        fields = ["image_url", "alt_text", "overline", "caption"]


class ArticleSerializer(serializers.ModelSerializer[Article]):
    cover_url = AbsoluteURLField(source="cover.url")
    body_url = AbsoluteURLField(
        source="get_body_url",
        allow_null=True,
        help_text="A page that needs no token. Null for card news.",
    )
    card_image_urls = serializers.SerializerMethodField()
    cards = ArticleCardSerializer(many=True)
    region_id = serializers.UUIDField(allow_null=True)
    region_name = serializers.CharField(source="region.name", allow_null=True)

    class Meta:
        model = Article
        fields = [
            "id",
            "kind",
            "title",
            "summary",
            "cover_url",
            "body_url",
            "card_image_urls",
            "cards",
            "region_id",
            "region_name",
            "published_at",
        ]

    def get_card_image_urls(self, article: Article) -> list[str]:
        request = self.context["request"]
        return [request.build_absolute_uri(card.image.url) for card in article.cards.all()]
