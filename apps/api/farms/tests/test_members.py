from smtplib import SMTPRecipientsRefused
from unittest.mock import patch

import pytest

from accounts.registration import create_user
from accounts.tests.factories import PASSWORD, UserFactory
from farms.models import InvitationMail, Membership, Role
from farms.tasks import send_due_invitations
from farms.tests.actors import NON_MEMBERS, ROLES, parametrize_actors
from farms.tests.factories import MembershipFactory
from field_logs.tests.factories import TreatmentFactory
from sync.tests.helpers import (
    build_membership_record,
    pull_deleted_ids,
    pull_page,
    pull_records,
    push_delete,
    push_upsert,
)

INVITEE_EMAIL = "new@example.com"


@pytest.fixture
def invitee_client(create_client):
    return create_client(UserFactory(email=INVITEE_EMAIL))


@pytest.fixture
def send_invitation(owner_client, farm):
    def push_membership():
        return push_upsert(owner_client, "membership", build_membership_record(farm))["record"]["id"]

    return push_membership


def change_role(client, membership, role):
    record = build_membership_record(
        membership.farm, id=membership.id, inviteEmail=membership.invite_email, role=role
    )
    return push_upsert(client, "membership", record)


def fail_mail(monkeypatch, error):
    def raise_error(*_args, **_kwargs):
        raise error

    monkeypatch.setattr("farms.tasks.send_mail", raise_error)


def test_invitation_is_mailed_once(send_invitation, mailoutbox):
    send_invitation()

    send_due_invitations()
    send_due_invitations()

    assert [message.to for message in mailoutbox] == [[INVITEE_EMAIL]]


@pytest.mark.parametrize(
    ("error", "expected_queue_length"),
    [
        (ConnectionRefusedError(), 1),
        (SMTPRecipientsRefused({INVITEE_EMAIL: (450, b"Try later")}), 1),
        (SMTPRecipientsRefused({INVITEE_EMAIL: (550, b"No such user")}), 0),
    ],
)
def test_mail_stays_queued_unless_refused_for_good(
    send_invitation, monkeypatch, error, expected_queue_length
):
    send_invitation()
    fail_mail(monkeypatch, error)

    send_due_invitations()

    assert InvitationMail.objects.count() == expected_queue_length


@pytest.mark.parametrize(
    ("error", "expected_attempt_count"),
    [(TimeoutError(), 1), (SMTPRecipientsRefused({INVITEE_EMAIL: (450, b"Try later")}), 2)],
)
def test_mail_run_ends_early_only_if_the_server_is_unavailable(
    owner_client, farm, error, expected_attempt_count
):
    for email in ("first@example.com", "second@example.com"):
        push_upsert(owner_client, "membership", build_membership_record(farm, inviteEmail=email))

    with patch("farms.tasks.send_mail", side_effect=error) as send_mail:
        send_due_invitations()

    assert send_mail.call_count == expected_attempt_count


def test_registered_invitee_receives_the_invitation(invitee_client, send_invitation, farm):
    send_invitation()

    assert [record["farmName"] for record in pull_records(invitee_client, "invitation")] == [farm.name]


def test_invitee_who_signs_up_later_receives_the_invitation(create_client, send_invitation):
    invitation_id = send_invitation()

    client = create_client(create_user(INVITEE_EMAIL, PASSWORD, "Invitee"))

    assert [record["id"] for record in pull_records(client, "invitation")] == [invitation_id]


def test_pending_membership_does_not_reveal_the_account(owner_client, invitee_client, farm):
    record = push_upsert(owner_client, "membership", build_membership_record(farm))["record"]

    assert (record["userId"], record["displayName"]) == (None, None)


def test_owner_cannot_activate_a_membership(owner_client, outsider, farm):
    record = build_membership_record(farm, inviteEmail=outsider.email, status="active", userId=outsider.id)

    assert push_upsert(owner_client, "membership", record)["record"]["status"] == "pending"


def test_second_invitation_to_one_address_is_refused(owner_client, send_invitation, farm):
    send_invitation()

    record = build_membership_record(farm, inviteEmail=INVITEE_EMAIL.upper())

    assert push_upsert(owner_client, "membership", record)["error"]["code"] == "already_invited"


def test_new_member_receives_the_whole_history(invitee_client, send_invitation, unit):
    treatment = TreatmentFactory(unit=unit)
    invitation_id = send_invitation()
    cursor = pull_page(invitee_client)["cursor"]

    invitee_client.post(f"/invitations/{invitation_id}/accept")

    assert [record["id"] for record in pull_records(invitee_client, "treatment", cursor)] == [
        str(treatment.id)
    ]


def test_declined_invitation_leaves_both_devices(owner_client, invitee_client, send_invitation):
    invitation_id = send_invitation()

    invitee_client.post(f"/invitations/{invitation_id}/decline")

    assert pull_deleted_ids(owner_client, "membership") == [invitation_id]
    assert pull_deleted_ids(invitee_client, "invitation") == [invitation_id]


@pytest.mark.parametrize("action", ["accept", "decline"])
@pytest.mark.parametrize("actor", ROLES + NON_MEMBERS, indirect=True)
def test_only_the_invitee_can_answer(create_client, send_invitation, actor, action):
    assert create_client(actor).post(f"/invitations/{send_invitation()}/{action}").status_code == 404


@parametrize_actors(["owner"], 202)
def test_resending_an_invitation(create_client, send_invitation, actor, expected_status):
    assert (
        create_client(actor).post(f"/memberships/{send_invitation()}/resend").status_code == expected_status
    )


def test_removed_members_device_drops_the_farm(create_client, owner_client, farm, technician):
    push_delete(owner_client, "membership", technician.memberships.get().id)

    assert pull_deleted_ids(create_client(technician), "farm") == [str(farm.id)]


def test_member_who_rejoins_keeps_the_farm(owner_client, invitee_client, send_invitation, farm):
    first_invitation_id = send_invitation()
    invitee_client.post(f"/invitations/{first_invitation_id}/accept")
    push_delete(owner_client, "membership", first_invitation_id)

    invitee_client.post(f"/invitations/{send_invitation()}/accept")

    assert pull_deleted_ids(invitee_client, "farm") == []
    assert [record["id"] for record in pull_records(invitee_client, "farm")] == [str(farm.id)]


def test_member_can_leave(create_client, technician):
    push_delete(create_client(technician), "membership", technician.memberships.get().id)

    assert not Membership.objects.filter(user=technician).exists()


def test_role_change_updates_the_permissions(owner_client, agronomist):
    result = change_role(owner_client, agronomist.memberships.get(), "technician")

    assert "manage_data_sources" in result["record"]["permissions"]


def test_last_owner_cannot_leave(owner_client, owner, pending_invitee):
    assert (
        push_delete(owner_client, "membership", owner.memberships.get().id)["error"]["code"] == "last_owner"
    )


def test_last_owner_cannot_step_down(owner_client, owner):
    assert change_role(owner_client, owner.memberships.get(), "agronomist")["error"]["code"] == "last_owner"


def test_farm_passes_to_the_other_owner_when_its_owner_steps_down(owner_client, owner, farm):
    other_owner = MembershipFactory(farm=farm, role=Role.OWNER).user

    change_role(owner_client, owner.memberships.get(), "agronomist")

    assert pull_records(owner_client, "farm")[0]["ownerId"] == str(other_owner.id)
