from unittest.mock import Mock

import kombu.exceptions
import pytest
from celery import Task
from django.core.files.storage import default_storage
from django.db import OperationalError

from attachments.storage import FileKind, get_file_name, write_file


@pytest.fixture
def unreachable_broker(monkeypatch):
    monkeypatch.setattr(Task, "apply_async", Mock(side_effect=kombu.exceptions.OperationalError))


@pytest.mark.usefixtures("db", "unreachable_broker")
def test_sign_in_code_is_mailed_while_the_broker_is_down(
    client, mailoutbox, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        client.post("/auth/email/request", {"email": "ana@example.com"}, "application/json")

    assert [mail.to for mail in mailoutbox] == [["ana@example.com"]]


@pytest.mark.usefixtures("unreachable_broker")
def test_deleted_account_loses_its_media_while_the_broker_is_down(
    owner_client, workspace, django_capture_on_commit_callbacks
):
    write_file(workspace.id, FileKind.LOGO, workspace.id, b"logo")

    with django_capture_on_commit_callbacks(execute=True):
        owner_client.delete("/account")

    assert not default_storage.exists(get_file_name(workspace.id, FileKind.LOGO, workspace.id))


def test_database_outage_is_answered_with_503(client, monkeypatch):
    failing_connection = Mock(ensure_connection=Mock(side_effect=OperationalError))
    monkeypatch.setattr("core.views.connection", failing_connection)

    response = client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "server_error")
