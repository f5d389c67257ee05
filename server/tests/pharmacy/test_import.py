import csv
import io

import pytest
from sqlalchemy import select

from dev.demo_catalog import build_demo_csv
from ringwell.extensions import db
from ringwell.models.drug import Availability, Drug
from ringwell.services.catalog.reader import CatalogFileError, read_catalog
from tests.support.database import count_rows

HEADER = "sku,name,generic_name,strength,dosage_form,pack,rx_only,dea_schedule,category,price_cents"
AMLODIPINE = "A-1,Norvasc,amlodipine besylate,5 mg,tablet,30 tablets,true,,Heart,1604"
ASPIRIN = 'B-2,Aspirin,aspirin,81 mg,"tablet, chewable",36 tablets,false,,Pain,360'
CLEAN_FILE = f"{HEADER}\n{AMLODIPINE}\n{ASPIRIN}\n"


def read_text(text):
    return read_catalog(text.splitlines(keepends=True))


def rewrite_file(**writer_options):
    output = io.StringIO()
    csv.writer(output, **writer_options).writerows(csv.reader(CLEAN_FILE.splitlines()))
    return output.getvalue()


def get_drug(sku):
    db.session.expire_all()
    return db.session.scalars(select(Drug).filter_by(sku=sku)).one()


@pytest.fixture
def run_import(app, tmp_path):
    def run_command(text, *options, encoding="utf-8"):
        path = tmp_path / "catalog.csv"
        path.write_bytes(text.encode(encoding))
        return app.test_cli_runner().invoke(args=["catalog", "import", str(path), *options])

    return run_command


SPREADSHEET_FILES = {
    "crlf": CLEAN_FILE.replace("\n", "\r\n"),
    "semicolons": rewrite_file(delimiter=";"),
    "tabs": rewrite_file(delimiter="\t"),
    "all cells quoted": rewrite_file(quoting=csv.QUOTE_ALL),
    "header case": CLEAN_FILE.replace(HEADER, HEADER.replace("_", " ").title()),
    "title row": f"Price list,,,\n\n{CLEAN_FILE}",
    "blank rows": f"{HEADER}\n,,,,,,,,,\n{AMLODIPINE}\n\n{ASPIRIN}\n\n",
    "repeated header": f"{HEADER}\n{AMLODIPINE}\n{HEADER}\n{ASPIRIN}\n",
    "duplicate row": f"{CLEAN_FILE}{ASPIRIN}\n",
    "upper-case booleans": CLEAN_FILE.replace("true", "TRUE").replace("false", "FALSE"),
    "yes and no": CLEAN_FILE.replace("true", "yes").replace("false", "No"),
    "form in another case": CLEAN_FILE.replace(",tablet,", ",Tablet.,"),
    "padded cells": CLEAN_FILE.replace("Norvasc", " Norvasc\u00a0"),
    "thousands separator": CLEAN_FILE.replace("1604", '"1,604"'),
    "zero decimals": CLEAN_FILE.replace("1604", "1604.00"),
    "exponent with every digit": CLEAN_FILE.replace("1604", "1.604E+03"),
}


@pytest.mark.parametrize("text", SPREADSHEET_FILES.values(), ids=SPREADSHEET_FILES)
def test_spreadsheet_file_gives_the_same_rows(text):
    assert read_text(text).rows == read_text(CLEAN_FILE).rows


@pytest.mark.parametrize(
    ("cell", "replacement", "expected_problem"),
    [
        ("true", "", "line 2, column rx_only"),
        ("true", "maybe", "line 2, column rx_only"),
        ("rx_only", "rx", "the required column rx_only is missing"),
        ("dea_schedule", "schedule", "the required column dea_schedule is missing"),
        ("360", "3.60", "line 3, column price_cents"),
        ("360", "-360", "line 3, column price_cents"),
        ("1604", "1.60E+03", "line 2, column price_cents: .* scientific notation"),
        ("Norvasc", "", "line 2, column name"),
        ("Norvasc", "Nor\x00vasc", "line 2, column name"),
        ("A-1", "4.5E+10", "line 2, column sku"),
        ("B-2", "A-1", "line 3, column sku: 'A-1' is also on line 2"),
        (",Heart,1604", "", "line 2: has 8 cells"),
        (ASPIRIN, "Total,,,,,,,,,1604", "^line 3: names no medicine; delete it if it is a total"),
        ('chewable"', "chewable", "line 3: invalid CSV quoting"),
    ],
)
def test_bad_file_names_the_line_and_column(cell, replacement, expected_problem):
    with pytest.raises(CatalogFileError, match=expected_problem):
        read_text(CLEAN_FILE.replace(cell, replacement))


def test_categories_that_differ_in_case_are_one():
    rows = read_text(CLEAN_FILE.replace("Pain", "HEART")).rows

    assert [row["category"] for row in rows] == ["Heart", "Heart"]


def test_decomposed_accent_is_composed():
    assert read_text(CLEAN_FILE.replace("Norvasc", "Norve\u0301")).rows[0]["name"] == "Norv\u00e9"


def test_import_stores_the_rows_with_the_default_stock(run_import):
    result = run_import(CLEAN_FILE, "--default-stock", "7", encoding="utf-8-sig")

    drug = get_drug("A-1")
    assert "Added: 2" in result.output
    assert (drug.price, drug.stock, drug.rx_only) == (1604, 7, True)
    assert drug.active_ingredients == ["amlodipine"]


def test_second_import_updates_by_sku_and_keeps_the_stock(run_import):
    run_import(CLEAN_FILE, "--default-stock", "7")
    drug_id = get_drug("A-1").id

    result = run_import(CLEAN_FILE.replace("1604", "1700"), "--default-stock", "99")

    drug = get_drug("A-1")
    assert "Updated: 2" in result.output
    assert (drug.id, drug.price, drug.stock) == (drug_id, 1700, 7)


def test_stock_column_replaces_the_stock_where_it_has_a_value(run_import):
    run_import(CLEAN_FILE, "--default-stock", "7")

    run_import(f"{HEADER},stock\n{AMLODIPINE},0\n{ASPIRIN},\n")

    assert (get_drug("A-1").stock, get_drug("B-2").stock) == (0, 7)


def test_one_bad_row_imports_nothing(run_import):
    result = run_import(CLEAN_FILE.replace("false", ""))

    assert result.exit_code == 1
    assert "line 3, column rx_only" in result.output
    assert count_rows(Drug) == 0


def test_file_that_is_not_utf8_is_refused_with_the_fix(run_import):
    result = run_import(CLEAN_FILE.replace("Norvasc", "Norvasc®"), encoding="cp1252")

    assert 'save it as "CSV UTF-8"' in result.output


def test_controlled_and_unpriced_items_are_listed_but_not_for_sale(run_import):
    run_import(CLEAN_FILE.replace("true,", "true,CII").replace("360", ""))

    assert get_drug("A-1").availability is Availability.CONTROLLED
    assert get_drug("B-2").availability is Availability.UNAVAILABLE


def test_report_counts_the_skipped_lines_by_cause(run_import):
    result = run_import(f"Price list\n{CLEAN_FILE}\n\n")

    assert "Skipped lines (above the header): 1" in result.output
    assert "Skipped lines (blank): 2" in result.output


def test_demo_catalog_has_over_ten_thousand_valid_items():
    assert len(read_text(build_demo_csv()).rows) > 10_000
