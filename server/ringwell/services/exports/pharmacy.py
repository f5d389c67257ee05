from sqlalchemy import select
from sqlalchemy.orm import selectinload

from ringwell.extensions import db
from ringwell.models.order import Order
from ringwell.models.profile import Profile
from ringwell.schemas.address import AddressSchema
from ringwell.schemas.order import OrderSchema
from ringwell.services.addresses import list_addresses
from ringwell.services.export_archive import ExportArchive


def write_export(archive: ExportArchive, profile: Profile) -> None:
    archive.add_json("addresses.json", AddressSchema(many=True).dump(list_addresses(profile.id)))

    orders = db.session.scalars(
        select(Order)
        .options(selectinload(Order.address), selectinload(Order.pending_payment))
        .filter_by(user_id=profile.id)
        .order_by(Order.created_at)
    )
    archive.add_json("orders.json", OrderSchema(many=True).dump(orders))
