"""Sessions, sign-in limits and OAuth providers. A provider with no client id is turned off."""

from datetime import timedelta
from typing import Any

from config.env import env

AUTH_USER_MODEL = "accounts.User"

SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=15),
    # Each refresh restarts it, so only a phone that is unused for this long signs in again.
    "REFRESH_TOKEN_LIFETIME": timedelta(days=180),
}

EMAIL_TIMEOUT = 15
SIGN_IN_THROTTLE_RATE = env.str("SIGN_IN_THROTTLE_RATE", default="120/hour")
# The app URLs to which the OAuth callback may relay an authorization code.
OAUTH_RETURN_URL_PATTERN = r"ditofeito://sign-in"

ACCOUNT_LOGIN_METHODS = {"email"}
ACCOUNT_SIGNUP_FIELDS = ["email*"]
ACCOUNT_USER_MODEL_USERNAME_FIELD = None

SOCIALACCOUNT_ADAPTER = "accounts.providers.ProviderAdapter"
SOCIALACCOUNT_PROVIDERS: dict[str, Any] = {}

if _google_client_id := env.str("GOOGLE_CLIENT_ID", default=""):
    SOCIALACCOUNT_PROVIDERS["google"] = {
        "APPS": [{"client_id": _google_client_id, "secret": env.str("GOOGLE_CLIENT_SECRET")}],
    }

# The client id of native sign-in on iOS, which is the app's bundle identifier.
APPLE_NATIVE_CLIENT_ID = "app.ditofeito"

if _apple_services_id := env.str("APPLE_SERVICES_ID", default=""):
    SOCIALACCOUNT_PROVIDERS["apple"] = {
        "APPS": [
            {
                "client_id": client_id,
                "secret": env.str("APPLE_SIGN_IN_KEY_ID"),
                "key": env.str("APPLE_TEAM_ID"),
                "settings": {
                    "certificate_key": env.str("APPLE_SIGN_IN_PRIVATE_KEY", multiline=True),
                    "hidden": client_id == APPLE_NATIVE_CLIENT_ID,
                },
            }
            for client_id in (_apple_services_id, APPLE_NATIVE_CLIENT_ID)
        ],
    }
