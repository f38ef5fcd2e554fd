import json
from io import BytesIO
from zipfile import ZipFile

import pytest

from attachments.storage import FileKind, write_file
from reports.responses import DownloadResponse
from tests import factories
from tests.reports import read_workbook


@pytest.fixture
def download_archive(owner_client):
    def download_owner_archive(**options):
        response = owner_client.get("/export", {"locale": "en", **options})
        return ZipFile(BytesIO(response.getvalue()))

    return download_owner_archive


@pytest.fixture
def order(workspace):
    return factories.OrderFactory(workspace=workspace)


def store_attachment(order, **fields):
    attachment = factories.AttachmentFactory(order=order, uploaded=True, **fields)
    write_file(order.workspace_id, FileKind.ATTACHMENT, attachment.id, b"content")
    return attachment


def list_attachment_paths(archive):
    return [path for path in archive.namelist() if path.startswith("attachments/")]


def test_free_plan_gets_a_sheet_for_each_kind_of_record(order, set_plan, download_archive):
    set_plan("free")
    workspace = order.workspace
    factories.OrderItemFactory(order=order)
    factories.ChecklistEntryFactory(order=order, state="na")
    factories.PaymentFactory(order=order)
    factories.PaymentFactory(order=order, voided_at=order.created_at)
    factories.AssetFactory(workspace=workspace)
    factories.CatalogItemFactory(workspace=workspace)
    factories.AppointmentFactory(workspace=workspace)
    factories.ContractFactory(workspace=workspace, recurrence="monthly")
    factories.ChecklistTemplateFactory(workspace=workspace)

    workbook = read_workbook(download_archive().read("data.xlsx"))

    assert [sheet.max_row for sheet in workbook] == [2] * 12


def test_json_has_each_of_the_workspaces_records_once(workspace, download_archive, monkeypatch):
    monkeypatch.setattr("reports.archive.BATCH_SIZE", 2)
    customers = factories.CustomerFactory.create_batch(5, workspace=workspace)
    factories.CustomerFactory(name="Of another workspace")

    lines = download_archive().read("json/customers.jsonl").splitlines()

    exported_ids = sorted(json.loads(line)["id"] for line in lines)
    assert exported_ids == sorted(str(customer.id) for customer in customers)


def test_attachment_gets_a_safe_name_in_its_orders_directory(order, download_archive):
    attachment = store_attachment(order, name="../..\\Nota Fiscal.PDF", mime="application/pdf")

    archive = download_archive()

    expected_path = f"attachments/Order 1/nota-fiscal-{attachment.id.hex[:8]}.pdf"
    assert archive.read(expected_path) == b"content"


def test_fiscal_documents_are_included_even_without_files(download_archive, monkeypatch):
    monkeypatch.setattr("reports.archive.list_fiscal_documents", lambda _: [("1.xml", "<NFSe/>")])

    assert download_archive(content="records").read("nfse/1.xml") == b"<NFSe/>"


def test_files_can_be_left_out(order, download_archive):
    store_attachment(order)

    assert list_attachment_paths(download_archive(content="records")) == []


def test_file_that_was_never_uploaded_is_listed_as_missing(order, download_archive):
    factories.AttachmentFactory(order=order)

    assert download_archive().read("missing-files.txt").startswith(b"attachments/Order 1/photo-")


def test_technician_is_refused(workspace, create_client):
    technician = factories.MemberFactory(workspace=workspace, role="tech")

    assert create_client(technician).get("/export?locale=en").json()["code"] == "owner_required"


async def test_download_reads_one_chunk_at_a_time_under_asgi():
    chunks = iter([b"first", b"second"])
    response = DownloadResponse(chunks, "export.zip", "application/zip")

    assert await anext(aiter(response)) == b"first"
    assert list(chunks) == [b"second"]
