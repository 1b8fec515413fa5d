"""Each test fails with a deadlock or a constraint violation if the operation omits or reorders a lock."""

from functools import partial
from uuid import UUID

import pytest
from django.utils import timezone

from accounts.tests.factories import PASSWORD, UserFactory
from common.tests.concurrency import run_between_steps
from farms.memberships import remove_membership
from farms.models import MembershipStatus
from farms.tests.factories import FarmFactory, MembershipFactory
from sync.feed import lock_scopes, record_changes
from sync.tests.helpers import build_farm_record, push_delete, push_upsert
from weather.locks import lock_station
from weather.tests.factories import build_series, create_linked_station, store_series

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def users():
    """Two users in descending id order, which is the reverse of the lock order."""
    users = [UserFactory(id=UUID(int=2), email="a@example.com"), UserFactory(id=UUID(int=1))]
    for user in users:
        record_changes(user.id, "user", [user.id])
    return users


def invite_user(farm, user):
    return MembershipFactory(farm=farm, user=None, invite_email=user.email, status=MembershipStatus.PENDING)


def run_during_alert_update(users, operation):
    """Run `operation` while another farm's recomputation locks the scopes of `users` in id order."""
    lower_id, higher_id = sorted(user.id for user in users)
    return run_between_steps(partial(lock_scopes, [lower_id]), operation, partial(lock_scopes, [higher_id]))


def test_farm_with_invitees_is_renamed_during_an_alert_update(create_client, owner, farm, users):
    for user in users:
        invite_user(farm, user)
    rename_farm = partial(push_upsert, create_client(owner), "farm", build_farm_record(id=farm.id))

    assert run_during_alert_update(users, rename_farm)["status"] == 200


def test_farm_with_an_invitee_is_deleted_during_an_alert_update(create_client, owner, farm, users):
    MembershipFactory(farm=farm, user=users[0])
    invite_user(farm, users[1])
    delete_farm = partial(push_delete, create_client(owner), "farm", farm.id)

    assert run_during_alert_update(users, delete_farm)["status"] == 200


def test_account_with_two_farms_is_deleted_during_an_alert_update(create_client, users):
    owner = UserFactory()
    for farm_name, user in zip("AB", users, strict=True):
        MembershipFactory(farm=FarmFactory(owner=owner, name=farm_name), user=user)
    delete_account = partial(create_client(owner).delete, "/account", {"password": PASSWORD})

    assert run_during_alert_update(users, delete_account).status_code == 204


def test_farm_is_deleted_while_its_station_stores_a_reading(create_client, owner, unit):
    station, now = create_linked_station(unit), timezone.now()
    store_series(station, build_series(now, 1), now)

    result = run_between_steps(
        partial(lock_station, station.id),
        partial(push_delete, create_client(owner), "farm", unit.farm_id),
        partial(store_series, station, build_series(now, 2), now),
    )

    assert result["status"] == 200


def test_resending_an_invitation_during_its_removal_gives_404(create_client, owner, farm):
    membership = invite_user(farm, UserFactory())

    def remove_invitation():
        lock_scopes([farm.id])
        remove_membership(membership)

    resend_invitation = partial(create_client(owner).post, f"/memberships/{membership.id}/resend")

    assert run_between_steps(remove_invitation, resend_invitation, lambda: None).status_code == 404
