"""A signed-in API client."""

from uuid import UUID, uuid4

from tezgah.auth.services import create_session_token, get_or_create_user
from tezgah.companies.services import add_member
from tezgah.core.context import set_company_id
from tezgah.core.transaction import commit_transaction


class ApiClient:
    """Each HTTP method asserts the status (any success by default) and returns the JSON."""

    def __init__(self, app, token=None, email=None):
        self.app = app
        self.token = token
        self.email = email
        self.company_id = None
        self.warehouse_id = None
        self.member_id = None

    def send(self, method, path, *, headers=None, **options):
        """Return the response, whatever its status."""
        default_headers = {"Authorization": f"Bearer {self.token}"} if self.token else {}
        if self.company_id:
            default_headers["X-Company-Id"] = self.company_id
        return self.app.test_client().open(
            path, method=method, headers=default_headers | (headers or {}), **options
        )

    def get(self, path, *, status=None, **query):
        return read_json(self.send("GET", path, query_string=query), status)

    def post(self, path, body=None, *, status=None, key=None):
        headers = {"Idempotency-Key": key} if key else None
        return read_json(self.send("POST", path, json=body or {}, headers=headers), status)

    def put(self, path, body, *, status=None):
        return read_json(self.send("PUT", path, json=body), status)

    def patch(self, path, body, *, status=None):
        return read_json(self.send("PATCH", path, json=body), status)

    def delete(self, path, *, status=None):
        return read_json(self.send("DELETE", path), status)


def read_json(response, expected_status=None):
    if expected_status:
        assert response.status_code == expected_status, response.text
    else:
        assert response.status_code < 300, response.text
    return response.json if response.data else None


def generate_email():
    return f"user-{uuid4().hex}@example.com"


def create_user(app, email=None):
    """Return a client of a signed-in user without a company."""
    email = email or generate_email()
    with app.app_context():
        token = create_session_token(get_or_create_user(email))
        commit_transaction()
    return ApiClient(app, token, email)


def create_company(app):
    api = create_user(app)
    values = {"name": "Örnek Metal", "warehouseName": "Ana Depo", "memberName": "Örnek Yönetici"}
    api.company_id = api.post("/companies", values)["id"]
    api.warehouse_id = api.get("/warehouses")["items"][0]["id"]
    api.member_id = api.get("/me")["members"][0]["id"]
    return api


def create_member(admin_api, *modules, can_approve=False, name="Örnek Üye"):
    """Return a client of a new member of admin_api's company who holds only modules."""
    api = create_user(admin_api.app)
    with api.app.app_context():
        set_company_id(UUID(admin_api.company_id))
        user = get_or_create_user(api.email)
        member = add_member(user, name, modules=list(modules), can_approve=can_approve)
        commit_transaction()
    api.company_id = admin_api.company_id
    api.warehouse_id = admin_api.warehouse_id
    api.member_id = str(member.id)
    return api
