"""Re-encrypts stored data with the first of ENCRYPTION_KEYS, while the server runs."""

from contextlib import suppress
from typing import Any

from sqlalchemy import Table, bindparam, select, tuple_, update

from ringwell.encryption import get_cipher
from ringwell.extensions import db
from ringwell.gateways import get_gateways
from ringwell.models.base import EncryptedText
from ringwell.models.image import Image, ImageVariant
from ringwell.services.images import get_storage_name

BATCH_SIZE = 500


def reencrypt_table(table: Table) -> int:
    """Rewrite the encrypted columns of `table` in locked batches, and return the row count."""
    encrypted_columns = [column for column in table.c if isinstance(column.type, EncryptedText)]
    if not encrypted_columns:
        return 0
    key_columns = list(table.primary_key)
    first_batch = (
        select(*[column.label(f"key_{column.name}") for column in key_columns], *encrypted_columns)
        .order_by(*key_columns)
        .limit(BATCH_SIZE)
        .with_for_update(key_share=True)
    )
    rewrite = update(table).where(
        *[column == bindparam(f"key_{column.name}") for column in key_columns]
    )

    row_count = 0
    batch = first_batch
    while rows := db.session.execute(batch).all():
        parameters: list[dict[str, Any]] = [row._asdict() for row in rows]
        db.session.execute(rewrite, parameters)
        db.session.commit()
        row_count += len(rows)
        batch = first_batch.where(tuple_(*key_columns) > rows[-1][: len(key_columns)])
    return row_count


def reencrypt_rows() -> int:
    return sum(reencrypt_table(table) for table in db.metadata.sorted_tables)


def reencrypt_images() -> int:
    storage = get_gateways().storage
    image_ids = db.session.scalars(select(Image.id)).all()
    for image_id in image_ids:
        # The lock keeps a concurrent deletion from being followed by this write.
        if db.session.get(Image, image_id, with_for_update={"read": True}) is not None:
            for variant in ImageVariant:
                name = get_storage_name(image_id, variant)
                # The row of an interrupted upload has no files.
                with suppress(FileNotFoundError):
                    storage.write_file(name, get_cipher().rotate(storage.read_file(name)))
        db.session.commit()
    return len(image_ids)
