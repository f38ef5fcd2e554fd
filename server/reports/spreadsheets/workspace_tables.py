"""The sheets of the full export."""

from reports.periods import Period
from reports.selectors import build_member_name, list_received_payments
from reports.spreadsheets import order_tables
from reports.spreadsheets.workbook import CellType, Column, Table
from workspaces.models import Workspace

NAME = Column("name", "name", CellType.LONG_TEXT)
TITLE = Column("title", "title", CellType.LONG_TEXT)
NOTES = Column("notes", "notes", CellType.LONG_TEXT)
CUSTOMER = Column("customer", "customer__name", CellType.LONG_TEXT)
ORDER_NUMBER = Column("order", "order__number", CellType.NUMBER)
DELETED_AT = Column("deleted_at", "deleted_at", CellType.DATETIME)

ORDER_NOTE_COLUMNS = (
    Column("customer_notes", "customer_notes", CellType.LONG_TEXT),
    Column("internal_notes", "internal_notes", CellType.LONG_TEXT),
)
VOIDED_PAYMENT_COLUMNS = (
    *order_tables.PAYMENT_COLUMNS,
    Column("voided_at", "voided_at", CellType.DATETIME),
)
CUSTOMER_COLUMNS = (
    NAME,
    Column("phone", "phone"),
    Column("email", "email", CellType.LONG_TEXT),
    Column("tax_id", "tax_id"),
    Column("address", "address", CellType.LONG_TEXT),
    NOTES,
    DELETED_AT,
)
ASSET_COLUMNS = (
    CUSTOMER,
    Column("asset", "label", CellType.LONG_TEXT),
    Column("plate", "plate"),
    Column("serial", "serial"),
    DELETED_AT,
)
CATALOG_COLUMNS = (
    NAME,
    Column("type", "type", CellType.CHOICE),
    Column("price", "price_cents", CellType.MONEY),
    Column("unit", "unit"),
)
APPOINTMENT_COLUMNS = (
    Column("start", "start", CellType.DATETIME),
    Column("end", "end", CellType.DATETIME),
    TITLE,
    CUSTOMER,
    ORDER_NUMBER,
    Column("assignee", build_member_name("member")),
    NOTES,
)
CONTRACT_COLUMNS = (
    TITLE,
    CUSTOMER,
    Column("amount", "value_cents", CellType.MONEY),
    Column("recurrence", "recurrence", CellType.CHOICE),
    Column("start", "start_date", CellType.DATE),
    Column("end", "end_date", CellType.DATE),
)
CHECKLIST_COLUMNS = (
    ORDER_NUMBER,
    Column("item", "item", CellType.LONG_TEXT),
    Column("status", "state", CellType.CHOICE),
    Column("notes", "note", CellType.LONG_TEXT),
)
TEMPLATE_COLUMNS = (NAME, Column("items", "items", CellType.LIST))
MEMBER_COLUMNS = (
    NAME,
    Column("email", "email", CellType.LONG_TEXT),
    Column("role", "role", CellType.CHOICE),
    Column("active", "active", CellType.CHOICE),
)


def list_workspace_tables(workspace: Workspace) -> list[Table]:
    orders = workspace.orders.all()
    voided_payments = workspace.payments.exclude(voided_at=None).order_by("paid_at")
    checklist_entries = workspace.checklist_entries.order_by("order__number", "position")
    templates = workspace.checklist_templates.order_by("name")
    return [
        order_tables.build_order_table(orders, *ORDER_NOTE_COLUMNS),
        order_tables.build_order_item_table(orders),
        order_tables.build_payment_table(list_received_payments(workspace, Period())),
        Table("voided_payments", voided_payments, VOIDED_PAYMENT_COLUMNS),
        Table("customers", workspace.customers.order_by("name"), CUSTOMER_COLUMNS),
        Table("assets", workspace.assets.order_by("customer__name", "label"), ASSET_COLUMNS),
        Table("catalog", workspace.catalog_items.order_by("name"), CATALOG_COLUMNS),
        Table("appointments", workspace.appointments.order_by("start"), APPOINTMENT_COLUMNS),
        Table("contracts", workspace.contracts.order_by("start_date"), CONTRACT_COLUMNS),
        Table("checklists", checklist_entries, CHECKLIST_COLUMNS),
        Table("checklist_templates", templates, TEMPLATE_COLUMNS),
        Table("members", workspace.members.order_by("created_at"), MEMBER_COLUMNS),
    ]
