"""A download of everything that is stored about one person."""

import uuid
from datetime import timedelta
from tempfile import TemporaryFile
from typing import IO
from zipfile import ZIP_DEFLATED, ZipFile

from itsdangerous import BadData, URLSafeTimedSerializer

from ringwell.access import find_active_session
from ringwell.config import get_settings
from ringwell.discovery import import_submodules
from ringwell.errors import ApiError
from ringwell.models.auth import AuthSession
from ringwell.models.profile import Profile
from ringwell.services import exports
from ringwell.services.export_archive import ExportArchive

LINK_LIFETIME = timedelta(minutes=5)


def create_serializer() -> URLSafeTimedSerializer:
    return URLSafeTimedSerializer(get_settings().secret_key, salt="data-export")


def create_export_url(auth_session: AuthSession) -> str:
    """Return a URL that the phone's browser can open without the session token."""
    return f"{get_settings().public_url}/exports/{create_serializer().dumps(str(auth_session.id))}"


def authenticate_export_token(token: str) -> Profile:
    """Return the account of `token`, while both the link and its session are live."""
    message = "This download link no longer works. Please ask for a new one in Ringwell."
    expired_error = ApiError(404, "link_expired", message)
    try:
        session_id = create_serializer().loads(token, max_age=int(LINK_LIFETIME.total_seconds()))
    except BadData:
        raise expired_error from None
    auth_session = find_active_session(uuid.UUID(session_id))
    if auth_session is None or auth_session.profile is None:
        raise expired_error
    return auth_session.profile


def build_export(profile: Profile) -> IO[bytes]:
    """Return the ZIP file as a nameless temporary file, which closing it removes."""
    stream = TemporaryFile()  # noqa: SIM115
    with ZipFile(stream, "w", ZIP_DEFLATED) as zip_file:
        archive = ExportArchive(zip_file)
        for section in import_submodules(exports):
            section.write_export(archive, profile)
    stream.seek(0)
    return stream
