import pytest

from billing.tests.fake_app_store import FakeAppStore


def test_sandbox_purchase_is_reconciled_in_the_sandbox(
    app_store, post_purchase, reconcile_after, get_plan
):
    app_store.environment = "Sandbox"
    post_purchase(app_store, app_store.set_subscription())
    app_store.set_subscription(plan="business")

    reconcile_after(days=1)

    assert get_plan() == "business"


@pytest.mark.parametrize("environment", ["Production", "Sandbox", "Xcode", "LocalTesting"])
def test_transaction_under_another_root_is_refused(
    app_store, post_purchase, workspace, environment
):
    app_store.set_subscription()
    untrusted_store = FakeAppStore(workspace.id)
    untrusted_store.environment = environment

    response = post_purchase(app_store, untrusted_store.set_subscription())

    assert response.json()["code"] == "purchase_invalid"


def test_transaction_of_another_app_is_refused(app_store, post_purchase):
    app_store.set_subscription()
    token = app_store.sign_payload(app_store.transaction | {"bundleId": "com.example"})

    assert post_purchase(app_store, token).json()["code"] == "purchase_invalid"


def test_notification_under_another_root_is_refused(app_store, client, workspace):
    untrusted_store = FakeAppStore(workspace.id)
    untrusted_store.set_subscription()

    assert untrusted_store.send_notification(client).status_code == 400


def test_notification_without_a_transaction_is_acknowledged(app_store, client):
    notification = {"notificationType": "TEST", "data": app_store.describe_app()}

    assert app_store.send_notification(client, notification).status_code == 200
