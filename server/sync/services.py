from dataclasses import dataclass

from sync.cursors import Cursor, EpochChange, build_initial_cursor, detect_epoch_change
from sync.models import MutationResult
from sync.pull import Page, get_head_version, pull_page
from sync.push import Mutation, push_mutations
from workspaces.actors import Actor
from workspaces.models import Member


@dataclass(frozen=True)
class SyncOutcome:
    results: list[MutationResult]
    page: Page
    epoch_change: EpochChange | None


def run_sync(*, member: Member, cursor: Cursor | None, mutations: list[Mutation]) -> SyncOutcome:
    """Pushes `mutations`, then pulls the page after `cursor`. See docs/sync.md."""
    epoch_change = detect_epoch_change(member, cursor) if cursor else None
    if cursor is None or epoch_change:
        cursor = build_initial_cursor(member)
    if epoch_change and epoch_change.kind == "restore":
        # The mutations may depend on lost records, which the phone must resend first.
        return SyncOutcome([], Page(cursor, has_more=True), epoch_change)

    results = push_mutations(actor=Actor.for_member(member), mutations=mutations)
    workspace = member.workspace
    head_version = get_head_version(workspace.id) if mutations else workspace.sync_version
    page = pull_page(member=member, cursor=cursor, head_version=head_version)
    return SyncOutcome(results, page, epoch_change)
