import json

from django.http import HttpRequest, HttpResponse, JsonResponse
from django.shortcuts import render
from django.views.decorators.csrf import csrf_exempt

from dev.sign_in.keys import build_certificates, build_key_set
from dev.sign_in.provider import (
    Authorization,
    ProviderError,
    issue_code,
    redeem_code,
    revoke_refresh_token,
)


@csrf_exempt
def authorize_user(request: HttpRequest, provider: str) -> HttpResponse:
    """Shows a consent form that accepts any address, then answers the client's callback."""
    if request.method == "GET":
        return render(request, "sign_in/consent.html", {"provider": provider})
    context = {
        "action": request.GET["redirect_uri"],
        "method": "post" if request.GET.get("response_mode") == "form_post" else "get",
        "fields": {"state": request.GET["state"], **_build_callback_fields(request, provider)},
    }
    return render(request, "sign_in/callback.html", context)


def _build_callback_fields(request: HttpRequest, provider: str) -> dict[str, str]:
    if "cancel" in request.POST:
        return {"error": "user_cancelled_authorize" if provider == "apple" else "access_denied"}
    authorization = Authorization(
        provider=provider,
        client_id=request.GET["client_id"],
        email=request.POST["email"],
        name=request.POST["name"],
        nonce=request.GET["nonce"],
        redirect_uri=request.GET["redirect_uri"],
        code_challenge=request.GET.get("code_challenge"),
    )
    fields = {"code": issue_code(authorization)}
    if provider == "apple":
        first_name, _, last_name = authorization.name.partition(" ")
        fields["user"] = json.dumps({"name": {"firstName": first_name, "lastName": last_name}})
    return fields


@csrf_exempt
def issue_tokens(request: HttpRequest, provider: str) -> HttpResponse:
    try:
        return JsonResponse(redeem_code(provider, request.POST))
    except ProviderError as error:
        return JsonResponse({"error": str(error)}, status=400)


@csrf_exempt
def revoke_token(request: HttpRequest) -> HttpResponse:
    try:
        revoke_refresh_token(request.POST)
    except ProviderError as error:
        return JsonResponse({"error": str(error)}, status=400)
    return HttpResponse()


def list_keys(request: HttpRequest, provider: str) -> HttpResponse:
    return JsonResponse(build_key_set() if provider == "apple" else build_certificates())
