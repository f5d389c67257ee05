"""Expands the model-written medicine table into a catalogue of over 10,000 items.

Suppliers, prices and stock levels are invented.
"""

import csv
import io
import re
import zlib
from collections.abc import Collection, Iterator
from pathlib import Path
from typing import NamedTuple

from sqlalchemy import select

from ringwell.extensions import db
from ringwell.models.drug import Drug
from ringwell.services.catalog.importer import import_catalog
from ringwell.services.catalog.reader import read_catalog

MEDICINE_TABLE_PATH = Path(__file__).parent / "data" / "medicines.txt"
SUPPLIERS = ("Alder Labs", "Brookfield Generics", "Corvale Pharma", "Dunmore Health")
BRAND_SUPPLIER = "Evermere Brands"
BRAND_PRICE_FACTOR = 4

_STRENGTHS = re.compile(r"([\d.+ ]+) (\D.*)")


class Form(NamedTuple):
    dosage_form: str
    route: str
    pack_template: str
    pack_sizes: tuple[int, ...]
    price_factor: float = 1


class Medicine(NamedTuple):
    category: str
    generic_name: str
    brand_name: str
    form: str
    strengths: str
    status: str
    purpose: str


FORMS = {
    "tablet": Form("tablet", "oral", "{} tablets", (30, 60, 90)),
    "er tablet": Form("tablet, extended release", "oral", "{} tablets", (30, 60, 90), 1.5),
    "dr tablet": Form("tablet, delayed release", "oral", "{} tablets", (30, 60, 90)),
    "chewable tablet": Form("tablet, chewable", "oral", "{} tablets", (30, 60, 90)),
    "sublingual tablet": Form("tablet", "sublingual", "{} tablets", (25, 100)),
    "weekly tablet": Form("tablet", "oral", "{} tablets", (4, 12), 12),
    "capsule": Form("capsule", "oral", "{} capsules", (30, 60, 90)),
    "er capsule": Form("capsule, extended release", "oral", "{} capsules", (30, 60, 90), 1.5),
    "dr capsule": Form("capsule, delayed release", "oral", "{} capsules", (30, 60, 90)),
    "solution": Form("solution", "oral", "{} mL bottle", (118, 473), 0.5),
    "suspension": Form("suspension", "oral", "{} mL bottle", (118, 237), 0.3),
    "inhaler": Form("inhaler", "inhalation", "{} inhalers", (1, 3), 220),
    "pen": Form("injection", "subcutaneous", "{} pens x 3 mL", (1, 3), 260),
    "nasal spray": Form("spray, metered", "nasal", "{} bottles", (1, 2), 60),
    "eye drops": Form("drops", "ophthalmic", "{} mL bottle", (5, 10), 12),
    "patch": Form("patch", "transdermal", "{} patches", (14, 28), 9),
    "cream": Form("cream", "topical", "{} g tube", (15, 30, 45), 2),
    "ointment": Form("ointment", "topical", "{} g tube", (30, 60), 2),
    "gel": Form("gel", "topical", "{} g tube", (50, 100)),
}


def load_demo_catalog(generic_names: Collection[str] | None = None) -> None:
    """Import the demo catalogue, or only its `generic_names`. The caller commits."""
    import_catalog(read_catalog(build_demo_csv(generic_names).splitlines()))


def get_demo_drug(name: str, strength: str, pack: str | None = None) -> Drug:
    """Return the cheapest pack in stock of a product, such as ("Amlodipine", "5 mg")."""
    statement = (
        select(Drug)
        .where(Drug.name == name, Drug.strength == strength, Drug.stock > 0)
        .order_by(Drug.dosage_form, Drug.price, Drug.sku)
        .limit(1)
    )
    return db.session.scalars(statement.where(Drug.pack == pack) if pack else statement).one()


def build_demo_csv(generic_names: Collection[str] | None = None) -> str:
    rows = [
        row
        for medicine in _read_medicines()
        if generic_names is None or medicine.generic_name.lower() in generic_names
        for row in _expand_medicine(medicine)
    ]
    output = io.StringIO()
    writer = csv.DictWriter(output, ["sku", *rows[0]])
    writer.writeheader()
    writer.writerows({"sku": f"DEMO-{index:05}", **row} for index, row in enumerate(rows, start=1))
    return output.getvalue()


def _read_medicines() -> Iterator[Medicine]:
    category = ""
    for line in MEDICINE_TABLE_PATH.read_text(encoding="utf-8").splitlines():
        if line.startswith("["):
            category = line.strip("[]")
        elif not line.startswith("#"):
            yield Medicine(category, *line.split("|"))


def _expand_strengths(strengths: str) -> list[str]:
    """Expand "5+10 5+20 mg" to ["5 mg / 10 mg", "5 mg / 20 mg"]."""
    match = _STRENGTHS.fullmatch(strengths)
    if match is None:
        raise ValueError(f"strengths must be amounts followed by a unit, got {strengths!r}")
    suffix = match[2] if match[2] == "%" else f" {match[2]}"
    return [
        " / ".join(amount + suffix for amount in amounts.split("+")) for amounts in match[1].split()
    ]


def _expand_medicine(medicine: Medicine) -> Iterator[dict[str, object]]:
    form = FORMS[medicine.form]
    base_price = (7 + zlib.crc32(medicine.generic_name.encode()) % 18) * form.price_factor
    offers = [("", supplier, 1 + index / 20) for index, supplier in enumerate(SUPPLIERS)]
    if medicine.brand_name:
        offers.append((medicine.brand_name, BRAND_SUPPLIER, BRAND_PRICE_FACTOR))

    for strength_index, strength in enumerate(_expand_strengths(medicine.strengths)):
        for pack_size in form.pack_sizes:
            pack = form.pack_template.format(pack_size)
            price = base_price * (1 + strength_index / 6) * pack_size**0.95
            for brand_name, supplier, price_factor in offers:
                yield {
                    "name": brand_name or medicine.generic_name.title(),
                    "generic_name": medicine.generic_name,
                    "brand_name": brand_name,
                    "strength": strength,
                    "dosage_form": form.dosage_form,
                    "route": form.route,
                    "pack": re.sub(r"^(1 \w+)s\b", r"\1", pack),
                    "rx_only": medicine.status != "otc",
                    "dea_schedule": "" if medicine.status in ("rx", "otc") else medicine.status,
                    "category": medicine.category,
                    "label_summary": medicine.purpose,
                    "price_cents": round(price * price_factor / 10) * 10,
                    "labeler": supplier,
                    "stock": 40 if brand_name else 500,
                }
