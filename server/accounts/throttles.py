from django.conf import settings
from rest_framework.throttling import AnonRateThrottle


class SignInThrottle(AnonRateThrottle):
    """Counts sign-in calls by client address. `email_codes` has the limits by email address."""

    scope = "sign_in"

    def get_rate(self) -> str:
        return str(settings.SIGN_IN_THROTTLE_RATE)
