"""Walks every route and every mutation type as each kind of caller that must be refused."""

import pytest
from djangorestframework_camel_case.util import camelize
from rest_framework.test import APIClient

from sync.collections import COLLECTIONS
from sync.mutation_types import MUTATION_SERVICES
from sync.restores import record_restore
from tests.factories import MemberFactory
from tests.mutation_rules import MUTATION_RULES, build_cross_references
from tests.phone import build_payment, generate_id
from tests.records import create_one_of_each_record
from tests.routes import Rule, list_routes
from workspaces import services
from workspaces.authentication import MemberAuthentication
from workspaces.permissions import HasFeature, HasPermission, IsOwner
from workspaces.plans import Plan

ROUTES = list_routes()
# A view that is not DRF's is tried with GET and POST, so it may also answer 405.
REFUSAL_STATUSES = {Rule.MEMBER: {401}, Rule.CREDENTIAL: {401, 403, 404, 405}}
MUTATION_TYPES_WITHOUT_IDS = {"updateWorkspace", "removeLogo", "resendRecords"}


def parametrize_routes(predicate):
    return pytest.mark.parametrize("route", list(filter(predicate, ROUTES)), ids=str)


def is_protected(route):
    return route.rule in REFUSAL_STATUSES


def call_route(client, route, path_id=None, body=None):
    return getattr(client, route.method)(route.build_path(path_id or generate_id()), body)


def dump_workspace(workspace):
    return [
        list(
            collection.model.objects.filter(**{collection.workspace_column: workspace.id})
            .order_by("id")
            .values()
        )
        for collection in COLLECTIONS
    ]


@pytest.fixture
def outsider(db):
    return MemberFactory(
        workspace__plan="business",
        workspace__pix_key="a@example.com",
        workspace__pix_key_type="email",
    )


@pytest.fixture
def ids(workspace, outsider):
    record_restore()
    return create_one_of_each_record(workspace)


@pytest.fixture
def guest_client(db):
    client = APIClient()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {client.post('/auth/guest').json()['token']}")
    return client


@pytest.fixture
def removed_client(owner, owner_client):
    owner.active = False
    owner.save()
    return owner_client


class TestRoutes:
    def test_every_route_declares_a_rule(self):
        undeclared_routes = [str(route) for route in ROUTES if route.rule is None]

        assert undeclared_routes == [], "tests/routes.py says how to declare an access rule."

    @parametrize_routes(is_protected)
    def test_anonymous_caller_is_refused(self, route, db):
        assert call_route(APIClient(), route).status_code in REFUSAL_STATUSES[route.rule]

    @parametrize_routes(lambda route: is_protected(route) and route.pattern != "ai/fill")
    def test_guest_is_refused_everywhere_but_the_fill(self, route, guest_client):
        assert call_route(guest_client, route).status_code in REFUSAL_STATUSES[route.rule]

    @parametrize_routes(is_protected)
    def test_removed_member_is_refused(self, route, removed_client):
        assert call_route(removed_client, route).status_code in REFUSAL_STATUSES[route.rule]

    @parametrize_routes(
        lambda route: is_protected(route) and not route.accepts(MemberAuthentication)
    )
    def test_member_token_replaces_no_other_credential(self, route, owner_client):
        assert call_route(owner_client, route).status_code in REFUSAL_STATUSES[route.rule]

    @parametrize_routes(lambda route: route.list_permissions((IsOwner, HasPermission)))
    def test_restricted_technician_is_refused(self, route, create_client, restricted_technician):
        assert call_route(create_client(restricted_technician), route).status_code == 403

    @parametrize_routes(lambda route: route.list_permissions(HasFeature))
    def test_free_plan_is_refused(self, route, owner_client, set_plan):
        set_plan("free")

        assert call_route(owner_client, route).json()["code"] == "plan_required"

    @parametrize_routes(lambda route: is_protected(route) and "<uuid:" in route.pattern)
    def test_foreign_id_in_the_path_is_refused(self, route, ids, create_client, outsider):
        client = create_client(outsider)

        for record_id in vars(ids).values():
            assert 400 <= call_route(client, route, record_id).status_code < 500

    @parametrize_routes(lambda route: route.rule == Rule.MEMBER)
    def test_foreign_ids_in_the_body_change_nothing(
        self, route, workspace, ids, create_client, outsider
    ):
        expected = dump_workspace(workspace)
        body = {f"{name}_id": record_id for name, record_id in vars(ids).items()}

        response = call_route(
            create_client(outsider), route, body=camelize(body | {"workspace_id": workspace.id})
        )

        assert response.status_code != 500
        assert dump_workspace(workspace) == expected


def test_every_mutation_type_declares_a_rule():
    assert {rule.type for rule in MUTATION_RULES} == set(MUTATION_SERVICES)


@pytest.mark.parametrize("client_fixture", ["client", "guest_client", "removed_client"])
def test_no_mutation_runs_without_an_active_member(request, client_fixture, workspace, ids):
    client = request.getfixturevalue(client_fixture)
    expected = dump_workspace(workspace)
    body = {"cursor": None, "mutations": [rule.build_mutation(ids) for rule in MUTATION_RULES]}

    response = client.post("/sync", body, content_type="application/json")

    assert response.status_code == 401
    assert dump_workspace(workspace) == expected


@pytest.mark.parametrize("rule", MUTATION_RULES, ids=str)
class TestMutations:
    def test_technician_needs_exactly_the_declared_grant(
        self, rule, ids, create_phone, restricted_technician
    ):
        phone = create_phone(restricted_technician)
        if rule.requires == "owner":
            assert phone.push(rule.build_mutation(ids)) == ["owner_required"]
            restricted_technician.role = "owner"
        elif rule.requires:
            assert phone.push(rule.build_mutation(ids)) == ["permission_denied"]
            restricted_technician.permissions = [rule.requires]
        restricted_technician.save()

        assert phone.push(rule.build_mutation(ids)) == ["applied"]

    def test_workspace_needs_exactly_the_declared_plan(self, rule, ids, phone, set_plan):
        for lower_plan in Plan.values[: Plan.values.index(rule.plan)]:
            set_plan(lower_plan)
            assert phone.push(rule.build_mutation(ids)) == ["plan_required"]
        set_plan(rule.plan)

        assert phone.push(rule.build_mutation(ids)) == ["applied"]

    def test_member_of_another_workspace_changes_nothing(
        self, rule, workspace, ids, create_phone, outsider
    ):
        expected = dump_workspace(workspace)

        [result] = create_phone(outsider).push(rule.build_mutation(ids))

        assert result == ("applied" if rule.type in MUTATION_TYPES_WITHOUT_IDS else "not_found")
        assert dump_workspace(workspace) == expected


def test_own_records_cannot_name_foreign_ones(workspace, ids, create_phone, outsider):
    expected = dump_workspace(workspace)
    mutations = build_cross_references(create_one_of_each_record(outsider.workspace), ids)

    results = create_phone(outsider).push(*mutations)

    outsider_data = str(dump_workspace(outsider.workspace))
    assert set(results) == {"applied", "not_found"}
    assert [name for name, record_id in vars(ids).items() if record_id in outsider_data] == []
    assert dump_workspace(workspace) == expected


def test_stored_restrictions_hold_on_the_free_plan(
    ids, create_phone, restricted_technician, set_plan
):
    set_plan("free")

    assert create_phone(restricted_technician).push(build_payment(ids.order, 1)) == [
        "permission_denied"
    ]


def test_downgrade_changes_only_the_workspace_record(actor, workspace, ids):
    expected = dump_workspace(workspace)[1:]

    services.set_plan(actor=actor, plan="free", billing_period="month", expires_at=None)

    assert dump_workspace(workspace)[1:] == expected
