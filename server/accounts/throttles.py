from django.conf import settings

from core.throttles import NetworkThrottle


class SignInThrottle(NetworkThrottle):
    """Counts sign-in calls by client network. `email_codes` has the limits by email address."""

    scope = "sign_in"

    def get_rate(self) -> str:
        return str(settings.SIGN_IN_THROTTLE_RATE)
