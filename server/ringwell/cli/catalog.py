"""`flask catalog`: loads the medicine catalogue."""

from pathlib import Path

import click
from flask.cli import AppGroup

from ringwell.extensions import db
from ringwell.models.drug import MAX_STOCK
from ringwell.services.catalog.importer import ImportResult, import_catalog
from ringwell.services.catalog.reader import CatalogFile, CatalogFileError, read_catalog
from ringwell.services.catalog.search_index import analyze_catalog

MAX_LISTED_PROBLEM_COUNT = 20

command_group = AppGroup("catalog", help="Manage the medicine catalogue.")


@command_group.command("import")
@click.argument("file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.option(
    "--default-stock",
    type=click.IntRange(0, MAX_STOCK),
    default=0,
    show_default=True,
    help="Stock of each new item for which FILE gives none.",
)
def import_file(file: Path, default_stock: int) -> None:
    """Add or update the items of a UTF-8 CSV FILE by SKU: all of them, or none."""
    catalog = _read_file(file)
    with click.progressbar(length=len(catalog.rows), label="Importing") as progress_bar:
        result = import_catalog(catalog, default_stock, progress_bar.update)
    analyze_catalog()
    db.session.commit()
    _print_report(catalog, result)


def _read_file(file: Path) -> CatalogFile:
    try:
        with file.open(encoding="utf-8-sig") as stream:
            return read_catalog(stream.readlines())
    except UnicodeDecodeError as error:
        problems = ['the file is not UTF-8; save it as "CSV UTF-8"']
        raise click.ClickException(_format_problems(problems)) from error
    except CatalogFileError as error:
        raise click.ClickException(_format_problems(error.problems)) from error


def _format_problems(problems: list[str]) -> str:
    lines = problems[:MAX_LISTED_PROBLEM_COUNT]
    if len(problems) > len(lines):
        lines.append(f"and {len(problems) - len(lines):,} more")
    return "\n  ".join(["Nothing was imported.", *lines])


def _print_report(catalog: CatalogFile, result: ImportResult) -> None:
    click.echo(f"Added: {result.added_count:,}")
    click.echo(f"Updated: {result.updated_count:,}")
    notices = {
        "Listed as unavailable (no price)": result.unpriced_count,
        "Listed as not sold (controlled substance)": result.controlled_count,
        **{f"Skipped lines ({cause})": n for cause, n in catalog.skipped_line_counts.items()},
    }
    for label, count in notices.items():
        if count:
            click.echo(f"{label}: {count:,}")
    if catalog.ignored_columns:
        click.echo(f"Ignored columns: {', '.join(catalog.ignored_columns)}")
