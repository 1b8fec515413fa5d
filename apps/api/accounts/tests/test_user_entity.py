from sync.tests.helpers import pull_page, pull_records, push_upsert


def build_user_record(user, **overrides):
    return {"id": user.id, "displayName": user.display_name} | overrides


def test_settings_reach_the_users_other_device(create_client, owner):
    push_upsert(
        create_client(owner), "user", build_user_record(owner, alertThreshold="medium", unitSystem="us")
    )

    [record] = pull_records(create_client(owner), "user")

    assert (record["alertThreshold"], record["unitSystem"]) == ("medium", "us")


def test_email_cannot_be_changed(create_client, owner):
    result = push_upsert(create_client(owner), "user", build_user_record(owner, email="other@example.com"))

    assert result["record"]["email"] == owner.email


def test_another_users_settings_cannot_be_changed(create_client, owner, agronomist):
    result = push_upsert(create_client(owner), "user", build_user_record(agronomist))

    assert (result["status"], result["record"]) == (404, None)


def test_new_display_name_reaches_colleagues(create_client, owner, agronomist):
    owner_client = create_client(owner)
    cursor = pull_page(owner_client)["cursor"]

    push_upsert(create_client(agronomist), "user", build_user_record(agronomist, displayName="Renamed"))

    assert [record["displayName"] for record in pull_records(owner_client, "membership", cursor)] == [
        "Renamed"
    ]
