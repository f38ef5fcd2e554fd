"""Account deletion. Calls to outside services run afterwards, as tasks that are retried."""

from uuid import UUID

from celery import shared_task
from django.db import transaction
from requests import RequestException

from accounts.models import User
from accounts.providers import revoke_apple_token
from attachments.storage import delete_workspace_media
from core.encryption import decrypt_secret
from core.task_queue import queue_task
from workspaces.actors import Actor
from workspaces.models import Member
from workspaces.writes import begin_write, lock_workspace

RETRY_BACKOFF_SECONDS = 30
MAX_RETRIES = 50


@transaction.atomic
def delete_account(*, user: User) -> None:
    """Deletes the user, the workspace that they own, and their seat in every other workspace."""
    for member in Member.objects.filter(user=user).order_by("workspace_id"):
        if member.is_owner:
            lock_workspace(member.workspace_id).delete()
            queue_task(delete_media, str(member.workspace_id))
        else:
            with begin_write(Actor.for_system(member.workspace_id)) as write:
                write.delete(write.query(Member).filter(user=user))

    for grant in user.apple_grants.all():
        queue_task(revoke_apple_grant, grant.client_id, grant.encrypted_refresh_token)
    user.delete()


# The exceptions depend on the storage backend.
@shared_task(
    autoretry_for=(Exception,), retry_backoff=RETRY_BACKOFF_SECONDS, max_retries=MAX_RETRIES
)
def delete_media(workspace_id: str) -> None:
    delete_workspace_media(UUID(workspace_id))


@shared_task(
    autoretry_for=(RequestException,), retry_backoff=RETRY_BACKOFF_SECONDS, max_retries=MAX_RETRIES
)
def revoke_apple_grant(client_id: str, encrypted_refresh_token: str) -> None:
    revoke_apple_token(client_id, decrypt_secret(encrypted_refresh_token).decode())
