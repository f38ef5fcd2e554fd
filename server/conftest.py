import hypothesis
import pytest
from django.core.cache import cache
from rest_framework.test import APIClient

from accounts.sessions import start_session
from tests.factories import MemberFactory, WorkspaceFactory
from tests.phone import Phone
from workspaces.actors import Actor

hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None, max_examples=50)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def isolate_media_and_cache(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    cache.clear()


@pytest.fixture
def workspace(db):
    """A workspace on the Business plan, so that no feature is gated."""
    return WorkspaceFactory(plan="business", pix_key="pix@example.com", pix_key_type="email")


@pytest.fixture
def owner(workspace):
    return MemberFactory(workspace=workspace)


@pytest.fixture
def restricted_technician(workspace):
    return MemberFactory(workspace=workspace, role="tech", permissions=[])


@pytest.fixture
def actor(owner):
    return Actor.for_member(owner)


@pytest.fixture
def set_plan(workspace):
    def set_workspace_plan(plan):
        workspace.plan = plan
        workspace.save(update_fields=["plan"])

    return set_workspace_plan


@pytest.fixture
def create_client():
    """Returns a function that builds an API client signed in as a member."""

    def create_member_client(member):
        client = APIClient()
        client.credentials(HTTP_AUTHORIZATION=f"Bearer {start_session(member=member)['access']}")
        return client

    return create_member_client


@pytest.fixture
def owner_client(create_client, owner):
    return create_client(owner)


@pytest.fixture
def create_phone(create_client):
    return lambda member: Phone(create_client(member))


@pytest.fixture
def phone(create_phone, owner):
    return create_phone(owner)
