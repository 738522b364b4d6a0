import pytest

from seenthere.accounts.tests.clients import create_client
from seenthere.accounts.tests.factories import UserFactory
from seenthere.catalog.tests.factories import VideoFactory
from seenthere.core.tests.responses import get_error
from seenthere.plans.tests.factories import MembershipFactory, PlanFactory, PlanItemFactory


@pytest.fixture
def outsider_client(db):
    return create_client(UserFactory(display_name="Sora"))


@pytest.fixture
def invite_url(plan):
    return f"/invites/{plan.invite_id}"


def test_invite_previews_the_plan(outsider_client, plan, invite_url):
    PlanItemFactory(plan=plan)
    video = PlanItemFactory(plan=plan, source_video=VideoFactory()).source_video

    assert outsider_client.get(invite_url).json() == {
        "planId": str(plan.id),
        "title": plan.title,
        "ownerName": plan.owner.display_name,
        "startDate": None,
        "endDate": None,
        "itemCount": 2,
        "memberCount": 1,
        "coverUrl": video.thumbnail_url,
        "isMember": False,
        "isFull": False,
    }


def test_invite_recognises_a_member(member_client, invite_url):
    assert member_client.get(invite_url).json()["isMember"] is True


def test_invite_lookup_ignores_case(outsider_client, invite_url):
    assert outsider_client.get(invite_url.lower()).status_code == 200


@pytest.mark.parametrize("code", ["ABCDEFGH23", "short", "ABCDEFGH2%00"])
def test_unknown_code_is_expired(outsider_client, code):
    assert get_error(outsider_client.get(f"/invites/{code}")) == (410, "invite_expired")


def test_failed_joins_count_towards_the_lookup_limit(outsider_client, invite_url, settings):
    settings.RATE_LIMITS = {"invite_lookup": "1/hour"}
    outsider_client.post("/invites/ABCDEFGH23/join")

    assert get_error(outsider_client.get(invite_url)) == (429, "throttled")


def test_joining_adds_the_user_after_the_existing_members(outsider_client, user, invite_url):
    members = outsider_client.post(f"{invite_url}/join").json()["members"]

    assert [member["displayName"] for member in members] == [user.display_name, "Sora"]


def test_full_plan_refuses_a_new_member(outsider_client, plan, invite_url):
    MembershipFactory.create_batch(19, plan=plan)

    assert get_error(outsider_client.post(f"{invite_url}/join")) == (422, "member_limit")


def test_member_of_a_full_plan_joins_again_without_a_change(member_client, plan, invite_url):
    MembershipFactory.create_batch(18, plan=plan)

    assert member_client.post(f"{invite_url}/join").json()["revision"] == plan.revision


def test_reset_expires_the_old_code(api_client, outsider_client, plan_url, invite_url):
    api_client.post(f"{plan_url}/invite/reset")

    assert get_error(outsider_client.post(f"{invite_url}/join")) == (410, "invite_expired")


def test_reset_issues_a_working_code(api_client, outsider_client, plan_url):
    code = api_client.post(f"{plan_url}/invite/reset").json()["inviteCode"]

    assert outsider_client.post(f"/invites/{code}/join").status_code == 200


def test_deleting_the_plan_expires_its_code(api_client, outsider_client, plan_url, invite_url):
    api_client.delete(plan_url)

    assert get_error(outsider_client.get(invite_url)) == (410, "invite_expired")


def test_member_who_leaves_loses_access(member_client, member, plan_url):
    assert member_client.delete(f"{plan_url}/members/{member.id}").status_code == 204
    assert member_client.get(plan_url).status_code == 404


def test_owner_cannot_leave(api_client, user, plan_url):
    response = api_client.delete(f"{plan_url}/members/{user.id}")

    assert get_error(response) == (409, "owner_cannot_leave")


def test_removed_member_cannot_read_the_cached_plan(api_client, member_client, member, plan_url):
    api_client.delete(f"{plan_url}/members/{member.id}")

    assert member_client.get(plan_url).status_code == 404


def test_removed_member_cannot_rejoin_with_the_old_code(
    api_client, member_client, member, plan_url, invite_url
):
    api_client.delete(f"{plan_url}/members/{member.id}")

    assert get_error(member_client.post(f"{invite_url}/join")) == (410, "invite_expired")


def test_transfer_keeps_the_previous_owner_as_a_member(api_client, user, member, plan_url):
    plan = api_client.put(f"{plan_url}/owner", {"userId": member.id}).json()

    assert plan["ownerId"] == str(member.id)
    assert plan["memberIds"] == [str(user.id), str(member.id)]


def test_transfer_to_an_outsider_is_refused(api_client, plan_url):
    response = api_client.put(f"{plan_url}/owner", {"userId": UserFactory().id})

    assert get_error(response) == (404, "not_found")


def test_transfer_to_a_member_at_the_plan_limit_is_refused(api_client, member, plan_url):
    PlanFactory.create_batch(50, owner=member)

    response = api_client.put(f"{plan_url}/owner", {"userId": member.id})

    assert get_error(response) == (422, "plan_limit")
