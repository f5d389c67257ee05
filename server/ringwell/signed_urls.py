"""Short-lived URLs that grant access to one path without a token."""

import hmac

from ringwell.clock import get_now
from ringwell.config import get_settings
from ringwell.encryption import compute_keyed_hash

# A URL is valid for one to two windows. It is constant within a window, so that a refetched list
# does not make the app download its images again.
WINDOW_SECONDS = 15 * 60


def _compute_signature(path: str, expires: int) -> str:
    return compute_keyed_hash(f"url:{path}:{expires}")


def create_signed_url(path: str) -> str:
    expires = (int(get_now().timestamp()) // WINDOW_SECONDS + 2) * WINDOW_SECONDS
    signature = _compute_signature(path, expires)
    return f"{get_settings().public_url}{path}?expires={expires}&signature={signature}"


def is_valid_signature(path: str, expires: int, signature: str) -> bool:
    expected = _compute_signature(path, expires)
    is_authentic = hmac.compare_digest(signature.encode(), expected.encode())
    return is_authentic and get_now().timestamp() < expires
