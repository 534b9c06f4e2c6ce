"""The machines, with their faults and planned maintenance."""

from datetime import timedelta

import time_machine

from demo_data.workshop import Json, Workshop
from tezgah.core.clock import get_current_time

# code, name, model, location
MACHINES = [
    ("LZ-01", "Fiber Lazer", "FL-3015 3 kW", "Kesim ve büküm"),
    ("AB-01", "Abkant Pres", "AP-3100 135 ton", "Kesim ve büküm"),
    ("AB-02", "Abkant Pres 2", "AP-2050 60 ton", "Kesim ve büküm"),
    ("GY-01", "Giyotin Makas", "GM-3006", "Kesim ve büküm"),
    ("KY-01", "Gazaltı Kaynak", "MIG 350", "Kaynak"),
    ("KY-02", "Punta Kaynak", "PK-40", "Kaynak"),
]

# machine code, description, repeat interval in days
MAINTENANCE_PLANS = [
    ("LZ-01", "Lens ve nozul temizliği", 14),
    ("AB-01", "Hidrolik yağ ve filtre kontrolü", 45),
    ("GY-01", "Bıçak boşluğu ayarı", 60),
]

# machine code, description, resolution
FAULTS = [
    ("LZ-01", "Soğutucu alarm veriyor", "Su filtresi değiştirildi"),
    ("AB-01", "Arka dayama sıfırlanmıyor", "Sensör temizlendi, yeniden ayarlandı"),
    ("AB-02", "Pedal zaman zaman çalışmıyor", "Pedal kablosu yenilendi"),
    ("GY-01", "Kesimde çapak bırakıyor", "Bıçak çevrildi"),
    ("KY-01", "Tel sürme takılıyor", "Makara ve spiral değiştirildi"),
]
DAILY_FAULT_PROBABILITY = 0.18


def set_up(workshop: Workshop) -> None:
    for code, name, model, location in MACHINES:
        values = {"code": code, "name": name, "model": model, "location": location}
        workshop.machines[code] = workshop.admin.post("/machines", values)
    for code, description, repeat_days in MAINTENANCE_PLANS:
        due_date = workshop.get_date(repeat_days // 2)
        _plan_maintenance(workshop, code, description, dueDate=due_date, repeatDays=repeat_days)


def simulate_day(workshop: Workshop) -> None:
    random = workshop.create_random("machines")
    if workshop.days_ago == 0:
        _report_fault(workshop, "AB-02", "Hidrolik yağ kaçağı")
        maintenance = _plan_maintenance(workshop, "KY-02", "Aylık elektrot bakımı", repeatDays=30)
        workshop.admin.post(f"/maintenance-records/{maintenance['id']}/start")
        return
    # The work ends before production's step, which may start a card on the machine.
    for record in workshop.admin.get("/maintenance-records", status="open")["items"]:
        if record["dueDate"] <= workshop.get_date():
            _complete_record(workshop, record, random.randint(20, 45), None)
    if random.random() < DAILY_FAULT_PROBABILITY:
        code, description, resolution = random.choice(FAULTS)
        fault = _report_fault(workshop, code, description)
        _complete_record(workshop, fault, random.randint(25, 90), resolution)


def _report_fault(workshop: Workshop, code: str, description: str) -> Json:
    values = {"machineId": workshop.machines[code]["id"], "description": description}
    return workshop.clients["operator"].post("/maintenance-records", {"kind": "fault", **values})


def _plan_maintenance(workshop: Workshop, code: str, description: str, **schedule: object) -> Json:
    values = {"machineId": workshop.machines[code]["id"], "description": description, **schedule}
    return workshop.admin.post("/maintenance-records", {"kind": "planned", **values})


def _complete_record(
    workshop: Workshop, record: Json, minute_count: int, resolution: str | None
) -> None:
    path = f"/maintenance-records/{record['id']}"
    duration = timedelta(minutes=minute_count)
    with time_machine.travel(get_current_time() + duration / 5) as clock:
        workshop.admin.post(f"{path}/start")
        clock.shift(duration * 4 / 5)
        workshop.admin.post(f"{path}/resolve", {"resolution": resolution})
