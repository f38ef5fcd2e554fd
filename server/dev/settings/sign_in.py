"""Mail is printed to the terminal, and Apple and Google are replaced by dev/sign_in."""

from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from config.settings.accounts import APPLE_NATIVE_CLIENT_ID

EMAIL_BACKEND = "dev.sign_in.mailbox.TerminalEmailBackend"
SIGN_IN_THROTTLE_RATE = "10000/hour"
# Expo Go and the browser entry point cannot receive the app's own scheme.
OAUTH_RETURN_URL_PATTERN = (
    r"(ditofeito://|exp://[\w.:-]+/--/|http://(localhost|127\.0\.0\.1):\d+/)sign-in"
)
# The default policy would disconnect the browser entry point from its sign-in popup.
SECURE_CROSS_ORIGIN_OPENER_POLICY = None

_APPLE_PRIVATE_KEY = ec.generate_private_key(ec.SECP256R1()).private_bytes(
    Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()
)

SOCIALACCOUNT_ADAPTER = "dev.sign_in.adapter.LocalProviderAdapter"
SOCIALACCOUNT_PROVIDERS = {
    "google": {"APPS": [{"client_id": "local-google-client", "secret": "local-google-secret"}]},
    "apple": {
        "APPS": [
            {
                "client_id": client_id,
                "secret": "LOCALKEYID",
                "key": "LOCALTEAM",
                "settings": {"certificate_key": _APPLE_PRIVATE_KEY.decode(), "hidden": is_native},
            }
            for client_id, is_native in [
                ("app.ditofeito.web", False),
                (APPLE_NATIVE_CLIENT_ID, True),
            ]
        ],
    },
}
