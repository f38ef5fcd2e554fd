"""The ICP-Brasil A1 certificate, which signs documents and authenticates the TLS connection."""

import secrets
import ssl
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

from cryptography import x509
from cryptography.exceptions import UnsupportedAlgorithm
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric.rsa import RSAPrivateKey
from cryptography.hazmat.primitives.serialization import Encoding, PrivateFormat, pkcs12
from django.utils import timezone

from core.encryption import decrypt_secret, encrypt_secret
from core.errors import ApplicationError
from core.identifiers import is_valid_tax_id

CNPJ_OID = x509.ObjectIdentifier("2.16.76.1.3.3")
CNPJ_LENGTH = 14
# The branches of a company share the first characters of the CNPJ, and one certificate.
CNPJ_ROOT_LENGTH = 8


@dataclass(frozen=True)
class Credentials:
    private_key: RSAPrivateKey
    certificate: x509.Certificate
    authorities: list[x509.Certificate]

    def export_pem(self, encryption: serialization.KeySerializationEncryption) -> bytes:
        key_pem = self.private_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, encryption)
        chain = [self.certificate, *self.authorities]
        return key_pem + b"".join(certificate.public_bytes(Encoding.PEM) for certificate in chain)

    def load_into(self, context: ssl.SSLContext) -> None:
        """`ssl` reads a key only from a file, so it is written under a single-use password."""
        password = secrets.token_hex().encode()
        with TemporaryDirectory() as directory:
            path = Path(directory, "client.pem")
            path.write_bytes(self.export_pem(serialization.BestAvailableEncryption(password)))
            context.load_cert_chain(path, password=password)


def parse_pkcs12(content: bytes, password: str) -> Credentials:
    try:
        key, certificate, authorities = pkcs12.load_key_and_certificates(content, password.encode())
    except (ValueError, UnsupportedAlgorithm) as error:
        message = "`file` is not PKCS#12, or `password` does not open it."
        raise ApplicationError("certificate_unreadable", message) from error
    if not isinstance(key, RSAPrivateKey) or certificate is None:
        message = "`file` has no RSA private key with its certificate."
        raise ApplicationError("certificate_key_missing", message)
    return Credentials(key, certificate, authorities)


def check_validity_period(certificate: x509.Certificate) -> None:
    start, end = certificate.not_valid_before_utc, certificate.not_valid_after_utc
    if not start <= timezone.now() <= end:
        message = f"The certificate is valid from {start} to {end}."
        raise ApplicationError("certificate_expired", message)


def read_tax_id(certificate: x509.Certificate) -> str:
    for extension in certificate.extensions:
        if not isinstance(extension.value, x509.SubjectAlternativeName):
            continue
        for name in extension.value.get_values_for_type(x509.OtherName):
            # The value is a DER string whose type varies by authority; its content is at the end.
            tax_id = name.value[-CNPJ_LENGTH:].decode("latin-1")
            if name.type_id == CNPJ_OID and tax_id.isalnum() and is_valid_tax_id(tax_id):
                return tax_id
    message = f"The certificate has no CNPJ in otherName {CNPJ_OID.dotted_string}."
    raise ApplicationError("certificate_cnpj_missing", message)


def read_holder_name(certificate: x509.Certificate) -> str:
    """The common name of an e-CNPJ has the form `COMPANY NAME:CNPJ`."""
    names = certificate.subject.get_attributes_for_oid(x509.NameOID.COMMON_NAME)
    return str(names[0].value).rsplit(":", 1)[0] if names else ""


def is_same_company(tax_id: str, other_tax_id: str) -> bool:
    return tax_id[:CNPJ_ROOT_LENGTH] == other_tax_id[:CNPJ_ROOT_LENGTH]


def encrypt_credentials(credentials: Credentials) -> str:
    return encrypt_secret(credentials.export_pem(serialization.NoEncryption()))


def decrypt_credentials(encrypted_pem: str) -> Credentials:
    pem = decrypt_secret(encrypted_pem)
    # The key was validated at upload, and the ciphertext is authenticated.
    key = serialization.load_pem_private_key(pem, None, unsafe_skip_rsa_key_validation=True)
    assert isinstance(key, RSAPrivateKey)
    certificate, *authorities = x509.load_pem_x509_certificates(pem)
    return Credentials(key, certificate, authorities)
