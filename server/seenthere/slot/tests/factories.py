import factory
from factory.django import DjangoModelFactory

from seenthere.accounts.tests.factories import UserFactory
from seenthere.catalog.tests.factories import VideoFactory
from seenthere.slot.models import SlotResult


class SlotResultFactory(DjangoModelFactory):
    class Meta:
        model = SlotResult

    user = factory.SubFactory(UserFactory)
    video = factory.SubFactory(VideoFactory)
    region = factory.SelfAttribute("video.region")
    mood = factory.LazyAttribute(lambda result: result.video.moods[0])
    trip_length = factory.SelfAttribute("video.trip_length")
