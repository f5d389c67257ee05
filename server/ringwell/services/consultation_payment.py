"""A consultation as the payment service's `Payable`."""

import uuid
from dataclasses import dataclass
from datetime import datetime

from ringwell.errors import ApiError
from ringwell.models.consultation import Consultation, ConsultationState
from ringwell.models.payment import Payment
from ringwell.services.consultation_state import lock_consultation, set_state
from ringwell.services.doctors import check_doctor_available
from ringwell.services.payables import Payable


@dataclass(frozen=True)
class PayableConsultation:
    consultation: Consultation

    def reserve_purchase(self) -> int:
        if self.consultation.state is not ConsultationState.UNPAID:
            raise ApiError(
                409, "consultation_not_payable", "This consultation has ended and cannot be paid."
            )
        check_doctor_available(self.consultation.doctor)
        return self.consultation.fee

    def release_purchase(self) -> None:
        """A consultation reserves nothing but credits, which the payment itself holds."""

    def mark_paid(self, payment: Payment, now: datetime) -> None:
        self.consultation.payment_id = payment.id
        self.consultation.credits_used = payment.credits_used
        self.consultation.paid_at = now
        set_state(self.consultation, ConsultationState.WAITING, now)


def lock_payable_consultation(consultation_id: uuid.UUID) -> Payable:
    return PayableConsultation(lock_consultation(consultation_id))
