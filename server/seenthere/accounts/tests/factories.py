import factory

from seenthere.accounts.models import User


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"traveller{index}@example.com")
    display_name = factory.Sequence(lambda index: f"Traveller {index}")
