import pytest

from tests.support.api import create_member
from tests.support.concurrency import run_concurrently


def test_search_folds_turkish_letters(api):
    create_member(api, "stock", name="Örnek Satışçı")

    assert [item["name"] for item in api.get("/members", search="satisci")["items"]] == [
        "Örnek Satışçı"
    ]


def test_deactivated_member_is_refused_on_the_next_request(api):
    member = create_member(api, "stock")

    api.patch(f"/members/{member.member_id}", {"active": False})

    assert member.get("/stock", status=403)["code"] == "not_a_member"


def test_reactivated_member_has_their_modules_again(api):
    member = create_member(api, "stock")
    api.patch(f"/members/{member.member_id}", {"active": False})

    api.patch(f"/members/{member.member_id}", {"active": True})

    member.get("/stock", status=200)


def test_removed_module_is_refused_on_the_next_request(api):
    member = create_member(api, "stock")

    api.patch(f"/members/{member.member_id}", {"modules": ["personnel"]})

    assert member.get("/stock", status=403)["code"] == "module_required"


def test_adding_a_module_does_not_make_an_operator_an_approver(api):
    operator = create_member(api, "production")

    member = api.patch(f"/members/{operator.member_id}", {"modules": ["production", "stock"]})

    assert member["canApprove"] is False


@pytest.mark.parametrize(
    ("change", "expected_modules"),
    [
        ({"grantedModules": ["sales"]}, {"stock", "personnel", "sales"}),
        ({"revokedModules": ["stock"]}, {"personnel"}),
    ],
)
def test_granting_or_revoking_a_module_keeps_the_others(api, change, expected_modules):
    member = create_member(api, "stock", "personnel")

    assert set(api.patch(f"/members/{member.member_id}", change)["modules"]) == expected_modules


def test_member_cannot_make_themselves_an_admin(api):
    member = create_member(api, "stock")

    member.patch(f"/members/{member.member_id}", {"isAdmin": True}, status=403)


def test_another_companys_member_is_unknown(api, other_api):
    api.patch(f"/members/{other_api.member_id}", {"active": False}, status=404)


@pytest.mark.parametrize("change", [{"isAdmin": False}, {"active": False}])
def test_last_admin_keeps_the_role(api, change):
    create_member(api, "stock")

    assert api.patch(f"/members/{api.member_id}", change, status=409)["code"] == "last_admin"


def test_detail_marks_the_only_admin(api):
    create_member(api, "stock")

    assert api.get(f"/members/{api.member_id}")["isLastAdmin"] is True


def test_detail_does_not_mark_one_of_two_admins(api):
    api.patch(f"/members/{create_member(api).member_id}", {"isAdmin": True})

    assert api.get(f"/members/{api.member_id}")["isLastAdmin"] is False


def test_one_of_two_concurrent_admin_demotions_is_refused(api):
    second_admin = create_member(api)
    api.patch(f"/members/{second_admin.member_id}", {"isAdmin": True})

    def demote_self(admin):
        return admin.send("PATCH", f"/members/{admin.member_id}", json={"isAdmin": False})

    responses = run_concurrently(lambda: demote_self(api), lambda: demote_self(second_admin))

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_renaming_oneself_renames_the_linked_person(api):
    api.patch("/me", {"name": "Örnek Müdür"})

    assert [person["name"] for person in api.get("/lookups/persons")["items"]] == ["Örnek Müdür"]
