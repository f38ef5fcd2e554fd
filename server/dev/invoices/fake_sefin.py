"""The routes of the fake Sefin. Its documents are files, so they survive a restart."""

from base64 import b64encode
from dataclasses import dataclass
from pathlib import Path
from threading import Lock
from typing import Any

from cryptography import x509

from dev.invoices import documents, rules
from dev.invoices.authority import issue_credentials
from invoices.certificates import read_holder_name
from invoices.layout.elements import (
    ENVIRONMENT_CODES,
    get_body_id,
    get_text,
    parse_document,
    sign_document,
)
from invoices.sefin import decode_xml, encode_xml


@dataclass(frozen=True)
class Request:
    method: str
    environment: str
    path: str
    body: dict[str, str]
    certificate: x509.Certificate


@dataclass(frozen=True)
class Reply:
    status: int
    # A string is sent as HTML, like the error page of a web server.
    body: dict[str, Any] | str


Result = tuple[int, dict[str, Any]]


class FakeSefin:
    def __init__(self, directory: Path) -> None:
        self.directory = directory
        # True reproduces what implementers report of the live service; False follows its Swagger.
        self.has_deviations = True
        # Rule codes that every POST violates, as under a municipality's own parameters.
        self.forced_violations: list[str] = []
        self._credentials = issue_credentials("Sefin local", x509.DNSName("sefin.invalid"))
        self._lock = Lock()

    def handle_request(self, request: Request) -> Reply:
        with self._lock:
            status, body = self._route_request(request)
        envelope = {
            "tipoAmbiente": ENVIRONMENT_CODES[request.environment],
            "versaoAplicativo": documents.APPLICATION_VERSION,
            "dataHoraProcessamento": documents.format_current_time(),
        }
        return Reply(status, envelope | body)

    def list_documents(self, kind: str) -> list[str]:
        """Returns the XML of every `nfse` or `event`, in both environments."""
        return [path.read_text("utf-8") for path in sorted(self.directory.glob(f"*/{kind}/*"))]

    def _route_request(self, request: Request) -> Result:
        match request.method, request.path.split("/")[1:]:
            case "POST", ["nfse"]:
                return self._generate_nfse(request)
            case "GET", ["dps", dps_id]:
                return self._get_dps(request, dps_id)
            case "GET", ["nfse", access_key]:
                return self._get_nfse(request, access_key)
            case "POST", ["nfse", access_key, "eventos"]:
                return self._register_event(request, access_key)
            case "GET", ["nfse", access_key, "eventos", "101101", "1"]:
                return self._get_event(request, access_key)
        return self._build_error(404, "E2404")

    def _generate_nfse(self, request: Request) -> Result:
        xml = decode_xml(request.body["dpsXmlGZipB64"])
        dps = parse_document(xml)
        dps_id, tax_id = get_body_id(dps), get_text(dps, "CNPJ")
        dps_file = self._get_file(request, "dps", dps_id)
        violations = (
            self.forced_violations
            or rules.list_signature_violations(xml, tax_id, request.certificate)
            or rules.list_dps_violations(dps, ENVIRONMENT_CODES[request.environment])
            or (["E0014"] if dps_file.exists() else [])
        )
        if violations:
            return 400, {"idDPS": dps_id, "erros": list(map(self._build_message, violations))}

        number = len(list(dps_file.parent.glob(f"*{tax_id}*"))) + 1
        nfse = documents.build_nfse(dps, number, read_holder_name(request.certificate))
        access_key = get_body_id(nfse).removeprefix("NFS")
        nfse_xml = sign_document(nfse, self._credentials)
        self._get_file(request, "nfse", access_key).write_text(nfse_xml, "utf-8")
        dps_file.write_text(access_key)
        return 201, {"idDps": dps_id, **self._get_nfse(request, access_key)[1]}

    def _get_dps(self, request: Request, dps_id: str) -> Result:
        expects_prefix = not self.has_deviations
        if dps_id.startswith("DPS") != expects_prefix:
            return self._build_error(400, "E2400")
        file = self._get_file(request, "dps", "DPS" + dps_id.removeprefix("DPS"))
        if not file.exists():
            return self._build_error(404, "E2404")
        return 200, {"idDps": dps_id, "chaveAcesso": file.read_text()}

    def _get_nfse(self, request: Request, access_key: str) -> Result:
        file = self._get_file(request, "nfse", access_key)
        if not file.exists():
            return self._build_error(404, "E2404")
        return 200, {
            "chaveAcesso": access_key,
            "nfseXmlGZipB64": encode_xml(file.read_text("utf-8")),
        }

    def _register_event(self, request: Request, access_key: str) -> Result:
        xml = decode_xml(request.body["pedidoRegistroEventoXmlGZipB64"])
        event_request = parse_document(xml)
        author_tax_id = get_text(event_request, "CNPJAutor")
        event_file = self._get_file(request, "event", access_key)
        violations = (
            self.forced_violations
            or rules.list_signature_violations(xml, author_tax_id, request.certificate)
            or ([] if self._get_file(request, "nfse", access_key).exists() else ["E2404"])
            or (["E0840"] if event_file.exists() else [])
        )
        if violations:
            return self._build_error(400, violations[0])
        event_xml = sign_document(
            documents.build_cancellation_event(event_request), self._credentials
        )
        event_file.write_text(event_xml, "utf-8")
        return 201, {"eventoXmlGZipB64": encode_xml(event_xml)}

    def _get_event(self, request: Request, access_key: str) -> Result:
        file = self._get_file(request, "event", access_key)
        if not file.exists():
            return self._build_error(404, "E2404")
        encoded_xml = encode_xml(file.read_text("utf-8"))
        if self.has_deviations:
            return 200, {"eventos": [{"arquivoXml": b64encode(encoded_xml.encode()).decode()}]}
        return 200, {"eventoXmlGZipB64": encoded_xml}

    def _get_file(self, request: Request, kind: str, name: str) -> Path:
        directory = self.directory / request.environment / kind
        directory.mkdir(parents=True, exist_ok=True)
        return directory / name

    def _build_message(self, code: str) -> dict[str, str]:
        if self.has_deviations:
            return {"Codigo": code, "Descricao": rules.MESSAGES[code]}
        return {"codigo": code, "descricao": rules.MESSAGES[code]}

    def _build_error(self, status: int, code: str) -> Result:
        message = self._build_message(code)
        return status, {"erro": [message] if self.has_deviations else message}
