"""Runs a test as every kind of user, through the `actor` fixture."""

import pytest

ROLES = ["owner", "agronomist", "technician"]
NON_MEMBERS = ["pending_invitee", "removed_member", "outsider"]


def list_expected_statuses(permitted_roles, success_status):
    """Return (actor, status) pairs: 403 for a member without the permission, 404 for a non-member."""
    member_statuses = [(role, success_status if role in permitted_roles else 403) for role in ROLES]
    return member_statuses + [(actor, 404) for actor in NON_MEMBERS]


def parametrize_actors(permitted_roles, success_status):
    cases = list_expected_statuses(permitted_roles, success_status)
    return pytest.mark.parametrize(("actor", "expected_status"), cases, indirect=["actor"])
