import uuid

from sqlalchemy import select

from dev.seeding import patient_seed
from ringwell.clock import get_now
from ringwell.extensions import db
from ringwell.models.manager_chat import ManagerMessage, ManagerSender
from ringwell.models.profile import Profile
from ringwell.models.staff import StaffMember, StaffRole
from ringwell.services import manager_chat, manager_threads


@patient_seed("chat", order=42)
def seed_manager_chat(profile: Profile) -> None:
    """Ask a question that the AI answers from the seeded data, and leave one unread staff reply."""
    manager_chat.send_patient_message(profile.id, id=uuid.uuid4(), text="How did I sleep?")
    thread = manager_threads.lock_thread(profile.id)
    thread.read_at = thread.last_message_at

    manager = db.session.scalars(select(StaffMember).filter_by(role=StaffRole.MANAGER)).first()
    first_name = profile.display_name.split()[0]
    reply = ManagerMessage(
        sender=ManagerSender.STAFF,
        staff_member=manager,
        text=f"Hello, {first_name}. I have looked at last night. Did you wake up at any point?",
    )
    manager_threads.append_message(thread, reply, get_now())
    thread.last_staff_message_at = reply.at
