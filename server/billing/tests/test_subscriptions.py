"""The rules that hold for both stores. Each test runs against each fake."""

from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import pytest

from billing.models import Subscription
from billing.stores.google_play import fetch_subscription
from billing.subscriptions import save_subscription
from tests.factories import MemberFactory


@pytest.fixture
def subscribed_store(store, post_purchase):
    """A store where the workspace has Pro for 30 more days."""
    assert post_purchase(store, store.set_subscription()).json()["plan"] == "pro"
    return store


class TestPurchase:
    @pytest.mark.parametrize(("plan", "period"), [("starter", "month"), ("business", "year")])
    def test_purchased_plan_reaches_the_phone(self, store, post_purchase, phone, plan, period):
        phone.pull_all()

        post_purchase(store, store.set_subscription(plan=plan, period=period))

        phone.pull_all()
        [workspace] = phone.list_records("workspaces")
        assert (workspace["plan"], workspace["billingPeriod"]) == (plan, period)

    def test_repeated_delivery_changes_nothing(self, store, post_purchase):
        token = store.set_subscription()
        expected = post_purchase(store, token).json()

        assert post_purchase(store, token).json() == expected
        assert Subscription.objects.count() == 1

    def test_token_of_a_refunded_purchase_grants_nothing(self, store, post_purchase):
        token = store.set_subscription()
        store.set_subscription("refunded")

        assert post_purchase(store, token).json()["plan"] == "free"

    @pytest.mark.parametrize("token", ["unknown", "a.b.c", "..", "a/b?c", "ação", "a\x00", ""])
    def test_bad_token_keeps_the_plan(self, subscribed_store, post_purchase, get_plan, token):
        assert post_purchase(subscribed_store, token).status_code == 400
        assert get_plan() == "pro"

    def test_unknown_product_is_refused(self, store, post_purchase):
        response = post_purchase(store, store.set_subscription(plan="gold"))

        assert response.json()["code"] == "purchase_invalid"

    def test_store_outage_changes_nothing(self, store, post_purchase, get_plan):
        store.is_available = False

        assert post_purchase(store, store.set_subscription()).status_code == 503
        assert get_plan() == "free"

    def test_store_without_credentials_is_refused(self, owner_client):
        response = owner_client.post("/billing/purchases", {"store": "app_store", "token": "a"})

        assert response.json()["code"] == "store_unavailable"

    def test_production_has_no_fake_store(self, owner_client):
        response = owner_client.post("/dev/billing/purchases", {"plan": "pro", "period": "month"})

        assert response.status_code == 404

    def test_higher_of_two_subscriptions_applies(self, app_store, google_play, post_purchase):
        post_purchase(app_store, app_store.set_subscription(plan="business"))

        response = post_purchase(google_play, google_play.set_subscription(plan="starter"))

        assert response.json()["plan"] == "business"


class TestBinding:
    def test_purchase_of_another_workspace_is_refused(
        self, store, post_purchase, create_client, get_plan
    ):
        outsider = MemberFactory()

        response = post_purchase(store, store.set_subscription(), create_client(outsider))

        assert response.json()["code"] == "purchase_of_other_workspace"
        assert get_plan(outsider.workspace) == "free"

    @pytest.mark.parametrize("account_token", [None, uuid4()], ids=["none", "deleted_workspace"])
    def test_unbound_purchase_goes_to_the_first_claim_only(
        self, store, post_purchase, create_client, account_token
    ):
        store.account_token = account_token
        token = store.set_subscription()

        assert post_purchase(store, token).json()["plan"] == "pro"
        assert post_purchase(store, token, create_client(MemberFactory())).status_code == 409

    def test_repurchase_for_another_workspace_moves_the_plan(
        self, subscribed_store, client, get_plan
    ):
        other_workspace = MemberFactory().workspace
        subscribed_store.account_token = other_workspace.id
        subscribed_store.set_subscription()

        subscribed_store.send_notification(client)

        assert (get_plan(), get_plan(other_workspace)) == ("free", "pro")


class TestNotifications:
    @pytest.mark.parametrize(
        ("state", "days_left", "expected"),
        [
            ("active", 60, "pro"),
            ("cancelled", 10, "pro"),
            ("cancelled", -1, "free"),
            ("grace", 6, "pro"),
            ("on_hold", -1, "free"),
            ("expired", -1, "free"),
            ("refunded", 20, "free"),
        ],
    )
    def test_plan_follows_the_store(
        self, subscribed_store, client, get_plan, state, days_left, expected
    ):
        subscribed_store.set_subscription(state, days_left=days_left)

        assert subscribed_store.send_notification(client).status_code == 200
        assert get_plan() == expected

    def test_purchase_that_the_phone_never_posted_is_granted(self, store, client, get_plan):
        store.set_subscription()

        store.send_notification(client)

        assert get_plan() == "pro"

    def test_late_notification_does_not_undo_a_refund(self, subscribed_store, client, get_plan):
        late_notification = subscribed_store.build_notification()
        subscribed_store.set_subscription("refunded")
        subscribed_store.send_notification(client)

        subscribed_store.send_notification(client, late_notification)

        assert get_plan() == "free"

    def test_store_outage_asks_for_redelivery(self, subscribed_store, client, get_plan):
        subscribed_store.is_available = False

        assert subscribed_store.send_notification(client).status_code == 503
        assert get_plan() == "pro"

    def test_downgrade_waits_for_the_renewal(self, subscribed_store, client, owner_client):
        subscribed_store.schedule_downgrade("starter")

        subscribed_store.send_notification(client)

        status = owner_client.get("/billing/plan").json()
        assert (status["plan"], status["subscription"]["renewalPlan"]) == ("pro", "starter")

    def test_earlier_fetch_does_not_overwrite_a_later_one(self, google_play, workspace, get_plan):
        later = fetch_subscription(google_play.set_subscription("refunded"))
        earlier = replace(
            later, status="active", fetched_at=later.fetched_at - timedelta(seconds=1)
        )

        save_subscription(workspace_id=workspace.id, state=later)
        save_subscription(workspace_id=workspace.id, state=earlier)

        assert get_plan() == "free"


class TestReconciliation:
    def test_missed_refund_is_found_after_a_day(self, subscribed_store, reconcile_after, get_plan):
        subscribed_store.set_subscription("refunded")

        reconcile_after(days=1)

        assert get_plan() == "free"

    def test_missed_renewal_keeps_the_plan(self, subscribed_store, reconcile_after, get_plan):
        subscribed_store.set_subscription(days_left=60)

        reconcile_after(days=45)

        assert get_plan() == "pro"

    def test_recently_fetched_subscription_is_skipped(
        self, subscribed_store, reconcile_after, httpserver
    ):
        httpserver.clear_log()

        reconcile_after(minutes=5)

        assert httpserver.log == []

    @pytest.mark.parametrize(("days", "expected"), [(32, "pro"), (34, "free")])
    def test_plan_outlasts_a_store_outage_by_three_days(
        self, subscribed_store, reconcile_after, get_plan, days, expected
    ):
        subscribed_store.is_available = False

        reconcile_after(days=days)

        assert get_plan() == expected
