import pytest

from seenthere.accounts.tests.clients import create_client
from seenthere.plans.tests.factories import MembershipFactory, PlanFactory, PlanItemFactory


@pytest.fixture
def plan(user):
    """A plan owned by `user`, so `api_client` acts as its owner."""
    return PlanFactory(owner=user)


@pytest.fixture
def plan_url(plan):
    return f"/plans/{plan.id}"


@pytest.fixture
def place_ids(plan):
    """The place ids of three items added to `plan`, in order."""
    return [str(item.place_id) for item in PlanItemFactory.create_batch(3, plan=plan)]


@pytest.fixture
def member(plan):
    return MembershipFactory(plan=plan).user


@pytest.fixture
def member_client(member):
    return create_client(member)
