from django.db.models import Max

from orders.models import Order
from workspaces.writes import Write


def is_number_free(write: Write, number: int) -> bool:
    return not write.query(Order).filter(number=number).exists()


def allocate_order_number(write: Write, guest_number: int | None = None) -> int:
    """Returns the next number, or `guest_number` while the server has assigned none itself."""
    workspace = write.workspace
    if guest_number and workspace.last_order_number == 0 and is_number_free(write, guest_number):
        return guest_number
    # Numbers kept from a phone do not advance the counter.
    highest_number = write.query(Order).aggregate(highest=Max("number", default=0))["highest"]
    workspace.last_order_number = max(workspace.last_order_number, highest_number) + 1
    workspace.save(update_fields=["last_order_number"])
    return workspace.last_order_number
