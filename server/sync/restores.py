from django.db import transaction
from django.utils import timezone

from sync.models import Restore
from workspaces.models import Workspace


@transaction.atomic
def record_restore() -> int:
    """Starts a new epoch in every workspace, and returns the number of workspaces."""
    # A time, not a counter: a counter would repeat when the same backup is restored twice.
    epoch = int(timezone.now().timestamp() * 1000)
    workspace_count = Workspace.objects.update(restore_epoch=epoch)
    Restore.objects.bulk_create(
        Restore(workspace_id=workspace_id, epoch=epoch, backup_version=version)
        for workspace_id, version in Workspace.objects.values_list("id", "sync_version")
    )
    return workspace_count
