"""Creates machines and maintenance records through the API."""

from uuid import uuid4

from tests.support.api import read_json
from tests.support.master_data import create_product
from tests.support.production import create_assembly, create_work_order


def create_machine(api, *, expected_status=None, **values):
    body = {"code": f"AB-{uuid4().hex[:8]}", "name": "Abkant Pres"} | values
    return api.post("/machines", body, status=expected_status)


def get_machine_status(api, machine):
    return api.get(f"/machines/{machine['id']}")["status"]


def report_fault(api, machine, *, status=None, **values):
    body = {"machineId": machine["id"], "kind": "fault", "description": "Yağ kaçağı"} | values
    return api.post("/maintenance-records", body, status=status)


def plan_maintenance(api, machine, *, status=None, **values):
    values = {"kind": "planned", "description": "Aylık bakım"} | values
    return report_fault(api, machine, status=status, **values)


def start_record(api, record, *, status=None):
    return api.post(f"/maintenance-records/{record['id']}/start", status=status)


def resolve_record(api, record, *, status=None, **values):
    return api.post(f"/maintenance-records/{record['id']}/resolve", values, status=status)


def list_records(api, **filters):
    return read_json(api.send("GET", "/maintenance-records", query_string=filters))["items"]


def queue_card(api, machine):
    """Return the only card of a new work order of 10 on machine."""
    product = create_assembly(api, (create_product(api), "2"))
    return create_work_order(api, product, machineId=machine["id"])["cards"][0]
