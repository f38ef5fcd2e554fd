"""The client of Sefin Nacional, the government service that generates each NFS-e."""

import gzip
import ssl
import zlib
from base64 import b64decode, b64encode
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from http import HTTPStatus
from typing import Any

import httpx2
from django.conf import settings
from django.utils.module_loading import import_string

from invoices.certificates import Credentials
from invoices.layout.cancellation import CANCELLATION_EVENT_TYPE

TIMEOUT_SECONDS = 60
CERTIFICATE_STATUSES = (HTTPStatus.UNAUTHORIZED, HTTPStatus.FORBIDDEN)
# Sefin's web server refuses a certificate with an HTML page. Users read this in its place.
CERTIFICATE_REFUSAL = {"codigo": "E1200", "descricao": "O certificado digital não foi aceito."}
DECODING_ERRORS = (LookupError, TypeError, ValueError, EOFError, gzip.BadGzipFile, zlib.error)


@dataclass(frozen=True)
class Endpoint:
    url: str
    # The authorities to trust, in PEM. None means those of the operating system.
    authorities_pem: str | None = None


@dataclass(frozen=True)
class Nfse:
    access_key: str
    xml: str


class UnknownOutcomeError(Exception):
    """No usable reply arrived, so Sefin may or may not have processed the request."""


class RefusalError(Exception):
    """Sefin refused the request. `str(error)` has one `code: description` line for each cause."""

    def __init__(self, status: int, errors: list[dict[str, Any]]) -> None:
        super().__init__("\n".join(map(_format_error, errors)))
        self.status = status
        self.codes = {error.get("codigo") for error in errors}


def get_official_endpoint(environment: str) -> Endpoint:
    return Endpoint(settings.NFSE_SEFIN_URLS[environment])


def encode_xml(xml: str) -> str:
    return b64encode(gzip.compress(xml.encode())).decode()


def decode_xml(encoded_xml: str | bytes) -> str:
    return gzip.decompress(b64decode(encoded_xml)).decode()


class SefinClient:
    """Every method raises RefusalError or UnknownOutcomeError when it has no result."""

    def __init__(self, http_client: httpx2.Client) -> None:
        self._http_client = http_client

    def submit_dps(self, dps_xml: str) -> Nfse:
        with _convert_failures():
            reply = self._post("/nfse", {"dpsXmlGZipB64": encode_xml(dps_xml)})
            return Nfse(reply["chaveacesso"], decode_xml(reply["nfsexmlgzipb64"]))

    def find_nfse(self, dps_id: str) -> Nfse | None:
        """Returns the NFS-e that was generated from a DPS with `dps_id`, whoever sent it."""
        with _convert_failures():
            reply = self._find_dps(dps_id)
            if reply is None:
                return None
            access_key = reply["chaveacesso"]
            reply = _read_reply(self._http_client.get(f"/nfse/{access_key}"))
            return Nfse(access_key, decode_xml(reply["nfsexmlgzipb64"]))

    def submit_cancellation(self, access_key: str, request_xml: str) -> str:
        """Returns the XML of the registered event."""
        with _convert_failures():
            body = {"pedidoRegistroEventoXmlGZipB64": encode_xml(request_xml)}
            return decode_xml(self._post(f"/nfse/{access_key}/eventos", body)["eventoxmlgzipb64"])

    def find_cancellation(self, access_key: str) -> str | None:
        with _convert_failures():
            reply = self._find(f"/nfse/{access_key}/eventos/{CANCELLATION_EVENT_TYPE}/1")
            if reply is None or reply.get("eventos") == []:
                return None
            if "eventos" in reply:
                # Unlike its Swagger, Sefin is reported to list events, in base64 twice over.
                return decode_xml(b64decode(reply["eventos"][0]["arquivoxml"]))
            return decode_xml(reply["eventoxmlgzipb64"])

    def _find_dps(self, dps_id: str) -> dict[str, Any] | None:
        """Sefin is reported to expect the id without its prefix; its Swagger does not say so."""
        try:
            return self._find(f"/dps/{dps_id.removeprefix('DPS')}")
        except RefusalError as refusal:
            if refusal.status != HTTPStatus.BAD_REQUEST:
                raise
            return self._find(f"/dps/{dps_id}")

    def _find(self, path: str) -> dict[str, Any] | None:
        response = self._http_client.get(path)
        return None if response.status_code == HTTPStatus.NOT_FOUND else _read_reply(response)

    def _post(self, path: str, body: dict[str, str]) -> dict[str, Any]:
        return _read_reply(self._http_client.post(path, json=body))


@contextmanager
def connect_to_sefin(environment: str, credentials: Credentials) -> Iterator[SefinClient]:
    endpoint: Endpoint = import_string(settings.NFSE_ENDPOINT_RESOLVER)(environment)
    context = ssl.create_default_context(cadata=endpoint.authorities_pem)
    # Sefin asks for the client certificate after the first handshake.
    context.post_handshake_auth = True
    credentials.load_into(context)
    with httpx2.Client(
        base_url=endpoint.url, verify=context, timeout=TIMEOUT_SECONDS, trust_env=False
    ) as http_client:
        yield SefinClient(http_client)


@contextmanager
def _convert_failures() -> Iterator[None]:
    try:
        yield
    except (httpx2.HTTPError, ssl.SSLError, *DECODING_ERRORS) as error:
        raise UnknownOutcomeError(repr(error)) from error


def _read_reply(response: httpx2.Response) -> dict[str, Any]:
    status = response.status_code
    if response.is_success:
        return _parse_json(response)
    errors = _read_errors(response)
    if status in CERTIFICATE_STATUSES:
        raise RefusalError(status, errors or [CERTIFICATE_REFUSAL])
    if status == HTTPStatus.BAD_REQUEST and errors:
        raise RefusalError(status, errors)
    raise UnknownOutcomeError(f"Sefin answered with status {status}.")


def _parse_json(response: httpx2.Response) -> dict[str, Any]:
    """Lowercases every key: Sefin is reported to vary their case."""
    return dict(
        response.json(object_pairs_hook=lambda pairs: {key.lower(): value for key, value in pairs})
    )


def _read_errors(response: httpx2.Response) -> list[dict[str, Any]]:
    try:
        reply = _parse_json(response)
        errors = reply.get("erros") or reply["erro"]
        return [dict(error) for error in (errors if isinstance(errors, list) else [errors])]
    except DECODING_ERRORS:
        return []


def _format_error(error: dict[str, Any]) -> str:
    text = " ".join(filter(None, [error.get("descricao"), error.get("complemento")]))
    return ": ".join(filter(None, [error.get("codigo"), text]))
