"""A certificate authority that only the fake Sefin trusts, and A1 certificates issued by it."""

import secrets
from datetime import UTC, datetime, timedelta
from functools import cache

from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import BestAvailableEncryption, Encoding, pkcs12
from stdnum.br import cnpj

from invoices.certificates import CNPJ_OID, Credentials

CERTIFICATE_PASSWORD = "1234"
DER_OCTET_STRING_TAG = 0x04

# A fixed key, so that a stored certificate is still trusted after the server restarts.
AUTHORITY_KEY = ec.derive_private_key(20270108, ec.SECP256R1())
AUTHORITY_NAME = "Ditofeito development authority"
VALIDITY_START = datetime(2020, 1, 1, tzinfo=UTC)


def _build_name(common_name: str) -> x509.Name:
    return x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, common_name)])


def _start_certificate(
    common_name: str, key: rsa.RSAPublicKey | ec.EllipticCurvePublicKey, validity_days: int
) -> x509.CertificateBuilder:
    authority_id = x509.AuthorityKeyIdentifier.from_issuer_public_key(AUTHORITY_KEY.public_key())
    return (
        x509.CertificateBuilder()
        .subject_name(_build_name(common_name))
        .issuer_name(_build_name(AUTHORITY_NAME))
        .public_key(key)
        .serial_number(x509.random_serial_number())
        .not_valid_before(VALIDITY_START)
        .not_valid_after(datetime.now(UTC) + timedelta(days=validity_days))
        .add_extension(x509.SubjectKeyIdentifier.from_public_key(key), critical=False)
        .add_extension(authority_id, critical=False)
    )


@cache
def get_authority_pem() -> str:
    key_usage = x509.KeyUsage(
        digital_signature=False,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        key_cert_sign=True,
        crl_sign=True,
        encipher_only=False,
        decipher_only=False,
    )
    certificate = (
        _start_certificate(AUTHORITY_NAME, AUTHORITY_KEY.public_key(), validity_days=3650)
        .add_extension(x509.BasicConstraints(ca=True, path_length=0), critical=True)
        .add_extension(key_usage, critical=True)
        .sign(AUTHORITY_KEY, hashes.SHA256())
    )
    return certificate.public_bytes(Encoding.PEM).decode()


@cache
def _get_subject_key() -> rsa.RSAPrivateKey:
    """Generating an RSA key is slow, so the certificates of one process share it."""
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


def issue_credentials(
    common_name: str, alternative_name: x509.GeneralName, validity_days: int = 365
) -> Credentials:
    key = _get_subject_key()
    certificate = (
        _start_certificate(common_name, key.public_key(), validity_days)
        .add_extension(x509.SubjectAlternativeName([alternative_name]), critical=False)
        .sign(AUTHORITY_KEY, hashes.SHA256())
    )
    return Credentials(key, certificate, authorities=[])


def issue_company_credentials(tax_id: str, validity_days: int = 365) -> Credentials:
    encoded_tax_id = bytes([DER_OCTET_STRING_TAG, len(tax_id)]) + tax_id.encode()
    common_name = f"OFICINA AVENIDA LTDA:{tax_id}"
    return issue_credentials(common_name, x509.OtherName(CNPJ_OID, encoded_tax_id), validity_days)


def export_pkcs12(credentials: Credentials, password: str = CERTIFICATE_PASSWORD) -> bytes:
    encryption = BestAvailableEncryption(password.encode())
    return pkcs12.serialize_key_and_certificates(
        b"a1", credentials.private_key, credentials.certificate, None, encryption
    )


def generate_cnpj() -> str:
    base = f"{secrets.randbelow(10**8):08}0001"
    return f"{base}{cnpj.calc_check_digits(base)}"
