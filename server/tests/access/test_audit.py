"""Walks every read of a patient's data by a viewer or by staff, and expects an audit entry."""

from sqlalchemy import select, update

from dev.settings import ACCOUNTS
from ringwell.extensions import db
from ringwell.models.audit import AuditEntry
from ringwell.models.consultation import Consultation, ConsultationState
from ringwell.models.order import Order, OrderState
from ringwell.models.staff import StaffRole
from ringwell.services.profiles import find_profile
from tests.access.operations import list_operations
from tests.factories.accounts import ShareGrantFactory, StaffMemberFactory
from tests.factories.consult import ConsultationFactory, DoctorFactory
from tests.support.clients import create_client
from tests.support.database import count_rows
from tests.support.sample_patient import create_complete_patient, find_resource_ids

MANAGER_PREFIXES = ("/staff/alerts", "/staff/patients", "/staff/records", "/staff/work-queue")


def test_every_read_by_a_viewer_or_staff_is_audited(app):
    patient = create_complete_patient()
    db.session.execute(update(Consultation).values(state=ConsultationState.ACTIVE))
    db.session.execute(
        update(Order).filter_by(state=OrderState.DELIVERED).values(state=OrderState.SHIPPED)
    )
    db.session.commit()
    resource_ids = find_resource_ids(patient) | {
        "patient_id": patient.id,
        "order_id": db.session.scalar(select(Order.id).where(Order.paid_at.is_not(None))),
    }
    consultation = db.session.get_one(Consultation, resource_ids["consultation_id"])
    readers_by_prefixes = {
        "/shared-patients": find_profile(ACCOUNTS["viewer"]["phone"]),
        MANAGER_PREFIXES: StaffMemberFactory(),
        "/staff/consultations": consultation.doctor.staff_member,
        "/staff/orders": StaffMemberFactory(role=StaffRole.PHARMACIST),
    }

    unaudited_ids = []
    for prefixes, reader in readers_by_prefixes.items():
        client = create_client(reader)
        for operation in list_operations():
            if operation.method == "GET" and operation.path.startswith(prefixes):
                entry_count = count_rows(AuditEntry, user_id=patient.id)
                assert operation.send_request(client, resource_ids).status_code == 200, operation
                if count_rows(AuditEntry, user_id=patient.id) == entry_count:
                    unaudited_ids.append(operation.id)

    assert unaudited_ids == []


def test_doctor_queue_audits_a_patient_with_two_consultations_once(patient):
    doctor = DoctorFactory()
    ConsultationFactory.create_batch(
        2, user_id=patient.id, doctor=doctor, state=ConsultationState.WAITING
    )

    create_client(doctor.staff_member).get("/staff/consultations")

    assert count_rows(AuditEntry, user_id=patient.id, staff_id=doctor.id) == 1


def test_dashboard_read_with_only_the_reports_scope_is_audited(patient):
    viewer = ShareGrantFactory(owner=patient, scopes=["reports"]).viewer

    create_client(viewer).get(f"/shared-patients/{patient.id}/home")

    assert count_rows(AuditEntry, user_id=patient.id, resource="profile") == 1
