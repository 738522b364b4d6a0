from collections import Counter
from random import Random

import pytest

from seenthere.catalog.tests.factories import RegionFactory, VideoFactory
from seenthere.core.tests.pages import fetch_all_results
from seenthere.slot.services import spin_slot
from seenthere.slot.tests.factories import SlotResultFactory


def spin_repeatedly(user, spin_count):
    random = Random(7)
    return [spin_slot(user=user, random=random) for _ in range(spin_count)]


def test_regions_are_drawn_in_inverse_proportion_to_their_rank(user):
    for rank in (1, 2, 4):
        VideoFactory(region__popularity_rank=rank)

    counts = Counter(result.region.popularity_rank for result in spin_repeatedly(user, 350))

    assert counts == pytest.approx({1: 200, 2: 100, 4: 50}, abs=20)


def test_every_tickets_video_matches_its_three_reels(user):
    for region in RegionFactory.create_batch(2):
        VideoFactory(region=region, moods=["food", "city"], trip_length="day")
        VideoFactory(region=region, moods=["nature"], trip_length="n3_4")

    for result in spin_repeatedly(user, 50):
        assert result.video.region_id == result.region_id
        assert result.video.trip_length == result.trip_length
        assert result.mood in result.video.moods


def test_every_combination_with_a_video_can_be_drawn(user):
    region = VideoFactory(moods=["food", "city"], trip_length="day").region
    VideoFactory(region=region, moods=["nature"], trip_length="n3_4")

    combinations = {(result.mood, result.trip_length) for result in spin_repeatedly(user, 30)}

    assert combinations == {("food", "day"), ("city", "day"), ("nature", "n3_4")}


@pytest.mark.parametrize("flag", ["is_published", "is_available"])
def test_only_playable_videos_are_drawn(user, flag):
    playable = VideoFactory(region__popularity_rank=50)
    VideoFactory(region=playable.region, **{flag: False})
    VideoFactory(region__popularity_rank=1, **{flag: False})

    assert {result.video_id for result in spin_repeatedly(user, 20)} == {playable.pk}


def test_spinning_an_empty_catalog_is_refused(api_client):
    RegionFactory()

    response = api_client.post("/slot-results")

    assert (response.status_code, response.json()["code"]) == (422, "empty_catalog")


def test_new_ticket_heads_the_past_tickets(api_client, user):
    SlotResultFactory(user=user)

    ticket = api_client.post("/slot-results").json()

    assert fetch_all_results(api_client, "/slot-results")[0] == ticket


def test_other_users_tickets_are_not_listed(api_client):
    SlotResultFactory()

    assert fetch_all_results(api_client, "/slot-results") == []
