import hashlib
import secrets


def generate_secret(byte_count: int = 32) -> str:
    """Return `byte_count` random bytes as hexadecimal text."""
    return secrets.token_hex(byte_count)


def hash_secret(secret: str) -> str:
    """Return the SHA-256 digest under which a random secret is stored. Not for passwords."""
    return hashlib.sha256(secret.encode()).hexdigest()
