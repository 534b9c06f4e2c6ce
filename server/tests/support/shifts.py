"""Creates persons, shift templates and assignments through the API."""

MONDAY = "2027-01-11"
TUESDAY = "2027-01-12"
NEXT_MONDAY = "2027-01-18"


def create_person(api, name="Örnek Kişi", **values):
    return api.post("/persons", {"name": name} | values)


def create_template(api, start="08:00", end="16:00", *, status=None, **values):
    body = {"name": f"Vardiya {start}-{end}", "start": start, "end": end} | values
    return api.post("/shift-templates", body, status=status)


def assign_shift(api, person, template, date=MONDAY, *, status=None, **values):
    body = {"personId": person["id"], "templateId": template["id"], "date": date} | values
    return api.post("/shift-assignments", body, status=status)


def assign_shifts(api, persons, template, dates, *, status=None, **values):
    person_ids = [person["id"] for person in persons]
    body = {"personIds": person_ids, "templateId": template["id"], "dates": dates} | values
    return api.post("/shift-assignments/batch", body, status=status)


def list_assignments(api, **filters):
    return api.get("/shift-assignments", **filters)["items"]
