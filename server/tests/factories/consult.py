from datetime import timedelta

import factory

from ringwell.clock import get_now
from ringwell.models.consultation import Consultation, ConsultationState
from ringwell.models.doctor import ConditionArea, Doctor
from ringwell.models.prescription import Prescription, PrescriptionItem
from ringwell.models.staff import StaffRole
from tests.factories.accounts import StaffMemberFactory
from tests.factories.base import BaseFactory
from tests.factories.pharmacy import DrugFactory


class DoctorFactory(BaseFactory):
    class Meta:
        model = Doctor

    staff_member = factory.SubFactory(
        StaffMemberFactory, name="Dr. Ada Okafor", role=StaffRole.DOCTOR
    )
    title = "Cardiologist"
    areas = factory.LazyFunction(lambda: [ConditionArea.HEART])
    fee = 1800
    online = True


class ConsultationFactory(BaseFactory):
    """A consultation without a payment, by default unpaid. Pass `user_id`."""

    class Meta:
        model = Consultation

    doctor = factory.SubFactory(DoctorFactory)
    complaint = "My blood pressure is higher in the mornings."
    fee = factory.SelfAttribute("doctor.fee")
    state = ConsultationState.UNPAID
    paid_at = factory.LazyAttribute(
        lambda consultation: None if consultation.state == ConsultationState.UNPAID else get_now()
    )


class PrescriptionFactory(BaseFactory):
    """A prescription for `qty` packs of `drug`, from a closed consultation. Pass `user_id`."""

    class Meta:
        model = Prescription

    class Params:
        consultation = factory.SubFactory(
            ConsultationFactory,
            user_id=factory.SelfAttribute("..user_id"),
            state=ConsultationState.CLOSED,
            closed_at=factory.LazyFunction(get_now),
        )
        drug = factory.SubFactory(DrugFactory)
        qty = 1

    consultation_id = factory.SelfAttribute("consultation.id")
    doctor = factory.SelfAttribute("consultation.doctor")
    issued_at = factory.LazyFunction(get_now)
    expires_at = factory.LazyAttribute(lambda row: row.issued_at + timedelta(days=3))
    items = factory.LazyAttribute(
        lambda row: [PrescriptionItem(drug=row.drug, qty=row.qty, dose="One tablet each morning")]
    )
