"""Why a cart line cannot be ordered. The cart itself lives on the phone."""

import enum


class BlockCause(enum.StrEnum):
    CONTROLLED = "controlled"
    UNAVAILABLE = "unavailable"
    OUT_OF_STOCK = "out_of_stock"
    LOW_STOCK = "low_stock"
    PRESCRIPTION_REQUIRED = "prescription_required"
    PRESCRIPTION_EXPIRED = "prescription_expired"
    PRESCRIPTION_REVOKED = "prescription_revoked"
    PRESCRIPTION_USED = "prescription_used"
    PRESCRIPTION_EXCEEDED = "prescription_exceeded"
    OTHER_PRESCRIPTION = "other_prescription"
    OTHER_PACK_PRESCRIBED = "other_pack_prescribed"


class BlockRemedy(enum.StrEnum):
    CONSULT_DOCTOR = "consult_doctor"
    LOWER_QTY = "lower_qty"
    ORDER_SEPARATELY = "order_separately"
    REPLACE = "replace"
    REMOVE = "remove"
