"""The crew, three shifts, and a plan for each week."""

from datetime import timedelta

from demo_data.workshop import Workshop
from tezgah.core.clock import get_business_date

MONDAY = 0
TEMPLATES = [("Sabah", "08:00", "16:00"), ("Akşam", "16:00", "00:00"), ("Gece", "00:00", "08:00")]

# name, role, machine code, the initial of each day's template from Monday
CREW = [
    ("Örnek Kişi 1", "Lazer operatörü", "LZ-01", "SSSSS--"),
    ("Örnek Kişi 2", "Abkant operatörü", "AB-01", "AAAAAS-"),
    ("Örnek Kişi 3", "Kaynakçı", "KY-01", "GGG-GG-"),
    ("Örnek Kişi 4", "Montaj", None, "SS-AA--"),
    ("Örnek Kişi 5", "Lazer operatörü", "LZ-01", "--AAASS"),
]


def set_up(workshop: Workshop) -> None:
    planner = workshop.clients["planner"]
    template_ids = {}
    for name, start, end in TEMPLATES:
        template = planner.post("/shift-templates", {"name": name, "start": start, "end": end})
        template_ids[name[0]] = template["id"]

    for name, role, machine_code, initials in CREW:
        person = workshop.persons[name] = planner.post("/persons", {"name": name, "role": role})
        for initial in template_ids.keys() & set(initials):
            day_indexes = [index for index, value in enumerate(initials) if value == initial]
            shifts = {
                "personIds": [person["id"]],
                "templateId": template_ids[initial],
                "machineId": workshop.machines[machine_code]["id"] if machine_code else None,
                "dates": [_get_week_date(index) for index in day_indexes],
            }
            planner.post("/shift-assignments/batch", shifts)
    _plan_next_week(workshop)


def simulate_day(workshop: Workshop) -> None:
    if get_business_date().weekday() == MONDAY:
        _plan_next_week(workshop)


def _plan_next_week(workshop: Workshop) -> None:
    weeks = {"fromWeekStart": _get_week_date(0), "toWeekStart": _get_week_date(7)}
    workshop.clients["planner"].post("/shift-plan/copy", weeks)


def _get_week_date(days_after_monday: int) -> str:
    today = get_business_date()
    return (today + timedelta(days=days_after_monday - today.weekday())).isoformat()
