import asyncio
from unittest.mock import AsyncMock

import pytest
from channels.db import database_sync_to_async
from channels.layers import InMemoryChannelLayer
from channels.testing import WebsocketCommunicator
from redis import RedisError

from accounts.sessions import start_session
from config.asgi import application
from customers.services import save_customer
from sync import consumers
from team.services import update_member
from tests.factories import MemberFactory, WorkspaceFactory
from tests.phone import build_order_creation
from workspaces.actors import Actor

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def token(owner):
    return start_session(member=owner)["access"]


@pytest.fixture
async def socket():
    communicator = WebsocketCommunicator(application, "/live")
    await communicator.connect(timeout=10)
    yield communicator
    await communicator.disconnect()


@database_sync_to_async
def write_to_workspace(workspace=None):
    actor = Actor.for_system((workspace or WorkspaceFactory()).id)
    save_customer(actor=actor, patch={"name": "Ana"})


async def test_member_gets_the_version_at_once_and_after_a_write(socket, token, workspace):
    await socket.send_json_to({"token": token})
    assert await socket.receive_json_from(timeout=10) == {"version": 1}

    await write_to_workspace(workspace)

    assert await socket.receive_json_from(timeout=10) == {"version": 2}


async def test_write_in_another_workspace_is_not_announced(socket, token):
    await socket.send_json_to({"token": token})
    await socket.receive_json_from(timeout=10)

    await write_to_workspace()

    assert await socket.receive_nothing()


async def test_removing_a_member_closes_their_socket(socket, workspace, actor):
    technician = await database_sync_to_async(MemberFactory)(workspace=workspace, role="tech")
    session = await database_sync_to_async(start_session)(member=technician)
    await socket.send_json_to({"token": session["access"]})
    await socket.receive_json_from(timeout=10)

    await database_sync_to_async(update_member)(actor=actor, member_id=technician.id, active=False)

    assert (await socket.receive_output(timeout=10))["code"] == 4401


async def test_failing_channel_layer_closes_the_socket_for_a_retry(socket, token, monkeypatch):
    monkeypatch.setattr(InMemoryChannelLayer, "group_add", AsyncMock(side_effect=RedisError))

    await socket.send_json_to({"token": token})

    assert (await socket.receive_output(timeout=10))["code"] == 1013


@pytest.mark.parametrize("message", ['{"token": "invalid"}', '{"token": null}', "[]", "hello"])
async def test_bad_first_message_closes_the_socket(socket, message):
    await socket.send_to(message)

    assert (await socket.receive_output(timeout=10))["code"] == 4401


async def test_socket_without_a_first_message_is_closed(monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_SECONDS", 0.01)
    socket = WebsocketCommunicator(application, "/live")
    await socket.connect(timeout=10)

    assert (await socket.receive_output(timeout=10))["code"] == 4401
    await socket.disconnect()


async def wait_forever(*args):
    await asyncio.Event().wait()


@pytest.mark.parametrize("failure", [ConnectionError, wait_forever])
def test_failing_channel_layer_does_not_fail_a_write(phone, monkeypatch, failure):
    group_send = AsyncMock(side_effect=failure)
    monkeypatch.setattr(InMemoryChannelLayer, "group_send", group_send)

    assert phone.push(build_order_creation()) == ["applied"]
    assert group_send.called


def test_batch_of_mutations_is_announced_once(phone, monkeypatch):
    group_send = AsyncMock()
    monkeypatch.setattr(InMemoryChannelLayer, "group_send", group_send)

    phone.push(*[build_order_creation() for _ in range(3)])

    assert [call.args[1]["version"] for call in group_send.call_args_list] == [
        phone.cursor["version"]
    ]
