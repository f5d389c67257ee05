"""The simulated care team, which acts only through the staff API."""

import contextvars
import time
import uuid
from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

import structlog
from flask import Flask, current_app
from sqlalchemy import select

from ringwell.extensions import db
from ringwell.models.auth import AuthSession
from ringwell.models.staff import StaffMember, StaffRole
from ringwell.services.sessions import renew_session, start_session

STEP_INTERVAL_SECONDS = 8

# Takes the patient to act for, or None for every patient.
Action = Callable[[uuid.UUID | None], None]

logger = structlog.get_logger()


@dataclass
class SimulationState:
    is_automatic: bool = True


simulation_state = SimulationState()
actions: dict[str, Action] = {}
automatic_actions: list[Action] = []


def care_team_action(*, is_automatic: bool) -> Callable[[Action], Action]:
    """Offer the function as `POST /dev/care-team/<its name>`, and optionally run it on a timer."""

    def register_action(action: Action) -> Action:
        actions[action.__name__] = action
        if is_automatic:
            automatic_actions.append(action)
        return action

    return register_action


class StaffClient:
    """Calls the staff API in this process, signed in as one staff member."""

    def __init__(self, staff_member: StaffMember) -> None:
        auth_session = db.session.scalar(select(AuthSession).filter_by(staff_id=staff_member.id))
        token = renew_session(auth_session) if auth_session else start_session(staff_member)
        self._headers = {"Authorization": f"Bearer {token}"}
        self._client = current_app.test_client()

    def send_request(self, method: str, path: str, body: object = None) -> Any:
        # An empty context gives the request its own application context and database session.
        response = contextvars.Context().run(
            self._client.open, path, method=method, json=body, headers=self._headers
        )
        if response.status_code >= 400:
            raise RuntimeError(f"{method} {path} answered {response.status_code}: {response.text}")
        return response.get_json(silent=True)


def create_staff_client(role: StaffRole) -> StaffClient:
    statement = select(StaffMember).filter_by(role=role).order_by(StaffMember.phone).limit(1)
    return StaffClient(db.session.scalars(statement).one())


def run_care_team(app: Flask) -> None:
    while True:
        time.sleep(STEP_INTERVAL_SECONDS)
        for action in automatic_actions if simulation_state.is_automatic else []:
            with app.app_context():
                try:
                    action(None)
                except Exception:
                    logger.exception("care_team_action_failed", action=action.__name__)
