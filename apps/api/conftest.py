import pytest
from django.core.cache import cache
from hypothesis import settings as hypothesis_settings
from rest_framework.test import APIClient

from accounts.authentication import create_session_token
from accounts.tests.factories import UserFactory
from farms.models import MembershipStatus, Role
from farms.tests.factories import FarmFactory, MembershipFactory, VineyardUnitFactory

# The fault tests take minutes; `npm run test:faults` names their directory.
collect_ignore = ["dev/stack"]

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, max_examples=50)
hypothesis_settings.register_profile("long", deadline=None, max_examples=2500)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def isolate_storage(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    cache.clear()


@pytest.fixture
def farm(db):
    return FarmFactory()


@pytest.fixture
def unit(farm):
    return VineyardUnitFactory(farm=farm)


@pytest.fixture
def owner(farm):
    return farm.owner


@pytest.fixture
def agronomist(farm):
    return MembershipFactory(farm=farm, role=Role.AGRONOMIST).user


@pytest.fixture
def technician(farm):
    return MembershipFactory(farm=farm, role=Role.TECHNICIAN).user


@pytest.fixture
def pending_invitee(farm):
    user = UserFactory()
    MembershipFactory(
        farm=farm, user=None, invite_email=user.email, role=Role.OWNER, status=MembershipStatus.PENDING
    )
    return user


@pytest.fixture
def removed_member(farm):
    membership = MembershipFactory(farm=farm, role=Role.OWNER)
    membership.delete()
    return membership.user


@pytest.fixture
def outsider(db):
    """The owner of another farm."""
    return FarmFactory().owner


@pytest.fixture
def actor(request):
    """The user fixture that an indirect parameter names, such as "technician"."""
    return request.getfixturevalue(request.param)


@pytest.fixture
def create_client(db):
    """Returns a function that signs a user in on a new device."""

    def create_signed_in_client(user):
        client = APIClient()
        client.credentials(HTTP_AUTHORIZATION=f"Bearer {create_session_token(user)}")
        return client

    return create_signed_in_client


@pytest.fixture
def owner_client(create_client, owner):
    return create_client(owner)
