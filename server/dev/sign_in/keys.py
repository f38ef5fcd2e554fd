"""The local provider's signing key, in the formats in which Apple and Google publish theirs."""

from datetime import timedelta
from functools import cache
from typing import Any

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import rsa
from django.utils import timezone
from jwt.algorithms import RSAAlgorithm

KEY_ID = "local-key"


@cache
def get_signing_key() -> rsa.RSAPrivateKey:
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


def sign_identity_token(claims: dict[str, Any]) -> str:
    return jwt.encode(claims, get_signing_key(), "RS256", headers={"kid": KEY_ID})


def build_key_set() -> dict[str, Any]:
    key = RSAAlgorithm.to_jwk(get_signing_key().public_key(), as_dict=True)
    return {"keys": [{**key, "kid": KEY_ID, "alg": "RS256"}]}


def build_certificates() -> dict[str, str]:
    name = x509.Name.from_rfc4514_string("CN=Local provider")
    certificate = x509.CertificateBuilder(
        issuer_name=name,
        subject_name=name,
        public_key=get_signing_key().public_key(),
        serial_number=x509.random_serial_number(),
        not_valid_before=timezone.now(),
        not_valid_after=timezone.now() + timedelta(days=1),
    ).sign(get_signing_key(), hashes.SHA256())
    return {KEY_ID: certificate.public_bytes(serialization.Encoding.PEM).decode()}
