import factory
from factory.django import DjangoModelFactory, Password

from accounts.models import Session, User

PASSWORD = "torque wrench 42"


class UserFactory(DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"owner{index}@example.com")
    password = Password(None)


class SessionFactory(DjangoModelFactory):
    class Meta:
        model = Session

    user = factory.SubFactory(UserFactory)
