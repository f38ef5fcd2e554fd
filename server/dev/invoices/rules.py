"""The subset of Sefin's validation rules that the fake applies. The wording is the fake's own."""

from base64 import b64decode
from datetime import datetime

from cryptography import x509
from django.utils import timezone
from signxml.exceptions import SignXMLException
from signxml.verifier import XMLVerifier

from invoices.certificates import is_same_company, read_tax_id
from invoices.layout.dps import SITE_SERVICE_CODES
from invoices.layout.elements import Element, get_body_id, get_text, parse_document

# The national list has 40 items, and 99 for services outside it.
SERVICE_ITEMS = {*range(1, 41), 99}

MESSAGES = {
    "E0004": "O identificador da DPS não corresponde aos seus campos.",
    "E0006": "O ambiente informado não é o ambiente que recebeu a DPS.",
    "E0008": "A data de emissão é posterior à do processamento.",
    "E0014": "Já existe uma NFS-e para esta série e este número de DPS.",
    "E0116": "O município exige a inscrição municipal do prestador.",
    "E0162": "MEI não informa o regime de apuração do Simples Nacional.",
    "E0166": "ME/EPP deve informar o regime de apuração do Simples Nacional.",
    "E0202": "O tomador não pode ser o próprio prestador.",
    "E0310": "O código de tributação nacional não consta na lista de serviços.",
    "E0322": "O código NBS é obrigatório junto com o grupo IBS/CBS.",
    "E0370": "Este serviço exige os dados da obra.",
    "E0372": "Este serviço não aceita dados de obra.",
    "E0712": "ME/EPP não informa o indicador de total de tributos.",
    "E0714": "A assinatura do documento é inválida.",
    "E0718": "O documento não foi assinado pelo emitente.",
    "E0822": "O prazo do município para cancelar esta NFS-e terminou.",
    "E0840": "Esta NFS-e já tem um evento de cancelamento.",
    "E1228": "O documento usa prefixo de namespace.",
    "E2400": "O identificador da DPS é inválido.",
    "E2404": "Documento não encontrado.",
}


def list_signature_violations(xml: str, author_tax_id: str, peer: x509.Certificate) -> list[str]:
    """`peer` is the client's TLS certificate, which is newer than the signer's after a renewal."""
    root = parse_document(xml)
    signer = x509.load_der_x509_certificate(b64decode(get_text(root, "X509Certificate")))
    try:
        XMLVerifier().verify(xml.encode(), x509_cert=signer)
    except SignXMLException:
        return ["E0714"]
    violations = {
        "E0718": not all(
            is_same_company(read_tax_id(each), author_tax_id) for each in (signer, peer)
        ),
        "E1228": any(element.prefix for element in root.iter()),
    }
    return [code for code, is_violated in violations.items() if is_violated]


def list_dps_violations(dps: Element, environment_code: int) -> list[str]:
    def has_path(*tags: str) -> bool:
        return dps.find(".//" + "/".join(f"{{*}}{tag}" for tag in tags)) is not None

    service_code = get_text(dps, "cTribNac")
    is_mei = get_text(dps, "opSimpNac") == "2"
    expected_id = "DPS{}2{}{:0>5}{:0>15}".format(
        *(get_text(dps, tag) for tag in ("cLocEmi", "CNPJ", "serie", "nDPS"))
    )
    violations = {
        "E0004": get_body_id(dps) != expected_id,
        "E0006": int(get_text(dps, "tpAmb")) != environment_code,
        "E0008": datetime.fromisoformat(get_text(dps, "dhEmi")) > timezone.now(),
        "E0162": is_mei and has_path("regApTribSN"),
        "E0166": not is_mei and not has_path("regApTribSN"),
        "E0202": dps.findtext(".//{*}toma/{*}CNPJ") == get_text(dps, "CNPJ"),
        "E0310": int(service_code[:2]) not in SERVICE_ITEMS,
        "E0322": has_path("IBSCBS") and not has_path("cNBS"),
        "E0370": service_code in SITE_SERVICE_CODES and not has_path("obra"),
        "E0372": service_code not in SITE_SERVICE_CODES and has_path("obra"),
        "E0712": not is_mei and has_path("indTotTrib"),
    }
    return [code for code, is_violated in violations.items() if is_violated]
