from dev.demo_catalog import load_demo_catalog
from dev.seeding import shared_seed
from ringwell.services.catalog.search_index import analyze_catalog


@shared_seed(order=10)
def seed_catalog() -> None:
    load_demo_catalog()
    analyze_catalog()
