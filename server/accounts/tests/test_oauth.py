from dataclasses import replace
from datetime import timedelta
from urllib.parse import parse_qsl, urlencode, urlsplit

import lxml.html
import pytest
from django.test import Client
from django.utils import timezone

from accounts.models import OAuthAttempt, User
from dev.sign_in import provider as local_provider_module
from dev.sign_in import views as local_provider_views
from tests.factories import UserFactory

pytestmark = pytest.mark.usefixtures("local_provider")
for_each_provider = pytest.mark.parametrize("provider", ["apple", "google"])

# The example of RFC 7636, appendix B.
CODE_VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
CODE_CHALLENGE = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"
RETURN_URL = "ditofeito://sign-in"


def start_attempt(client, provider, return_url=RETURN_URL):
    body = {"provider": provider, "codeChallenge": CODE_CHALLENGE, "returnUrl": return_url}
    return client.post("/auth/oauth/start", body)


def submit_callback(method, fields):
    browser = Client(enforce_csrf_checks=True)
    if method == "GET":
        return browser.get("/auth/oauth/callback", fields)
    content_type = "application/x-www-form-urlencoded"
    return browser.post("/auth/oauth/callback", urlencode(fields), content_type)


def authorize_in_browser(client, provider, **consent):
    """Goes through the consent page and the callback, and returns what the app receives."""
    authorization_url = start_attempt(client, provider).json()["authorizationUrl"]
    consent = {"email": "Ana@example.com", "name": "Ana Souza"} | consent
    [form] = lxml.html.fromstring(Client().post(authorization_url, consent).content).forms
    location = submit_callback(form.method, dict(form.fields))["Location"]
    assert location.startswith(f"{RETURN_URL}?")
    return dict(parse_qsl(urlsplit(location).query))


def complete_attempt(client, parameters):
    return client.post("/auth/oauth", {"codeVerifier": CODE_VERIFIER} | parameters).json()


@pytest.fixture
def override_claims(monkeypatch):
    def set_claim_overrides(**claims):
        def issue_code(authorization):
            return local_provider_module.issue_code(replace(authorization, claim_overrides=claims))

        monkeypatch.setattr(local_provider_views, "issue_code", issue_code)

    return set_claim_overrides


@for_each_provider
def test_browser_sign_in_creates_the_account(client, provider):
    result = complete_attempt(client, authorize_in_browser(client, provider))

    assert result["session"]["email"] == "ana@example.com"
    assert result["session"]["member"]["name"] == "Ana Souza"


def test_native_apple_sign_in_creates_the_account(sign_in_natively):
    assert sign_in_natively()["account"]["name"] == "Ana Souza"


@for_each_provider
def test_verified_email_links_to_the_existing_user(client, provider):
    user = UserFactory(email="ana@example.com")

    result = complete_attempt(client, authorize_in_browser(client, provider))

    assert result["session"]["userId"] == str(user.id)


@for_each_provider
def test_unverified_email_is_refused(client, override_claims, provider):
    UserFactory(email="ana@example.com")
    override_claims(email_verified="false")

    result = complete_attempt(client, authorize_in_browser(client, provider))

    assert result["code"] == "email_not_verified"


def test_subject_identifies_the_user_after_their_address_changes(client, override_claims):
    first_result = complete_attempt(client, authorize_in_browser(client, "google"))
    override_claims(email="ana.souza@example.com")

    result = complete_attempt(client, authorize_in_browser(client, "google"))

    assert result["session"]["userId"] == first_result["session"]["userId"]


@for_each_provider
@pytest.mark.parametrize(
    "claims",
    [{"nonce": "other"}, {"aud": "other"}, {"iss": "https://other.example"}, {"exp": 1}],
    ids=str,
)
def test_identity_token_with_a_wrong_claim_is_refused(client, override_claims, provider, claims):
    override_claims(**claims)

    result = complete_attempt(client, authorize_in_browser(client, provider))

    assert result["code"] == "oauth_refused"
    assert not User.objects.exists()


@for_each_provider
def test_identity_token_with_a_wrong_signature_is_refused(client, monkeypatch, provider):
    sign_token = local_provider_module.sign_identity_token
    other_signature = sign_token({}).rpartition(".")[2]
    monkeypatch.setattr(
        local_provider_module,
        "sign_identity_token",
        lambda claims: f"{sign_token(claims).rpartition('.')[0]}.{other_signature}",
    )

    result = complete_attempt(client, authorize_in_browser(client, provider))

    assert result["code"] == "oauth_refused"


@for_each_provider
def test_wrong_code_verifier_is_refused_and_leaves_the_attempt_open(client, provider):
    parameters = authorize_in_browser(client, provider)

    refusal = complete_attempt(client, parameters | {"codeVerifier": "x" * 43})

    assert refusal["code"] == "oauth_refused"
    assert complete_attempt(client, parameters)["session"]


@for_each_provider
def test_code_of_another_attempt_is_refused(client, provider):
    other_code = authorize_in_browser(client, provider)["code"]
    state = start_attempt(client, provider).json()["state"]

    assert complete_attempt(client, {"state": state, "code": other_code})["code"] == "oauth_refused"


def test_state_works_once(client):
    parameters = authorize_in_browser(client, "google")
    complete_attempt(client, parameters)

    assert complete_attempt(client, parameters)["code"] == "oauth_expired"


def test_state_expires(client):
    parameters = authorize_in_browser(client, "google")
    OAuthAttempt.objects.update(created_at=timezone.now() - timedelta(minutes=16))

    assert complete_attempt(client, parameters)["code"] == "oauth_expired"


def test_cancellation_is_relayed_to_the_app(client):
    assert authorize_in_browser(client, "google", cancel="")["error"] == "access_denied"


@pytest.mark.parametrize("state", ["", "unknown", "\0"])
def test_callback_with_an_unknown_state_does_not_redirect(db, state):
    assert submit_callback("GET", {"state": state, "code": "code"}).status_code == 400


@pytest.mark.parametrize("user", ["{", "[]", '{"name": {"firstName": 1, "lastName": null}}'])
def test_callback_ignores_a_malformed_apple_name(client, user):
    state = start_attempt(client, "apple").json()["state"]

    assert submit_callback("POST", {"state": state, "user": user}).status_code == 303


def test_return_url_outside_the_app_is_refused(client):
    response = start_attempt(client, "google", "https://other.example/sign-in")

    assert "returnUrl" in response.json()["fields"]


@for_each_provider
def test_unconfigured_provider_has_its_own_error_code(client, settings, provider):
    settings.SOCIALACCOUNT_PROVIDERS = {}

    assert start_attempt(client, provider).json()["code"] == "provider_not_configured"


def test_unreachable_provider_has_its_own_error_code(client, local_provider):
    parameters = authorize_in_browser(client, "google")
    local_provider.stop()

    assert complete_attempt(client, parameters)["code"] == "provider_unreachable"
