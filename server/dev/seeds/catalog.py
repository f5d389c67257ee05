from sqlalchemy import select

from dev.demo_catalog import load_demo_catalog
from dev.seeding import shared_seed
from ringwell.extensions import db
from ringwell.models.drug import Drug
from ringwell.services.catalog.search_index import analyze_catalog


@shared_seed(order=10)
def seed_catalog() -> None:
    """Load the demo catalogue, unless another one has been imported."""
    if db.session.scalar(select(Drug.id).limit(1)) is None:
        load_demo_catalog()
        analyze_catalog()
