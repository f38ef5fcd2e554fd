"""Factories write rows directly, at version 1. Totals are as given: no service runs."""

from datetime import date, timedelta

from django.utils import timezone
from factory import LazyAttribute, LazyFunction, SelfAttribute, Sequence, SubFactory
from factory.django import DjangoModelFactory

from workspaces.models import Workspace


class UserFactory(DjangoModelFactory):
    class Meta:
        model = "accounts.User"

    email = Sequence(lambda index: f"user{index}@example.com")
    name = "Carlos Lima"


class WorkspaceFactory(DjangoModelFactory):
    class Meta:
        model = "workspaces.Workspace"

    name = "Oficina do Carlos"


class WorkspaceRecordFactory(DjangoModelFactory):
    workspace = SubFactory(WorkspaceFactory)


class MemberFactory(WorkspaceRecordFactory):
    class Meta:
        model = "workspaces.Member"

    user = SubFactory(UserFactory)
    name = "Carlos Lima"
    email = LazyAttribute(lambda member: member.user.email if member.user else "")
    role = "owner"


class CustomerFactory(WorkspaceRecordFactory):
    class Meta:
        model = "customers.Customer"

    name = "Ana Souza"


class AssetFactory(WorkspaceRecordFactory):
    class Meta:
        model = "customers.Asset"

    kind = "vehicle"
    label = "Civic"


class CatalogItemFactory(WorkspaceRecordFactory):
    class Meta:
        model = "catalog.CatalogItem"

    name = "Troca de óleo"
    price_cents = 12000


class ChecklistTemplateFactory(WorkspaceRecordFactory):
    class Meta:
        model = "catalog.ChecklistTemplate"

    name = "Revisão"
    items = ["Freios", "Pneus"]


class StageFactory(WorkspaceRecordFactory):
    class Meta:
        model = "orders.Stage"

    name = "Aguardando peça"


class ContractFactory(WorkspaceRecordFactory):
    class Meta:
        model = "contracts.Contract"

    customer = SubFactory(CustomerFactory, workspace=SelfAttribute("..workspace"))
    title = "Manutenção mensal"
    start_date = date(2026, 1, 1)
    value_cents = 30000


class AppointmentFactory(WorkspaceRecordFactory):
    class Meta:
        model = "schedule.Appointment"

    start = LazyFunction(timezone.now)
    end = LazyAttribute(lambda appointment: appointment.start + timedelta(hours=1))


def allocate_order_number(order):
    workspaces = Workspace.objects.filter(id=order.workspace.id)
    number = workspaces.get().last_order_number + 1
    workspaces.update(last_order_number=number)
    return number


class OrderFactory(WorkspaceRecordFactory):
    class Meta:
        model = "orders.Order"

    number = LazyAttribute(allocate_order_number)
    created_at = LazyFunction(timezone.now)
    counted_month = LazyAttribute(lambda order: order.workspace.format_month(order.created_at))


class OrderRowFactory(DjangoModelFactory):
    order = SubFactory(OrderFactory)
    workspace = SelfAttribute("order.workspace")


class OrderItemFactory(OrderRowFactory):
    class Meta:
        model = "orders.OrderItem"

    name = "Troca de óleo"
    unit_price_cents = 12000


class ChecklistEntryFactory(OrderRowFactory):
    class Meta:
        model = "orders.ChecklistEntry"

    item = "Freios"


class AttachmentFactory(OrderRowFactory):
    class Meta:
        model = "attachments.Attachment"

    name = "photo.jpg"
    mime = "image/jpeg"


class PaymentFactory(OrderRowFactory):
    class Meta:
        model = "finance.Payment"

    amount_cents = 10000
    method = "cash"
    paid_at = LazyFunction(timezone.now)


class PaymentRequestFactory(OrderRowFactory):
    class Meta:
        model = "finance.PaymentRequest"

    amount_cents = 10000


class InvoiceFactory(OrderRowFactory):
    class Meta:
        model = "invoices.Invoice"
