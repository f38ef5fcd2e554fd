from uuid import UUID

from djangorestframework_camel_case.util import camelize

from core.errors import ApplicationError
from workspaces.plans import Feature, get_minimum_plan


class InvalidFieldsError(ApplicationError):
    def __init__(self, fields: dict[str, list[str]]) -> None:
        super().__init__(
            "validation_error", "Invalid input: see `fields`.", fields=camelize(fields)
        )


class RecordNotFoundError(ApplicationError):
    def __init__(self, model: type, record_id: UUID) -> None:
        message = f"{model.__name__} {record_id} does not exist in this workspace."
        super().__init__("not_found", message, status_code=404)


class ConflictError(ApplicationError):
    """The request is well formed, but the current state of a record does not allow it."""

    def __init__(self, code: str, message: str, **fields: object) -> None:
        super().__init__(code, message, status_code=409, fields=camelize(fields))


class PermissionRequiredError(ApplicationError):
    def __init__(self, permission: str) -> None:
        super().__init__(
            "permission_denied",
            f"This action requires the `{permission}` permission.",
            status_code=403,
            fields={"permission": permission},
        )


class OwnerRequiredError(ApplicationError):
    def __init__(self) -> None:
        super().__init__("owner_required", "This action requires the owner role.", status_code=403)


class PlanRequiredError(ApplicationError):
    def __init__(self, feature: Feature) -> None:
        plan = get_minimum_plan(feature)
        super().__init__(
            "plan_required",
            f"The `{feature}` feature requires the `{plan}` plan or a higher one.",
            status_code=403,
            fields={"feature": feature.value, "plan": plan.value},
        )
