import secrets
import uuid

from django.contrib.auth.base_user import AbstractBaseUser
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

MAX_NAME_LENGTH = 120


class User(AbstractBaseUser):
    """A person who signs in. There are no passwords: sign-in is by email code or provider."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    email = models.EmailField(unique=True)
    name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    created_at = models.DateTimeField(auto_now_add=True)

    USERNAME_FIELD = "email"


class DeviceSession(models.Model):
    """One phone's sign-in to one workspace. Deleting the row revokes its refresh tokens."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    member = models.ForeignKey("workspaces.Member", models.CASCADE, related_name="device_sessions")
    # The number of rotations so far. A refresh token carries the value at which it was issued.
    generation = models.PositiveIntegerField(default=0)
    refreshed_at = models.DateTimeField(default=timezone.now, db_index=True)

    def __str__(self) -> str:
        return f"DeviceSession {self.id}"


class EmailChallenge(models.Model):
    """The latest sign-in code of an address, with the counters that limit its use."""

    email = models.EmailField(primary_key=True)
    # Empty after the code is used.
    code_hash = models.CharField(blank=True)
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)
    issued_at = models.DateTimeField(default=timezone.now)
    recent_issue_times = ArrayField(models.DateTimeField(), default=list)

    def __str__(self) -> str:
        return f"EmailChallenge {self.email}"


class OAuthProvider(models.TextChoices):
    APPLE = "apple"
    GOOGLE = "google"


class OAuthAttempt(models.Model):
    """A provider sign-in that has started and whose code is not exchanged yet."""

    state = models.CharField(primary_key=True, default=secrets.token_urlsafe)
    nonce = models.CharField(default=secrets.token_urlsafe)
    provider = models.CharField(choices=OAuthProvider)
    code_challenge = models.CharField()
    # The app URL that receives the code. Empty for native Apple sign-in, which has no redirect.
    return_url = models.CharField(blank=True)
    # Apple posts the user's name to the callback, and leaves it out of the identity token.
    user_name = models.CharField(blank=True)
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"OAuthAttempt with {self.provider}"

    @property
    def is_native(self) -> bool:
        return not self.return_url


class AppleGrant(models.Model):
    """Apple's refresh token, stored only to be revoked when the account is deleted."""

    user = models.ForeignKey(User, models.CASCADE, related_name="apple_grants")
    client_id = models.CharField()
    encrypted_refresh_token = models.CharField()

    class Meta:
        constraints = [
            models.UniqueConstraint(name="apple_grant_unique", fields=["user", "client_id"])
        ]

    def __str__(self) -> str:
        return f"AppleGrant for {self.client_id}"
