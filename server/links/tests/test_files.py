from uuid import uuid4

import pytest

from attachments.services import upload_attachment, upload_logo
from tests.factories import AttachmentFactory, OrderFactory
from tests.images import create_image


@pytest.fixture
def photo(actor, order):
    attachment_id = AttachmentFactory(order=order).id
    return upload_attachment(actor=actor, attachment_id=attachment_id, content=create_image())


def test_photo_and_thumbnail_load_through_the_link(client, photo, get_page):
    responses = [client.get(path) for path in get_page().xpath("//main//@href | //main//@src")]

    assert [response["Content-Type"] for response in responses] == ["image/jpeg"] * 2
    assert {response["X-Robots-Tag"] for response in responses} == {"noindex, nofollow"}


def test_internal_photo_is_not_served(client, link, photo, update_record):
    update_record(photo, internal=True)

    assert client.get(f"{link}/files/{photo.id}").status_code == 404


def test_photo_is_not_served_through_the_link_of_another_order(client, workspace, photo):
    token = OrderFactory(workspace=workspace).link_token

    assert client.get(f"/l/{token}/files/{photo.id}").status_code == 404


def test_photo_of_a_cancelled_order_is_gone(client, link, order, photo, update_record):
    update_record(order, status="cancelled")

    assert client.get(f"{link}/files/{photo.id}").status_code == 410


def test_messenger_preview_shows_the_logo(client, actor, get_page):
    upload_logo(actor=actor, logo_id=uuid4(), content=create_image())

    [url] = get_page().xpath("//meta[@property='og:image']/@content")

    assert client.get(url)["Content-Type"] == "image/png"
