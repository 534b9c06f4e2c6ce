"""The machines, with their faults and planned maintenance."""

from demo_data.workshop import Workshop

# code, name, model, location
MACHINES = [
    ("LZ-01", "Fiber Lazer", "FL-3015 3 kW", "Kesim ve büküm"),
    ("AB-01", "Abkant Pres", "AP-3100 135 ton", "Kesim ve büküm"),
    ("AB-02", "Abkant Pres 2", "AP-2050 60 ton", "Kesim ve büküm"),
    ("GY-01", "Giyotin Makas", "GM-3006", "Kesim ve büküm"),
    ("KY-01", "Gazaltı Kaynak", "MIG 350", "Kaynak"),
    ("KY-02", "Punta Kaynak", "PK-40", "Kaynak"),
]


def set_up(workshop: Workshop) -> None:
    for code, name, model, location in MACHINES:
        values = {"code": code, "name": name, "model": model, "location": location}
        workshop.machines[code] = workshop.admin.post("/machines", values)


def simulate_day(workshop: Workshop) -> None:
    pass
