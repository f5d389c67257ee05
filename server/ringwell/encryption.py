"""Encryption at rest and keyed hashes."""

import hmac
from functools import cache

from cryptography.fernet import Fernet, MultiFernet

from ringwell.config import get_settings


@cache
def _create_cipher(keys: tuple[str, ...]) -> MultiFernet:
    return MultiFernet([Fernet(key) for key in keys])


def get_cipher() -> MultiFernet:
    return _create_cipher(tuple(get_settings().encryption_keys))


def encrypt_bytes(plaintext: bytes) -> bytes:
    return get_cipher().encrypt(plaintext)


def decrypt_bytes(ciphertext: bytes) -> bytes:
    return get_cipher().decrypt(ciphertext)


def compute_keyed_hash(text: str) -> str:
    """Return the hexadecimal HMAC-SHA256 of `text` under SECRET_KEY."""
    return hmac.new(get_settings().secret_key.encode(), text.encode(), "sha256").hexdigest()
