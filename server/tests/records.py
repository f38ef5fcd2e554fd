from types import SimpleNamespace

from orders.models import OrderEvent
from tests import factories


def create_one_of_each_record(workspace):
    """Fills every collection that phones pull, and returns the records' ids as strings."""
    customer = factories.CustomerFactory(workspace=workspace)
    order = factories.OrderFactory(workspace=workspace, customer=customer, total_cents=12000)
    paid_order = factories.OrderFactory(workspace=workspace, total_cents=10000, paid_cents=10000)
    records = {
        "customer": customer,
        "order": order,
        "member": factories.MemberFactory(workspace=workspace, role="tech"),
        "asset": factories.AssetFactory(workspace=workspace, customer=customer),
        "catalog_item": factories.CatalogItemFactory(
            workspace=workspace, asset_aliases=[{"phrase": "tela", "asset_label": "iPhone 13"}]
        ),
        "checklist_template": factories.ChecklistTemplateFactory(workspace=workspace),
        "stage": factories.StageFactory(workspace=workspace),
        "contract": factories.ContractFactory(workspace=workspace, customer=customer),
        "appointment": factories.AppointmentFactory(workspace=workspace, order=order),
        "item": factories.OrderItemFactory(order=order),
        "event": OrderEvent.objects.create(
            workspace=workspace, order=order, type="created", actor_type="system"
        ),
        "checklist_entry": factories.ChecklistEntryFactory(order=order),
        "attachment": factories.AttachmentFactory(order=order),
        "payment_request": factories.PaymentRequestFactory(order=order),
        "payment": factories.PaymentFactory(order=paid_order),
        "invoice": factories.InvoiceFactory(order=paid_order),
    }
    factories.OrderItemFactory(order=paid_order, unit_price_cents=10000)
    return SimpleNamespace(**{name: str(record.id) for name, record in records.items()})
