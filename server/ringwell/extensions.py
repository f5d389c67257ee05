"""Flask extensions, created unbound and attached by `create_app`."""

import enum
from datetime import datetime

from flask import g
from flask_jwt_extended import JWTManager
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_migrate import Migrate
from flask_socketio import SocketIO
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import DateTime, Enum, MetaData, Text
from sqlalchemy.orm import DeclarativeBase

from ringwell.config import get_settings
from ringwell.smtp import VerifiedMail

NAMING_CONVENTION = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "pk": "pk_%(table_name)s",
}


def list_enum_values(enum_class: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    """The base of all models. A `StrEnum` column stores the member's value as text."""

    metadata = MetaData(naming_convention=NAMING_CONVENTION)
    type_annotation_map = {  # noqa: RUF012
        datetime: DateTime(timezone=True),
        str: Text,
        enum.StrEnum: Enum(
            enum.StrEnum, native_enum=False, length=32, values_callable=list_enum_values
        ),
    }


def get_rate_limit_key() -> str:
    """Return the signed-in account's id, or the client address of an anonymous request."""
    auth_session = g.get("auth_session")
    if auth_session is None:
        return get_remote_address()
    return str(auth_session.user_id or auth_session.staff_id)


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})
migrate = Migrate()
jwt = JWTManager()
mail = VerifiedMail()
socketio = SocketIO()
limiter = Limiter(get_rate_limit_key, default_limits=[lambda: get_settings().default_rate_limit])
limit_codes_per_address = limiter.shared_limit(
    lambda: get_settings().code_rate_limit_per_address, scope="codes"
)
