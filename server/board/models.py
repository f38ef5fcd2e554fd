import secrets
from datetime import timedelta

from django.db import models
from django.utils import timezone

from workspaces.models import Workspace

# Digits only, since a TV remote has no letters.
CODE_LENGTH = 12
# A TV polls every 30 seconds, so this allows one lost request.
CONNECTION_TIMEOUT = timedelta(seconds=75)


def generate_code() -> str:
    return f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"


def generate_token() -> str:
    return secrets.token_urlsafe()


class BoardAccess(models.Model):
    """A workspace's board code. A TV exchanges the code for `token`, which it keeps in a cookie.

    The token cannot be guessed, so only the exchange needs a rate limit, and wrong codes typed on
    the shop's network never interrupt a connected TV.
    """

    workspace = models.OneToOneField(Workspace, models.CASCADE, related_name="board_access")
    code = models.CharField(max_length=CODE_LENGTH, unique=True, default=generate_code)
    token = models.CharField(unique=True, default=generate_token)
    last_seen_at = models.DateTimeField(null=True, blank=True)

    def __str__(self) -> str:
        return f"BoardAccess of workspace {self.workspace_id}"

    @property
    def is_connected(self) -> bool:
        return bool(self.last_seen_at and timezone.now() - self.last_seen_at < CONNECTION_TIMEOUT)
