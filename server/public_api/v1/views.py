from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from catalog.services import delete_catalog_item, save_catalog_item
from customers.services import delete_asset, delete_customer, save_asset, save_customer
from finance.services import record_payment, void_payment
from orders.services.status import transition_order
from public_api import selectors, services
from public_api.v1 import filters, inputs, outputs
from public_api.v1.openapi import ACCESS_ERRORS, describe_resource, describe_write
from public_api.v1.resources import DeletableResource, EditableResource, PublicView, Resource
from public_api.v1.validation import validate_input
from schedule.services import delete_appointment

EXAMPLE_ID = "7b0c1f0e-52d4-4a41-9d57-0f6f3c1e8a20"


@describe_resource(
    "Orders", "an order", {"items": [{"name": "Oil change", "qty": "1", "unitPriceCents": 12000}]}
)
class OrderViewSet(EditableResource):
    filter_class = filters.OrderFilter
    input_class = inputs.ApiOrderInput
    output_class = outputs.ApiOrder
    list_records = staticmethod(selectors.list_orders)
    save_record = staticmethod(services.save_order_with_items)

    @describe_write("Move an order's status", inputs.ApiStatusInput, outputs.ApiOrder)
    @action(detail=True, methods=["post"], url_path="status")
    def move_status(self, request: Request, id: UUID) -> Response:
        body = validate_input(self.workspace, inputs.ApiStatusInput, request.data)
        actor = self.api_key.actor
        return self.run_write(lambda: transition_order(actor=actor, order_id=id, **body))


@describe_resource("Customers", "a customer", {"name": "Ana Souza", "phone": "+5511961234567"})
class CustomerViewSet(DeletableResource):
    filter_class = filters.SearchFilter
    input_class = inputs.ApiCustomerInput
    output_class = outputs.ApiCustomer
    list_records = staticmethod(selectors.list_customers)
    save_record = staticmethod(save_customer)
    delete_record = staticmethod(delete_customer)


@describe_resource("Assets", "an asset", {"label": "Honda Civic", "plate": "ABC1D23"})
class AssetViewSet(DeletableResource):
    filter_class = filters.AssetFilter
    input_class = inputs.ApiAssetInput
    output_class = outputs.ApiAsset
    list_records = staticmethod(selectors.list_assets)
    save_record = staticmethod(save_asset)
    delete_record = staticmethod(delete_asset)


@describe_resource(
    "Catalog items",
    "a catalog item",
    {"type": "service", "name": "Oil change", "priceCents": 12000},
)
class CatalogViewSet(DeletableResource):
    filter_class = filters.CatalogFilter
    input_class = inputs.ApiCatalogItemInput
    output_class = outputs.ApiCatalogItem
    list_records = staticmethod(selectors.list_catalog_items)
    save_record = staticmethod(save_catalog_item)
    delete_record = staticmethod(delete_catalog_item)


@describe_resource(
    "Appointments",
    "an appointment",
    {
        "title": "Inspection",
        "start": "2030-03-04T09:00:00-03:00",
        "end": "2030-03-04T10:00:00-03:00",
    },
)
class AppointmentViewSet(DeletableResource):
    filter_class = filters.AppointmentFilter
    input_class = inputs.ApiAppointmentInput
    output_class = outputs.ApiAppointment
    list_records = staticmethod(selectors.list_appointments)
    save_record = staticmethod(services.save_linked_appointment)
    delete_record = staticmethod(delete_appointment)


@describe_resource(
    "Payments", "a payment", {"orderId": EXAMPLE_ID, "amountCents": 12000, "method": "pix"}
)
class PaymentViewSet(Resource):
    filter_class = filters.PaymentFilter
    input_class = inputs.ApiPaymentInput
    output_class = outputs.ApiPayment
    list_records = staticmethod(selectors.list_payments)
    save_record = staticmethod(lambda actor, patch: record_payment(actor=actor, **patch))

    @describe_write("Void a payment", None, outputs.ApiPayment)
    @action(detail=True, methods=["post"])
    def void(self, request: Request, id: UUID) -> Response:
        return self.run_write(lambda: void_payment(actor=self.api_key.actor, payment_id=id))


class WorkspaceView(PublicView):
    @extend_schema(
        tags=["Workspace"],
        summary="Get the business, with its stages and members",
        responses={200: outputs.ApiWorkspace} | ACCESS_ERRORS,
    )
    def get(self, request: Request) -> Response:
        return Response(outputs.serialize_workspace(self.workspace))
