"""The columns of the product and recipe imports."""

from tezgah.core.fields import NON_NEGATIVE, Quantity, RecipeQuantity
from tezgah.imports.columns import (
    Column,
    build_choice_parser,
    build_number_parser,
    build_text_parser,
)
from tezgah.products.models import ProductType, Unit
from tezgah.products.schemas import ProductSchema, RecipeLineSchema, RecipeStepSchema

_RULES = ProductSchema().fields

_UNITS = {
    Unit.PIECES: ("Adet", "AD", "ADT", "Tane", "pcs"),
    Unit.KILOGRAM: ("Kg", "Kilo", "Kilogram"),
    Unit.METRE: ("Metre", "MT", "MTR", "m"),
    Unit.LITRE: ("Litre", "LT", "LTR", "l"),
}
_TYPES = {
    ProductType.RAW: ("Hammadde", "HM", "İlk Madde", "Malzeme", "raw"),
    ProductType.SEMI_FINISHED: ("Yarı Mamul", "YM", "semi"),
    ProductType.FINISHED: ("Mamul", "MM", "Ürün", "Bitmiş Ürün", "finished"),
}
_STATES = {True: ("Aktif", "Evet", "true", "1"), False: ("Pasif", "Hayır", "false", "0")}

_UNIT_HEADERS = ("Birim", "Birimi", "Ölçü Birimi", "Ana Birim", "Stok Birimi", "Brm", "unit")
_UNIT_OPTIONS = [labels[0] for labels in _UNITS.values()]
_parse_code = build_text_parser(_RULES["code"])
_parse_unit = build_choice_parser(_UNITS, "unknown_unit")

PRODUCT_COLUMNS = (
    Column(
        "code",
        ("Stok Kodu", "Ürün Kodu", "Malzeme Kodu", "Parça Kodu", "Kod", "Kodu", "code"),
        _parse_code,
        hint="Zorunlu. Aynı kodlu ürün varsa güncellenir. Örnek: HM-001",
        is_required=True,
    ),
    Column(
        "name",
        ("Stok Adı", "Ürün Adı", "Malzeme Adı", "Stok İsmi", "Ad", "Adı", "Açıklama", "name"),
        build_text_parser(_RULES["name"]),
        hint="Yeni üründe zorunlu. Örnek: DKP Sac 2 mm",
    ),
    Column(
        "unit",
        _UNIT_HEADERS,
        _parse_unit,
        hint="Yeni üründe zorunlu: Adet, Kg, Metre veya Litre.",
        options=_UNIT_OPTIONS,
    ),
    Column(
        "type",
        ("Tür", "Türü", "Ürün Türü", "Stok Türü", "Tip", "Ürün Tipi", "Stok Tipi", "type"),
        build_choice_parser(_TYPES, "unknown_type"),
        hint="Hammadde, Yarı Mamul veya Mamul. Boşsa yeni ürün hammadde olur.",
        options=[labels[0] for labels in _TYPES.values()],
    ),
    Column(
        "category",
        ("Kategori", "Grup", "Stok Grubu", "Ürün Grubu", "category"),
        build_text_parser(_RULES["category"]),
        hint="Örnek: Saclar",
    ),
    Column(
        "qty",
        (
            "Miktar",
            "Mevcut Stok",
            "Açılış Stoku",
            "Açılış Stoğu",
            "Stok Miktarı",
            "Miktarı",
            "Mevcut",
            "qty",
        ),
        build_number_parser(Quantity(validate=NON_NEGATIVE)),
        hint="Seçeceğiniz depodaki açılış stoku. Örnek: 1250,5",
        is_numeric=True,
    ),
    Column(
        "unit_cost",
        ("Birim Maliyet", "Maliyet", "Alış Fiyatı", "Ortalama Maliyet", "unitCost"),
        build_number_parser(RecipeQuantity(validate=NON_NEGATIVE)),
        hint="Açılış stokunun KDV hariç birim maliyeti. Örnek: 28,45",
        is_numeric=True,
    ),
    Column(
        "critical_level",
        ("Kritik Seviye", "Min Stok", "Minimum Stok", "Kritik Stok", "criticalLevel"),
        build_number_parser(_RULES["critical_level"]),
        hint="Stok bu miktara inince uyarı gelir. Boşsa uyarı gelmez.",
        is_numeric=True,
    ),
    Column(
        "sales_price",
        ("Satış Fiyatı", "Satış Fiyat", "Birim Satış Fiyatı", "Liste Fiyatı", "salesPrice"),
        build_number_parser(_RULES["sales_price"]),
        hint="KDV hariç, TL. Örnek: 750",
        is_numeric=True,
    ),
    Column(
        "active",
        ("Durum", "Aktif", "active"),
        build_choice_parser(_STATES, "unknown_state"),
        hint="Aktif veya Pasif. Boşsa yeni ürün aktif olur.",
        options=[labels[0] for labels in _STATES.values()],
    ),
)

RECIPE_COLUMNS = (
    Column(
        "product_code",
        ("Mamul Kodu", "Ürün Kodu", "Ana Ürün Kodu", "Reçete Kodu", "Stok Kodu", "productCode"),
        _parse_code,
        hint="Zorunlu. Üretilen ürünün kodu; her satırda yazın. Örnek: YM-001",
        is_required=True,
    ),
    Column(
        "component_code",
        ("Bileşen Kodu", "Malzeme Kodu", "Hammadde Kodu", "Bileşen", "Stok Kodu", "componentCode"),
        _parse_code,
        hint="Kullanılan malzemenin kodu. Yalnızca operasyon eklemek için boş bırakın.",
    ),
    Column(
        "qty_per_unit",
        ("Miktar", "Birim Miktar", "Kullanım Miktarı", "Miktarı", "qtyPerUnit"),
        build_number_parser(RecipeLineSchema().fields["qty_per_unit"]),
        hint="Bir birim mamul için gereken miktar. Örnek: 2,5",
        is_numeric=True,
    ),
    Column(
        "unit",
        _UNIT_HEADERS,
        _parse_unit,
        hint="Yazarsanız bileşenin birimiyle aynı olduğu denetlenir.",
        options=_UNIT_OPTIONS,
    ),
    Column(
        "step_name",
        ("Operasyon", "Operasyon Adı", "İşlem", "stepName"),
        build_text_parser(RecipeStepSchema().fields["name"]),
        hint="Bileşenin kullanıldığı operasyon; satır sırasıyla eklenir. Örnek: Kesim",
    ),
)
