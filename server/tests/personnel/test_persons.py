from tests.support.api import create_member
from tests.support.shifts import create_person


def list_operator_ids(api):
    operator = create_member(api, "production")
    return [item["id"] for item in operator.get("/lookups/persons")["items"]]


def test_new_person_is_selectable_as_an_operator(api):
    assert create_person(api)["id"] in list_operator_ids(api)


def test_inactive_person_is_not_selectable(api):
    person = create_person(api)
    api.patch(f"/persons/{person['id']}", {"active": False})

    assert person["id"] not in list_operator_ids(api)


def test_search_finds_a_role_without_turkish_letters(api):
    person = create_person(api, role="Kaynakçı")

    assert api.get("/persons", search="kaynakci")["items"] == [person]


def test_client_cannot_link_a_person_to_a_member(api):
    api.post("/persons", {"name": "Örnek Kişi", "memberId": api.member_id}, status=422)


def test_list_needs_the_personnel_module(api):
    create_member(api, "production").get("/persons", status=403)
