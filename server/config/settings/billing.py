"""Credentials of the app stores. A store with no key is turned off."""

from config.env import env

# The bundle identifier on iOS and the package name on Android.
STORE_APPLICATION_ID = "app.ditofeito"

APP_STORE_CHECKS_REVOCATION = True
APP_STORE_KEY_ID = env.str("APP_STORE_KEY_ID", default="")
if APP_STORE_KEY_ID:
    APP_STORE_ISSUER_ID = env.str("APP_STORE_ISSUER_ID")
    APP_STORE_PRIVATE_KEY = env.str("APP_STORE_PRIVATE_KEY", multiline=True)
    APP_STORE_APP_ID = env.int("APP_STORE_APP_ID")
    APP_STORE_ROOT_CERTIFICATE_PATHS = env.list("APP_STORE_ROOT_CERTIFICATE_PATHS")

GOOGLE_PLAY_API_URL = "https://androidpublisher.googleapis.com"
GOOGLE_PLAY_PUSH_CERTIFICATES_URL = "https://www.googleapis.com/oauth2/v1/certs"
GOOGLE_PLAY_SERVICE_ACCOUNT_PATH = env.str("GOOGLE_PLAY_SERVICE_ACCOUNT_PATH", default="")
if GOOGLE_PLAY_SERVICE_ACCOUNT_PATH:
    GOOGLE_PLAY_PUSH_EMAIL = env.str("GOOGLE_PLAY_PUSH_EMAIL")

# The operator's name and contact address, shown on the terms and privacy pages.
OPERATOR_CONTACT = env.str("OPERATOR_CONTACT", default="")
