from accounts.models import User
from accounts.tests.factories import PASSWORD
from farms.models import Farm, Membership, Role
from farms.tests.factories import FarmFactory, MembershipFactory
from field_logs.tests.factories import TreatmentFactory
from sync.tests.helpers import pull_deleted_ids, pull_page, pull_records


def delete_account(client, password=PASSWORD):
    return client.delete("/account", {"password": password})


def test_wrong_password_deletes_nothing(create_client, owner):
    assert delete_account(create_client(owner), "wrong-password").status_code == 400
    assert User.objects.filter(id=owner.id).exists()


def test_solely_owned_farm_is_deleted_from_members_devices(create_client, farm, owner, agronomist):
    delete_account(create_client(owner))

    assert not Farm.objects.exists()
    assert pull_deleted_ids(create_client(agronomist), "farm") == [str(farm.id)]


def test_pending_owner_does_not_keep_the_farm(create_client, owner, pending_invitee):
    delete_account(create_client(owner))

    assert not Farm.objects.exists()


def test_jointly_owned_farm_passes_to_the_other_owner(create_client, farm, owner):
    other_owner = MembershipFactory(farm=farm, role=Role.OWNER).user

    delete_account(create_client(owner))

    assert Farm.objects.get().owner == other_owner


def test_entries_in_another_farm_stay_without_an_author(create_client, owner, technician, unit):
    TreatmentFactory(unit=unit, author=technician)
    owner_client = create_client(owner)
    cursor = pull_page(owner_client)["cursor"]

    delete_account(create_client(technician))

    assert [record["authorId"] for record in pull_records(owner_client, "treatment", cursor)] == [None]


def test_pending_invitations_are_deleted(create_client, pending_invitee):
    delete_account(create_client(pending_invitee))

    assert not Membership.objects.filter(invite_email=pending_invitee.email).exists()


def test_preview_names_only_solely_owned_farms(create_client, farm, owner):
    MembershipFactory(farm=FarmFactory(), user=owner, role=Role.OWNER)

    response = create_client(owner).get("/account/deletion-preview")

    assert response.json() == {"farms": [{"id": str(farm.id), "name": farm.name}]}
