"""Warehouses, trading partners, products, recipes and opening stock."""

from demo_data.workshop import Workshop

ACCOUNTS = {
    "supplier": ["Örnek Sac Ticaret", "Örnek Cıvata", "Örnek Boya Kimya", "Örnek Profil Çelik"],
    "subcontractor": ["Örnek Toz Boya", "Örnek Galvaniz"],
    "customer": [
        "Örnek Elektrik A.Ş.",
        "Örnek Otomasyon",
        "Örnek Raf Sistemleri",
        "Örnek Yapı Market",
    ],
}

# code, name, unit, category, critical level, opening stock, cost
RAW_MATERIALS = [
    ("HM-001", "DKP Sac 2 mm", "kg", "Sac", "250", "1200", "28.45"),
    ("HM-002", "Cıvata M8×20", "pcs", "Bağlantı", "1000", "5000", "1.35"),
    ("HM-003", "Galvaniz Sac 1 mm", "kg", "Sac", "200", "900", "33"),
    ("HM-004", "Kutu Profil 40×40", "m", "Profil", "150", "640", "62.50"),
    ("HM-005", "Kaynak Somunu M6", "pcs", "Bağlantı", "500", "2400", "0.90"),
    ("HM-006", "Pano Kilidi", "pcs", "Bağlantı", "60", "300", "42"),
    ("HM-007", "Elektrostatik Boya", "kg", "Kimyasal", "20", "60", "189"),
    ("HM-008", "Kesme Yağı", "l", "Kimyasal", "25", "18", "96"),
    ("HM-009", "Gazaltı Teli 0,8 mm", "kg", "Sarf", "15", "12.5", "118"),
]

# code, name, unit, type, category, sales price, opening stock, cost
MANUFACTURED_PRODUCTS = [
    ("YM-001", "Pano Gövdesi (ham)", "pcs", "semi", "Pano", None, "60", "60.50"),
    ("YM-002", "Pano Gövdesi (boyalı)", "pcs", "semi", "Pano", None, "80", "95.50"),
    ("MM-001", "Elektrik Panosu 40×60", "pcs", "finished", "Pano", "750", "40", "142.90"),
    ("MM-002", "Raf Konsolu 30 cm", "pcs", "finished", "Raf", "48", "400", "15.15"),
    ("MM-003", "Çalışma Tezgahı 150 cm", "pcs", "finished", "Raf", "2850", "6", "1110"),
    ("MM-004", "Kablo Kanalı 100 mm", "m", "finished", "Kanal", "92", "300", "39.60"),
]

# code: ([(component, quantity per unit, step)], [(step name, machine code)])
RECIPES = {
    "YM-001": (
        [("HM-001", "2", 1), ("HM-005", "4", 3)],
        [("Lazer kesim", "LZ-01"), ("Büküm", "AB-01"), ("Kaynak", "KY-01")],
    ),
    "MM-001": ([("YM-002", "1", 1), ("HM-002", "4", 1), ("HM-006", "1", 1)], [("Montaj", None)]),
    "MM-002": (
        [("HM-001", "0.45", 1), ("HM-007", "0.0125", 2)],
        [("Kesim", "GY-01"), ("Büküm", "AB-02")],
    ),
    "MM-003": (
        [("HM-004", "11.2", 1), ("HM-001", "14", 1), ("HM-002", "8", 2)],
        [("Kesim", "GY-01"), ("Kaynak", "KY-02")],
    ),
    "MM-004": ([("HM-003", "1.2", 1)], [("Kesim", "LZ-01"), ("Büküm", "AB-01")]),
}


def set_up(workshop: Workshop) -> None:
    admin = workshop.admin
    for name in ("Mamul Deposu", "Üretim Sahası"):
        admin.post("/warehouses", {"name": name})
    workshop.warehouses = {item["name"]: item for item in admin.get("/warehouses")["items"]}
    for kind, names in ACCOUNTS.items():
        for name in names:
            workshop.accounts[name] = admin.post("/accounts", {"name": name, "kind": kind})
    _create_products(workshop)
    _create_recipes(workshop)


def _create_products(workshop: Workshop) -> None:
    opening_lines: dict[str, list[dict[str, str]]] = {"Ana Depo": [], "Mamul Deposu": []}

    def create_product(qty: str, cost: str, **values: str | None) -> None:
        product = workshop.admin.post("/products", values)
        workshop.products[product["code"]] = product
        warehouse_name = "Mamul Deposu" if product["type"] == "finished" else "Ana Depo"
        line = {"productId": product["id"], "qty": qty, "unitCost": cost}
        opening_lines[warehouse_name].append(line)

    for code, name, unit, category, level, qty, cost in RAW_MATERIALS:
        identity = {"code": code, "name": name, "unit": unit, "type": "raw"}
        create_product(qty, cost, **identity, category=category, criticalLevel=level)
    for code, name, unit, product_type, category, price, qty, cost in MANUFACTURED_PRODUCTS:
        identity = {"code": code, "name": name, "unit": unit, "type": product_type}
        create_product(qty, cost, **identity, category=category, salesPrice=price)

    for warehouse_name, lines in opening_lines.items():
        warehouse_id = workshop.warehouses[warehouse_name]["id"]
        workshop.admin.post(
            "/stock/movements",
            {
                "type": "adjust",
                "warehouseId": warehouse_id,
                "reason": "Açılış stoku",
                "lines": lines,
            },
        )


def _create_recipes(workshop: Workshop) -> None:
    machine_ids = {code: machine["id"] for code, machine in workshop.machines.items()}
    for code, (lines, steps) in RECIPES.items():
        recipe = {
            "lines": [
                {
                    "componentId": workshop.products[component]["id"],
                    "qtyPerUnit": qty,
                    "stepSeq": seq,
                }
                for component, qty, seq in lines
            ],
            "steps": [
                {"name": name, "machineId": machine_ids.get(machine)} for name, machine in steps
            ],
        }
        workshop.admin.send("PUT", f"/products/{workshop.products[code]['id']}/recipe", json=recipe)
