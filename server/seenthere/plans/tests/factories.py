import factory
from factory.django import DjangoModelFactory

from seenthere.accounts.tests.factories import UserFactory
from seenthere.catalog.models import Place
from seenthere.catalog.tests.factories import PlaceFactory
from seenthere.plans.models import Invite, Membership, Plan, PlanItem, generate_invite_code


class InviteFactory(DjangoModelFactory):
    class Meta:
        model = Invite

    code = factory.LazyFunction(generate_invite_code)


class MembershipFactory(DjangoModelFactory):
    class Meta:
        model = Membership

    plan = factory.SubFactory("seenthere.plans.tests.factories.PlanFactory")
    user = factory.SubFactory(UserFactory)


class PlanFactory(DjangoModelFactory):
    class Meta:
        model = Plan
        skip_postgeneration_save = True

    title = factory.Sequence(lambda index: f"Plan {index}")
    owner = factory.SubFactory(UserFactory)
    invite = factory.SubFactory(InviteFactory)
    owner_membership = factory.RelatedFactory(
        MembershipFactory, "plan", user=factory.SelfAttribute("plan.owner")
    )


class PlanItemFactory(DjangoModelFactory):
    class Meta:
        model = PlanItem

    plan = factory.SubFactory(PlanFactory)
    place = factory.SubFactory(PlaceFactory)
    added_by = factory.SelfAttribute("plan.owner")
    order = factory.LazyAttribute(lambda item: item.plan.items.count() + 1)


def fill_plan(plan, *, item_count):
    """Add `item_count` items to the empty `plan` with two inserts."""
    places = Place.objects.bulk_create(PlaceFactory.build_batch(item_count))
    PlanItem.objects.bulk_create(
        PlanItem(plan=plan, place=place, order=order) for order, place in enumerate(places, start=1)
    )
