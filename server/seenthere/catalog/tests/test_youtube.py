import pytest

from seenthere.catalog.youtube import parse_video_id


@pytest.mark.parametrize(
    "link",
    [
        "aB-3_def456",
        "https://www.youtube.com/watch?v=aB-3_def456",
        "http://m.youtube.com/watch?app=desktop&v=aB-3_def456&t=195s",
        "https://music.youtube.com/watch?v=aB-3_def456&list=PL1",
        " youtu.be/aB-3_def456?si=share ",
        "YouTube.com/shorts/aB-3_def456/",
        "https://www.youtube.com/live/aB-3_def456#t=1h3m15s",
        "//www.youtube-nocookie.com/embed/aB-3_def456?start=195",
    ],
)
def test_reads_the_id_from_each_form_of_link(link):
    assert parse_video_id(link) == "aB-3_def456"


@pytest.mark.parametrize(
    "link",
    [
        "",
        "https://youtu.be/tooShort",
        "https://youtu.be/aB-3_def456789",
        "https://www.youtube.com/@windowseat",
        "https://www.youtube.com/embed/videoseries?list=PL1",
        "https://youtube.com.example.com/watch?v=aB-3_def456",
    ],
)
def test_refuses_other_links(link):
    with pytest.raises(ValueError, match="not a link to a YouTube video"):
        parse_video_id(link)
