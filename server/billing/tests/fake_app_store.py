"""A local App Store: a certificate chain of Apple's shape, and the subscription status route."""

import base64
import json
from datetime import timedelta
from uuid import uuid4

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec
from django.utils import timezone
from werkzeug import Response

BUNDLE_ID = "app.ditofeito"
APP_ID = 1234
REFERENCE = "2000000001"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
LEAF_OID = "1.2.840.113635.100.6.11.1"


def export_private_key(key):
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()


def get_timestamp_ms(days_from_now=0):
    return int((timezone.now() + timedelta(days=days_from_now)).timestamp() * 1000)


def issue_certificate(name, issuer=None, marker_oid=None):
    """Returns `(certificate, key)`. `issuer` is such a pair, or None for a root."""
    key = ec.generate_private_key(ec.SECP256R1())
    subject = x509.Name.from_rfc4514_string(f"CN={name}")
    issuer_name, issuer_key = (issuer[0].subject, issuer[1]) if issuer else (subject, key)
    is_authority = marker_oid != LEAF_OID
    key_usage = x509.KeyUsage(
        digital_signature=not is_authority,
        key_cert_sign=is_authority,
        crl_sign=is_authority,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        encipher_only=False,
        decipher_only=False,
    )
    builder = (
        x509.CertificateBuilder()
        .subject_name(subject)
        .issuer_name(issuer_name)
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(timezone.now() - timedelta(days=1))
        .not_valid_after(timezone.now() + timedelta(days=365))
        .add_extension(x509.BasicConstraints(ca=is_authority, path_length=None), critical=True)
        .add_extension(key_usage, critical=True)
        .add_extension(x509.SubjectKeyIdentifier.from_public_key(key.public_key()), critical=False)
        .add_extension(
            x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer_key.public_key()),
            critical=False,
        )
    )
    if marker_oid:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), b"\x05\x00")
        builder = builder.add_extension(marker, critical=False)
    return builder.sign(issuer_key, hashes.SHA256()), key


class FakeAppStore:
    name = "app_store"

    def __init__(self, account_token):
        root = issue_certificate("Root")
        intermediate = issue_certificate("Intermediate", root, INTERMEDIATE_OID)
        leaf = issue_certificate("Leaf", intermediate, LEAF_OID)
        self.chain = [
            certificate.public_bytes(serialization.Encoding.DER)
            for certificate, _ in (leaf, intermediate, root)
        ]
        self.signing_key = jwt.Key.load(leaf[1], "ES256")
        self.api_key = ec.generate_private_key(ec.SECP256R1())
        self.account_token = account_token
        self.environment = "Production"
        self.is_available = True

    def set_subscription(self, state="active", plan="pro", period="month", days_left=30):
        """Returns the token that the phone would post."""
        self.status = {
            "active": 1,
            "cancelled": 1,
            "expired": 2,
            "on_hold": 3,
            "grace": 4,
            "refunded": 5,
        }[state]
        shared_fields = {
            "originalTransactionId": REFERENCE,
            "productId": f"{BUNDLE_ID}.{plan}.{period}",
            "environment": self.environment,
        }
        self.transaction = shared_fields | {
            "bundleId": BUNDLE_ID,
            "expiresDate": get_timestamp_ms(-5 if state == "grace" else days_left),
        }
        self.renewal = shared_fields | {
            "autoRenewProductId": shared_fields["productId"],
            "autoRenewStatus": int(state in ("active", "grace", "on_hold")),
        }
        if self.account_token:
            self.transaction["appAccountToken"] = str(self.account_token)
        if state == "grace":
            self.renewal["gracePeriodExpiresDate"] = get_timestamp_ms(days_left)
        return self.sign_payload(self.transaction)

    def schedule_downgrade(self, plan):
        self.renewal["autoRenewProductId"] = f"{BUNDLE_ID}.{plan}.month"

    def sign_payload(self, payload):
        headers = {"x5c": [base64.b64encode(certificate).decode() for certificate in self.chain]}
        claims = payload | {"signedDate": get_timestamp_ms()}
        return jwt.encode(claims, self.signing_key, "ES256", headers)

    def describe_app(self):
        return {"environment": self.environment, "bundleId": BUNDLE_ID, "appAppleId": APP_ID}

    def build_notification(self):
        return {
            "notificationType": "DID_RENEW",
            "notificationUUID": str(uuid4()),
            "version": "2.0",
            "data": self.describe_app()
            | {"signedTransactionInfo": self.sign_payload(self.transaction)},
        }

    def send_notification(self, client, notification=None):
        body = {"signedPayload": self.sign_payload(notification or self.build_notification())}
        return client.post("/billing/app-store/notifications", body, "application/json")

    def build_status_response(self):
        item = {
            "status": self.status,
            "originalTransactionId": REFERENCE,
            "signedTransactionInfo": self.sign_payload(self.transaction),
            "signedRenewalInfo": self.sign_payload(self.renewal),
        }
        return self.describe_app() | {"data": [{"lastTransactions": [item]}]}

    def handle_request(self, request):
        public_key = jwt.Key.load(self.api_key.public_key(), "ES256")
        jwt.decode(
            request.authorization.token, public_key, ["ES256"], audience="appstoreconnect-v1"
        )
        if not self.is_available:
            return Response(status=500)
        if request.path != f"/{self.environment}/inApps/v1/subscriptions/{REFERENCE}":
            return Response(status=404)
        return Response(json.dumps(self.build_status_response()), content_type="application/json")
