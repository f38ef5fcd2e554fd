"""The environment variables without which production does not start."""

from cryptography.fernet import Fernet

from config.env import env

REQUIRED_VARIABLES = [
    "DATABASE_URL",
    "REDIS_URL",
    "PUBLIC_URL",
    "SECRET_KEY",
    "FIELD_ENCRYPTION_KEY",
    "EMAIL_URL",
    "DEFAULT_FROM_EMAIL",
]
# A variable that turns a service on, and the others that the service then needs.
DEPENDENT_VARIABLES = {
    "GOOGLE_CLIENT_ID": ["GOOGLE_CLIENT_SECRET"],
    "APPLE_SERVICES_ID": ["APPLE_TEAM_ID", "APPLE_SIGN_IN_KEY_ID", "APPLE_SIGN_IN_PRIVATE_KEY"],
    "APP_STORE_KEY_ID": [
        "APP_STORE_ISSUER_ID",
        "APP_STORE_PRIVATE_KEY",
        "APP_STORE_APP_ID",
        "APP_STORE_ROOT_CERTIFICATE_PATHS",
    ],
    "GOOGLE_PLAY_SERVICE_ACCOUNT_PATH": ["GOOGLE_PLAY_PUSH_EMAIL"],
}
MIN_SECRET_KEY_LENGTH = 50


def find_environment_error() -> str | None:
    """Returns one line that names the missing or malformed variables, never their values."""
    if missing_names := _list_missing_variables():
        return f"Missing environment variables: {', '.join(missing_names)}."
    if len(env.str("SECRET_KEY")) < MIN_SECRET_KEY_LENGTH:
        return f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters."
    if not _is_fernet_key(env.str("FIELD_ENCRYPTION_KEY")):
        return "FIELD_ENCRYPTION_KEY must be 32 bytes in base64."
    public_url = env.url("PUBLIC_URL")
    if public_url.scheme != "https" or not public_url.hostname or public_url.path.strip("/"):
        return "PUBLIC_URL must be an https:// URL with no path."
    return None


def _list_missing_variables() -> list[str]:
    names = list(REQUIRED_VARIABLES)
    for name, dependent_names in DEPENDENT_VARIABLES.items():
        if env.str(name, default=""):
            names += dependent_names
    return [name for name in names if not env.str(name, default="")]


def _is_fernet_key(key: str) -> bool:
    try:
        Fernet(key)
    except ValueError:
        return False
    return True
