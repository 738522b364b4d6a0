import pytest
from django.contrib.admin.models import ADDITION, LogEntry
from django.contrib.auth.models import Group, Permission

from seenthere.accounts.models import User
from seenthere.bookmarks.tests.factories import VideoBookmarkFactory
from seenthere.catalog.models import PlaceSource
from seenthere.plans.models import IdempotencyKey, Plan
from seenthere.plans.tests.factories import MembershipFactory, PlanItemFactory
from seenthere.slot.tests.factories import SlotResultFactory


def count_references(user_id):
    """Return the number of rows that refer to the user, for every foreign key to `User`."""
    return {
        str(relation.field): relation.related_model._base_manager.filter(
            **{relation.field.name: user_id}
        ).count()
        for relation in User._meta.get_fields(include_hidden=True)
        if relation.one_to_many or relation.one_to_one
    }


@pytest.fixture
def shared_item(user):
    """Refer to `user` from every table, and return their item in another user's plan."""
    user.groups.add(Group.objects.create(name="Reviewers"))
    user.user_permissions.add(Permission.objects.first())
    LogEntry.objects.create(user=user, action_flag=ADDITION)
    IdempotencyKey.objects.create(user=user, key="write-1")
    VideoBookmarkFactory(user=user)
    SlotResultFactory(user=user)
    MembershipFactory(plan=PlanItemFactory(plan__owner=user).plan)
    return PlanItemFactory(
        plan=MembershipFactory(user=user).plan,
        added_by=user,
        place__source=PlaceSource.PIN,
        place__created_by=user,
    )


@pytest.mark.usefixtures("shared_item")
def test_deletion_clears_the_references_from_every_table(api_client, user):
    assert [field for field, count in count_references(user.id).items() if count == 0] == []

    api_client.delete("/me")

    assert set(count_references(user.id).values()) == {0}
    assert not User.objects.filter(id=user.id).exists()


def test_deletion_removes_only_the_owned_plans(api_client, shared_item):
    api_client.delete("/me")

    assert list(Plan.objects.all()) == [shared_item.plan]


def test_deletion_keeps_the_items_in_other_plans(api_client, shared_item):
    api_client.delete("/me")

    assert list(shared_item.plan.items.all()) == [shared_item]
