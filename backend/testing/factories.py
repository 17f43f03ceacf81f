import factory

from accounts.models import User
from farms.models import Farm

PASSWORD = "furrow-gate-71"
NEW_PASSWORD = "siphon-check-42"


class FarmFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Farm


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User
        skip_postgeneration_save = True

    email = factory.Sequence(lambda number: f"operator{number}@example.com")
    password = factory.django.Password(PASSWORD)
    farm = factory.RelatedFactory(FarmFactory, factory_related_name="owner")
