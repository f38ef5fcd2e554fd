from io import BytesIO

import boto3
import pytest
from django.core.files.storage import default_storage
from django.core.files.uploadedfile import SimpleUploadedFile
from moto import mock_aws
from PIL import ExifTags, Image

from attachments.storage import FileKind, delete_workspace_media, get_file_name
from core.body_limit import MAX_FILE_BYTES
from tests.factories import AttachmentFactory, MemberFactory
from tests.images import create_image
from tests.phone import build_mutation, generate_id

ROTATED_90_DEGREES = 6


@pytest.fixture
def attachment(workspace):
    return AttachmentFactory(order__workspace=workspace)


@pytest.fixture(params=["disk", "s3"])
def each_storage(request, settings):
    if request.param == "disk":
        yield
        return
    with mock_aws():
        boto3.client("s3", region_name="us-east-1").create_bucket(Bucket="media")
        storage = {"BACKEND": "storages.backends.s3.S3Storage", "OPTIONS": {"bucket_name": "media"}}
        settings.STORAGES = settings.STORAGES | {"default": storage}
        yield


def upload_file(client, attachment_id, content, **fields):
    body = {"attachmentId": attachment_id, "file": SimpleUploadedFile("upload", content), **fields}
    return client.post("/media", body, format="multipart")


def download_image(client, url):
    return Image.open(BytesIO(client.get(url, HTTP_ACCEPT="image/*").content))


def is_stored(attachment):
    return default_storage.exists(
        get_file_name(attachment.workspace_id, FileKind.ATTACHMENT, attachment.id)
    )


@pytest.mark.usefixtures("each_storage")
def test_photo_is_downscaled_and_gets_a_thumbnail(owner_client, attachment):
    urls = upload_file(owner_client, attachment.id, create_image(size=(4000, 3000))).json()

    assert download_image(owner_client, urls["url"]).size == (2000, 1500)
    assert download_image(owner_client, urls["thumbnailUrl"]).size == (480, 360)


def test_upload_reaches_other_phones(owner_client, phone, attachment):
    phone.pull_all()

    urls = upload_file(owner_client, attachment.id, create_image()).json()

    [record] = phone.sync()["changes"]["attachments"]
    assert (urls | {"uploaded": True}).items() <= record.items()


def test_repeated_upload_changes_nothing(owner_client, attachment):
    first_urls = upload_file(owner_client, attachment.id, create_image()).json()

    second_urls = upload_file(owner_client, attachment.id, create_image(size=(9, 9))).json()

    assert second_urls == first_urls
    assert download_image(owner_client, first_urls["url"]).size == (80, 40)


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF", "PNG", "WEBP"])
def test_photo_is_upright_and_loses_its_location(owner_client, attachment, image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATED_90_DEGREES
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (23.0, 33.0, 1.0)}
    content = create_image(image_format, exif=exif.tobytes(), xmp=b"<GPSLatitude/>")

    url = upload_file(owner_client, attachment.id, content).json()["url"]

    image = download_image(owner_client, url)
    assert (image.format, image.size, dict(image.getexif())) == ("JPEG", (40, 80), {})
    assert b"GPSLatitude" not in owner_client.get(url).content


@pytest.mark.parametrize(
    ("mime", "expected_type"),
    [
        ("text/html", "application/octet-stream"),
        ("image/svg+xml", "application/octet-stream"),
        ("image/png", "image/png"),
    ],
)
def test_markup_never_runs_as_a_page(owner_client, workspace, mime, expected_type):
    attachment = AttachmentFactory(order__workspace=workspace, mime=mime, name='a"\r\n.html')
    url = upload_file(owner_client, attachment.id, b"<svg><script>1</script></svg>").json()["url"]

    response = owner_client.get(url)

    assert response["Content-Type"] == expected_type
    assert response["Content-Disposition"].startswith("attachment")
    assert response["X-Content-Type-Options"] == "nosniff"
    assert "sandbox" in response["Content-Security-Policy"]


def test_pdf_is_stored_unchanged(owner_client, workspace):
    attachment = AttachmentFactory(order__workspace=workspace, mime="application/pdf")

    urls = upload_file(owner_client, attachment.id, b"%PDF-1.7").json()

    assert (owner_client.get(urls["url"]).content, urls["thumbnailUrl"]) == (b"%PDF-1.7", None)


@pytest.mark.parametrize(
    ("create_content", "status_code", "code"),
    [
        (lambda: bytes(MAX_FILE_BYTES + 1), 413, "file_too_large"),
        (lambda: create_image("PNG", (9000, 8000), "1"), 413, "image_too_large"),
        (lambda: create_image(size=(800, 800))[:2000], 400, "unreadable_image"),
    ],
)
def test_bad_file_is_refused_with_its_cause(
    owner_client, attachment, create_content, status_code, code
):
    response = upload_file(owner_client, attachment.id, create_content())

    assert (response.status_code, response.json()["code"]) == (status_code, code)
    assert not is_stored(attachment)


def test_another_workspace_can_neither_read_nor_replace_a_file(
    owner_client, create_client, attachment
):
    urls = upload_file(owner_client, attachment.id, create_image()).json()
    other_client = create_client(MemberFactory())

    assert [other_client.get(url).status_code for url in urls.values()] == [404, 404]
    assert upload_file(other_client, attachment.id, b"other").status_code == 404


@pytest.mark.usefixtures("each_storage")
def test_file_missing_from_the_storage_is_a_404(owner_client, workspace):
    attachment = AttachmentFactory(order__workspace=workspace, uploaded=True)

    assert owner_client.get(f"/media/{attachment.id}").status_code == 404


def test_removing_an_attachment_deletes_its_file(
    phone, attachment, django_capture_on_commit_callbacks
):
    upload_file(phone.client, attachment.id, create_image())
    assert is_stored(attachment)
    removal = build_mutation(
        "saveOrder", order={"id": attachment.order_id}, removedAttachmentIds=[attachment.id]
    )

    with django_capture_on_commit_callbacks(execute=True):
        phone.push(removal)

    assert not is_stored(attachment)


@pytest.mark.usefixtures("each_storage")
def test_workspace_media_is_deleted(owner_client, attachment):
    upload_file(owner_client, attachment.id, create_image())
    assert is_stored(attachment)

    delete_workspace_media(attachment.workspace_id)

    assert not is_stored(attachment)


def test_logo_keeps_its_transparency(phone):
    upload_file(phone.client, generate_id(), create_image("PNG", mode="RGBA"), purpose="logo")

    [workspace] = phone.sync()["changes"]["workspaces"]

    assert download_image(phone.client, workspace["logoUrl"]).mode == "RGBA"


def test_logo_can_be_removed(phone):
    url = upload_file(phone.client, generate_id(), create_image(), purpose="logo").json()["url"]

    phone.push(build_mutation("removeLogo"))

    assert phone.list_records("workspaces")[0]["logoUrl"] is None
    assert phone.client.get(url).status_code == 404


def test_logo_must_be_an_image(owner_client):
    response = upload_file(owner_client, generate_id(), b"<svg/>", purpose="logo")

    assert response.json()["code"] == "unreadable_image"


def test_only_the_owner_sets_the_logo(create_client, workspace):
    client = create_client(MemberFactory(workspace=workspace, role="tech"))

    assert upload_file(client, generate_id(), create_image(), purpose="logo").status_code == 403
