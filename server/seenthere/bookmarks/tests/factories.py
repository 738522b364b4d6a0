import factory
from factory.django import DjangoModelFactory

from seenthere.accounts.tests.factories import UserFactory
from seenthere.bookmarks.models import Bookmark
from seenthere.catalog.tests.factories import VideoFactory
from seenthere.magazine.tests.factories import ArticleFactory


class VideoBookmarkFactory(DjangoModelFactory):
    class Meta:
        model = Bookmark

    user = factory.SubFactory(UserFactory)
    video = factory.SubFactory(VideoFactory)


class ArticleBookmarkFactory(DjangoModelFactory):
    class Meta:
        model = Bookmark

    user = factory.SubFactory(UserFactory)
    article = factory.SubFactory(ArticleFactory)
