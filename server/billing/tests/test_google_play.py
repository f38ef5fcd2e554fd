import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from billing.tests.fake_google_play import NOTIFICATIONS_PATH, build_push_token


def test_paid_purchase_is_acknowledged(google_play, post_purchase):
    post_purchase(google_play, google_play.set_subscription())

    assert google_play.is_acknowledged


def test_failed_acknowledgement_is_repeated_after_an_hour(
    google_play, post_purchase, reconcile_after
):
    google_play.accepts_acknowledgements = False
    assert post_purchase(google_play, google_play.set_subscription()).json()["plan"] == "pro"
    google_play.accepts_acknowledgements = True

    reconcile_after(hours=1)

    assert google_play.is_acknowledged


def test_pending_purchase_is_neither_granted_nor_acknowledged(google_play, post_purchase):
    status = post_purchase(google_play, google_play.set_subscription("pending")).json()

    assert (status["plan"], status["subscription"]["status"]) == ("free", "pending")
    assert not google_play.is_acknowledged


def test_replaced_token_grants_nothing(google_play, post_purchase):
    replaced_token = google_play.set_subscription(plan="business")
    post_purchase(google_play, google_play.replace_subscription(plan="starter"))

    assert post_purchase(google_play, replaced_token).json()["plan"] == "starter"


@pytest.mark.parametrize("state", ["pending", "pending_purchase_canceled"])
def test_unpaid_upgrade_keeps_the_plan(google_play, post_purchase, state):
    post_purchase(google_play, google_play.set_subscription(plan="starter"))

    token = google_play.replace_subscription(state=state, plan="business")

    assert post_purchase(google_play, token).json()["plan"] == "starter"


def test_resubscription_in_the_play_store_finds_its_workspace(google_play, client, get_plan):
    google_play.resubscribe_outside_app()

    google_play.send_notification(client)

    assert get_plan() == "pro"


def test_voided_purchase_ends_the_plan(google_play, post_purchase, client, get_plan):
    post_purchase(google_play, google_play.set_subscription())
    token = google_play.set_subscription("refunded")

    google_play.send_notification(client, {"voidedPurchaseNotification": {"purchaseToken": token}})

    assert get_plan() == "free"


@pytest.mark.parametrize(
    "notification",
    [
        {"testNotification": {"version": "1.0"}},
        {"subscriptionNotification": {"purchaseToken": "a"}},
    ],
)
def test_notification_of_no_known_purchase_is_acknowledged(google_play, client, notification):
    assert google_play.send_notification(client, notification).status_code == 200


@pytest.mark.parametrize("data", ["não", "%%%", "W10=", "bnVsbA==", "/w=="])
def test_malformed_message_is_refused(google_play, client, data):
    headers = {"Authorization": f"Bearer {build_push_token()}"}
    body = {"message": {"data": data}}

    response = client.post(NOTIFICATIONS_PATH, body, "application/json", headers=headers)

    assert response.status_code == 400


@pytest.mark.parametrize(
    "overrides",
    [
        {"aud": "https://other.example"},
        {"email": "other@example.com"},
        {"email_verified": False},
        {"iss": "https://other.example"},
        {"exp": 1},
        {"key": rsa.generate_private_key(public_exponent=65537, key_size=2048)},
    ],
    ids=lambda overrides: next(iter(overrides)),
)
def test_push_with_a_wrong_token_is_refused(google_play, client, get_plan, overrides):
    google_play.set_subscription()

    response = google_play.send_notification(client, push_token=build_push_token(**overrides))

    assert response.status_code == 403
    assert get_plan() == "free"
