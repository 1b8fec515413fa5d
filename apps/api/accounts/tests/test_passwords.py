from accounts.tests.factories import PASSWORD
from accounts.tests.mailbox import build_wrong_code, read_latest_code

NEW_PASSWORD = "new-rows-of-vines-7"


def post_reset(client, user, get_code=read_latest_code):
    client.post("/auth/forgot-password", {"email": user.email})
    return client.post(
        "/auth/reset-password", {"email": user.email, "code": get_code(), "password": NEW_PASSWORD}
    )


def post_change(client, current_password=PASSWORD):
    return client.post(
        "/account/password", {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    )


def test_reset_code_sets_the_new_password(client, owner):
    post_reset(client, owner)

    assert client.post("/auth/login", {"email": owner.email, "password": NEW_PASSWORD}).status_code == 200


def test_wrong_reset_code_keeps_the_password(client, owner):
    post_reset(client, owner, build_wrong_code)

    assert client.post("/auth/login", {"email": owner.email, "password": PASSWORD}).status_code == 200


def test_reset_signs_out_every_device(client, create_client, owner):
    signed_in_client = create_client(owner)

    post_reset(client, owner)

    assert signed_in_client.get("/sync").status_code == 401


def test_reset_request_for_an_unknown_address_is_accepted(client):
    assert client.post("/auth/forgot-password", {"email": "nobody@example.com"}).status_code == 202


def test_change_signs_out_only_the_other_devices(create_client, owner):
    phone_client, tablet_client = create_client(owner), create_client(owner)

    post_change(phone_client)

    assert (phone_client.get("/sync").status_code, tablet_client.get("/sync").status_code) == (200, 401)


def test_change_requires_the_current_password(create_client, owner):
    response = post_change(create_client(owner), "wrong-password")

    assert response.json()["fieldErrors"] == {"currentPassword": ["That password is not right."]}
