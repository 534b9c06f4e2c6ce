import pytest

from tests.support.api import ApiClient, create_member, create_user
from tests.support.concurrency import run_concurrently


@pytest.fixture
def invitee(app):
    return create_user(app)


@pytest.fixture
def invite(api, invitee):
    return api.post("/invites", {"email": invitee.email, "modules": ["stock"]}, status=201)


def test_invite_mail_names_the_company(invite, mailbox):
    assert "Örnek Metal" in mailbox.get_last_message(invite["email"]).get_content()


def test_sign_in_returns_the_pending_invite(app, invite, mailbox):
    client, email = ApiClient(app), invite["email"]
    client.post("/auth/code", {"email": email})

    session = client.post("/auth/verify", {"email": email, "code": mailbox.get_last_code(email)})

    assert session["invites"] == [invite]


def test_accepting_grants_only_the_invited_modules(invitee, invite):
    invitee.post(f"/invites/{invite['id']}/accept", {"name": "Örnek Depocu"})

    invitee.get("/stock", status=200)
    invitee.get("/products", status=403)


def test_accepting_creates_the_members_person(api, invitee, invite):
    invitee.post(f"/invites/{invite['id']}/accept", {"name": "Örnek Depocu"})

    assert "Örnek Depocu" in [person["name"] for person in api.get("/lookups/persons")["items"]]


@pytest.mark.parametrize(
    ("permissions", "expected"),
    [
        ({"modules": ["production"]}, True),
        ({"modules": ["production"], "canApprove": False}, False),
        ({"modules": ["stock"], "canApprove": True}, False),
    ],
)
def test_can_approve_defaults_to_true_and_needs_production(api, invitee, permissions, expected):
    assert api.post("/invites", {"email": invitee.email, **permissions})["canApprove"] is expected


def test_invite_of_another_address_is_unknown(app, invite):
    create_user(app).post(f"/invites/{invite['id']}/accept", status=404)


def test_revoked_invite_cannot_be_accepted(api, invitee, invite):
    api.post(f"/invites/{invite['id']}/revoke")

    error = invitee.post(f"/invites/{invite['id']}/accept", status=409)

    assert error["code"] == "invite_not_pending"


def test_declining_revokes_the_invite(api, invitee, invite):
    invitee.post(f"/invites/{invite['id']}/decline")

    assert api.get("/invites")["items"][0]["status"] == "revoked"


def test_concurrent_acceptances_create_one_member(invitee, invite):
    def accept_invite():
        return invitee.send("POST", f"/invites/{invite['id']}/accept", json={}).status_code

    assert sorted(run_concurrently(accept_invite, accept_invite)) == [200, 409]


def test_second_pending_invite_of_an_address_is_refused(api, invite):
    error = api.post("/invites", {"email": invite["email"].upper()}, status=409)

    assert error["details"]["fields"] == {"email": "already_invited"}


def test_address_can_be_invited_again_after_a_revocation(api, invite):
    api.post(f"/invites/{invite['id']}/revoke")

    api.post("/invites", {"email": invite["email"]}, status=201)


def test_existing_member_cannot_be_invited(api):
    assert api.post("/invites", {"email": api.email}, status=409)["code"] == "already_member"


def test_unknown_module_is_refused(api, invitee):
    api.post("/invites", {"email": invitee.email, "modules": ["payroll"]}, status=422)


def test_only_an_admin_invites(api, invitee):
    error = create_member(api, "personnel").post("/invites", {"email": invitee.email}, status=403)

    assert error["code"] == "admin_required"
