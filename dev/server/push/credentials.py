from functools import cache

import jwt
from cryptography.hazmat.primitives.serialization import (
    Encoding,
    PublicFormat,
    load_pem_private_key,
)


@cache
def derive_public_key(private_key_pem: str, algorithm: str) -> jwt.Key:
    """Return the half of the key pair that Apple or Google would hold."""
    public_key = load_pem_private_key(private_key_pem.encode(), None).public_key()
    public_pem = public_key.public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo)
    return jwt.Key.load(public_pem, algorithm)
