"""The plan table. The app mirrors it: see test-vectors/plans.json."""

from dataclasses import dataclass

from django.db import models

YEARLY_PRICE_IN_MONTHS = 10


class Plan(models.TextChoices):
    FREE = "free"
    STARTER = "starter"
    PRO = "pro"
    BUSINESS = "business"


class BillingPeriod(models.TextChoices):
    MONTH = "month"
    YEAR = "year"


class Feature(models.TextChoices):
    INVOICES = "invoices"
    OWN_BRAND = "own_brand"
    CUSTOM_CHECKLISTS = "custom_checklists"
    PAYMENT_REQUESTS = "payment_requests"
    PERMISSIONS = "permissions"
    MEMBER_SCHEDULES = "member_schedules"
    STAGES = "stages"
    BOARD = "board"
    CONTRACTS = "contracts"
    FINANCE_QUERY = "finance_query"
    REPORTS = "reports"
    BULK_ACTIONS = "bulk_actions"
    AI_ASSISTANTS = "ai_assistants"
    API = "api"


@dataclass(frozen=True)
class PlanLimits:
    monthly_orders: int
    seats: int
    features: frozenset[Feature]


_STARTER_FEATURES = frozenset(
    {Feature.INVOICES, Feature.OWN_BRAND, Feature.CUSTOM_CHECKLISTS, Feature.PAYMENT_REQUESTS}
)
_PRO_FEATURES = _STARTER_FEATURES | {
    Feature.PERMISSIONS,
    Feature.MEMBER_SCHEDULES,
    Feature.STAGES,
    Feature.BOARD,
    Feature.CONTRACTS,
    Feature.FINANCE_QUERY,
    Feature.REPORTS,
}
_BUSINESS_FEATURES = _PRO_FEATURES | {Feature.BULK_ACTIONS, Feature.AI_ASSISTANTS, Feature.API}

PLAN_LIMITS: dict[str, PlanLimits] = {
    Plan.FREE: PlanLimits(monthly_orders=10, seats=1, features=frozenset()),
    Plan.STARTER: PlanLimits(monthly_orders=50, seats=2, features=_STARTER_FEATURES),
    Plan.PRO: PlanLimits(monthly_orders=150, seats=5, features=_PRO_FEATURES),
    Plan.BUSINESS: PlanLimits(monthly_orders=500, seats=20, features=_BUSINESS_FEATURES),
}


def get_minimum_plan(feature: Feature) -> Plan:
    return next(plan for plan in Plan if feature in PLAN_LIMITS[plan].features)
