from seenthere.catalog.tests.factories import VideoFactory


def test_counts_and_links_to_what_needs_attention(editor_client):
    VideoFactory()
    removed = VideoFactory(is_available=False)

    attention = editor_client.get("/admin/").context["attention"]

    [(rule, count)] = [entry for entry in attention if entry[0].slug == "removed"]
    assert count == 1
    assert list(editor_client.get(rule.get_list_url()).context["cl"].result_list) == [removed]


def test_counts_the_playable_videos_of_each_mood(editor_client, jeju):
    VideoFactory.create_batch(2, region=jeju, moods=["food"])
    VideoFactory(region=jeju, moods=["food", "nature"])
    VideoFactory(region=jeju, moods=["city"], is_published=False)

    [coverage] = editor_client.get("/admin/").context["coverage"]

    assert [coverage.video_count_by_mood[mood] for mood in ("food", "nature", "city")] == [3, 1, 0]


def test_suggests_a_first_step_for_an_empty_catalog(editor_client):
    assert "Add the first region" in editor_client.get("/admin/").text
