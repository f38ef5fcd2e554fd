"""The behaviour that every resource of the API shares."""

from collections.abc import Callable
from typing import Any, cast
from uuid import UUID

from django.db.models import QuerySet
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView
from rest_framework.viewsets import ViewSetMixin

from public_api.idempotency import run_once
from public_api.models import MAX_IDEMPOTENCY_KEY_LENGTH, ApiKey
from public_api.services import check_references
from public_api.v1.authentication import ApiKeyAuthentication, HasApiAccess
from public_api.v1.pagination import build_page
from public_api.v1.validation import SerializerClass, validate_input
from workspaces.errors import InvalidFieldsError, RecordNotFoundError
from workspaces.models import Workspace, WorkspaceRecord

IDEMPOTENCY_HEADER = "Idempotency-Key"
REPLAY_HEADER = "Idempotent-Replayed"


class PublicView(APIView):
    authentication_classes = [ApiKeyAuthentication]
    permission_classes = [HasApiAccess]

    @property
    def api_key(self) -> ApiKey:
        return cast(ApiKey, self.request.auth)

    @property
    def workspace(self) -> Workspace:
        return self.api_key.workspace


class Resource(ViewSetMixin, PublicView):
    lookup_field = "id"
    lookup_value_converter = "uuid"

    filter_class: SerializerClass
    input_class: SerializerClass
    output_class: SerializerClass
    list_records: Callable[..., QuerySet[Any]]
    # A service that takes `actor` and `patch`.
    save_record: Callable[..., WorkspaceRecord]

    def list(self, request: Request) -> Response:
        filters = validate_input(self.workspace, self.filter_class, request.query_params.dict())
        records = self.list_records(self.workspace)
        return Response(build_page(self.api_key, records, self.output_class, **filters))

    def retrieve(self, request: Request, id: UUID) -> Response:
        return Response(self.serialize_record(id))

    def create(self, request: Request) -> Response:
        patch = validate_input(self.workspace, self.input_class, request.data)
        return self.run_write(lambda: self.save_patch(patch), status=201)

    def get_record(self, record_id: UUID) -> Any:
        records = self.list_records(self.workspace)
        record = records.filter(id=record_id).first()
        if record is None:
            raise RecordNotFoundError(records.model, record_id)
        return record

    def serialize_record(self, record_id: UUID) -> Any:
        record = self.get_record(record_id)
        return self.output_class(record, context={"api_key": self.api_key}).data

    def save_patch(self, patch: dict[str, Any]) -> WorkspaceRecord:
        check_references(self.workspace, patch)
        return self.save_record(actor=self.api_key.actor, patch=patch)

    def run_write(self, write: Callable[[], WorkspaceRecord], status: int = 200) -> Response:
        """Answers with the record that `write` returns, calling it once for an idempotency key."""
        idempotency_key = self.request.headers.get(IDEMPOTENCY_HEADER)
        if not idempotency_key:
            return Response(self.serialize_record(write().id), status)
        if len(idempotency_key) > MAX_IDEMPOTENCY_KEY_LENGTH or not idempotency_key.isprintable():
            message = f"Expected at most {MAX_IDEMPOTENCY_KEY_LENGTH} printable characters."
            raise InvalidFieldsError({IDEMPOTENCY_HEADER: [message]})
        body, is_replay = run_once(
            api_key=self.api_key,
            idempotency_key=idempotency_key,
            request=[self.request.path, self.request.data],
            operation=lambda: self.serialize_record(write().id),
        )
        return Response(body, status, headers={REPLAY_HEADER: "true"} if is_replay else None)


class EditableResource(Resource):
    def partial_update(self, request: Request, id: UUID) -> Response:
        # A service would create a record for an unknown id.
        self.get_record(id)
        patch = validate_input(self.workspace, self.input_class, request.data, partial=True)
        return self.run_write(lambda: self.save_patch({"id": id, **patch}))


class DeletableResource(EditableResource):
    # A service that takes `actor` and `record_id`.
    delete_record: Callable[..., None]

    def destroy(self, request: Request, id: UUID) -> Response:
        self.delete_record(actor=self.api_key.actor, record_id=id)
        return Response(status=204)
