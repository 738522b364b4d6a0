import pytest

from seenthere.catalog.tests.factories import VideoFactory
from seenthere.plans.tests.factories import MembershipFactory, PlanFactory, PlanItemFactory

pytestmark = pytest.mark.django_db


def get_page(client, plan, **options):
    return client.get(f"/join/{plan.invite_id}", **options).text


def test_link_preview_names_the_owner_and_the_plan(client):
    page = get_page(client, PlanFactory(title="Jeju", owner__display_name="Mina"))

    assert '<meta property="og:title" content="Mina invited you to Jeju">' in page


def test_link_preview_image_is_the_first_source_video(client, plan):
    video = PlanItemFactory(plan=plan, source_video=VideoFactory()).source_video
    PlanItemFactory(plan=plan, source_video=VideoFactory())

    assert f'<meta property="og:image" content="{video.thumbnail_url}">' in get_page(client, plan)


def test_page_shows_the_code_in_upper_case(client, plan):
    assert f">{plan.invite_id}</code>" in client.get(f"/join/{plan.invite_id.lower()}").text


@pytest.mark.parametrize(
    ("user_agent", "expected"),
    [
        ("iPhone", "seenthere://join/ABCDEFGH23"),
        (
            "Android",
            "intent://join/ABCDEFGH23#Intent;scheme=seenthere;package=app.seenthere.mobile;end",
        ),
    ],
)
def test_open_app_link_suits_the_platform(client, user_agent, expected):
    plan = PlanFactory(invite__code="ABCDEFGH23")

    assert f'href="{expected}"' in get_page(client, plan, headers={"User-Agent": user_agent})


@pytest.mark.parametrize(
    ("start_date", "end_date", "expected"),
    [
        (None, None, ""),
        ("2027-04-09", None, "From Apr 9 · "),
        (None, "2027-04-12", "Until Apr 12 · "),
        ("2027-04-09", "2027-04-09", "Apr 9 · "),
        ("2027-04-09", "2027-04-12", "Apr 9 – 12 · "),
        ("2027-04-30", "2027-05-02", "Apr 30 – May 2 · "),
    ],
)
def test_summary_formats_the_dates(client, start_date, end_date, expected):
    plan = PlanFactory(start_date=start_date, end_date=end_date)

    assert f"<p>{expected}0 places · 1 member</p>" in get_page(client, plan)


def test_markup_in_the_title_and_name_stays_text(client):
    page = get_page(client, PlanFactory(title='"><marquee>', owner__display_name='"><marquee>'))

    assert "<marquee>" not in page
    assert "&quot;&gt;&lt;marquee&gt;" in page


def test_full_plan_says_so(client, plan):
    MembershipFactory.create_batch(19, plan=plan)

    assert "This plan is full." in get_page(client, plan)


def test_unknown_code_shows_the_expired_page(client):
    response = client.get("/join/ABCDEFGH23")

    assert response.status_code == 410
    assert "<h1>Invite expired</h1>" in response.text


def test_page_is_rate_limited(client, plan, settings):
    settings.RATE_LIMITS = {"invite_page": "1/hour"}
    client.get("/join/ABCDEFGH23")

    assert "<h1>Too many tries</h1>" in get_page(client, plan)


def test_apple_association_covers_invite_links(client, settings):
    settings.APPLE_TEAM_ID = "TEAM123456"

    association = client.get("/.well-known/apple-app-site-association").json()

    assert association["applinks"]["details"] == [
        {"appIDs": ["TEAM123456.app.seenthere.mobile"], "components": [{"/": "/join/*"}]}
    ]


def test_android_association_lists_the_signing_certificates(client, settings):
    settings.ANDROID_CERT_FINGERPRINTS = ["AA:BB"]

    [statement] = client.get("/.well-known/assetlinks.json").json()

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "app.seenthere.mobile",
        "sha256_cert_fingerprints": ["AA:BB"],
    }
