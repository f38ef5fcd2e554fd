from django.db import models

from orders.models import Order
from workspaces.models import WorkspaceRecord

MEDIA_PATH_PREFIX = "/media/"
THUMBNAIL_PATH_SUFFIX = "/thumbnail"


class Attachment(WorkspaceRecord):
    """A photo or file of an order. The row is saved with the order; the content follows later."""

    order = models.ForeignKey(Order, models.CASCADE)
    name = models.CharField(max_length=255, blank=True)
    mime = models.CharField(max_length=255)
    size = models.PositiveIntegerField(default=0)
    # An internal file is on neither the customer's link page nor the PDF.
    internal = models.BooleanField(default=False)
    uploaded = models.BooleanField(default=False)
    # True once the content was decoded as an image and encoded again, with a thumbnail.
    is_image = models.BooleanField(default=False)

    class Meta(WorkspaceRecord.Meta):
        default_related_name = "attachments"
        ordering = ["created_at", "id"]
