"""The DPS: the declaration of a service, from which Sefin generates the NFS-e."""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from typing import TypedDict

from django.conf import settings

from invoices.certificates import CNPJ_LENGTH
from invoices.layout.elements import (
    APPLICATION_VERSION,
    ENVIRONMENT_CODES,
    Content,
    Element,
    build_document,
    format_amount,
    get_body_id,
    get_element,
    get_signing_time,
    get_text,
    parse_document,
    sanitize_text,
)
from invoices.models import Issuer, TaxRegime

# Other software that the business has used most likely numbered its DPS in a low series.
SERIES = 3486
NUMBER_WIDTH = 15
MAX_DESCRIPTION_LENGTH = 2000

BUILDING_SERVICE_CODES = {
    *("070201", "070202", "070401", "070501", "070502", "070601"),
    *("070602", "070701", "070801", "071701", "071901"),
}
# These services require the `obra` group (E0370), and the others forbid it (E0372).
SITE_SERVICE_CODES = BUILDING_SERVICE_CODES | {"141403", "141404"}

OPERATION_AT_WORKSHOP = "050101"
OPERATION_ON_BUILDING = "020201"
FULLY_TAXED = {"CST": "000", "cClassTrib": "000001"}

REGIME_CONTENT: dict[str, Content] = {
    TaxRegime.MEI: {"opSimpNac": 2, "regEspTrib": 0},
    TaxRegime.SIMPLES: {"opSimpNac": 3, "regApTribSN": 1, "regEspTrib": 0},
}


class Address(TypedDict):
    municipality_code: str
    postal_code: str
    street: str
    number: str
    district: str


@dataclass(frozen=True)
class Recipient:
    name: str
    tax_id: str


@dataclass(frozen=True)
class Declaration:
    """What one DPS says about an order."""

    description: str
    service_cents: int
    discount_cents: int
    recipient: Recipient | None
    site_address: Address | None = None

    @property
    def amount_cents(self) -> int:
        return self.service_cents - self.discount_cents


def declares_ibs_cbs(issuer: Issuer) -> bool:
    return issuer.tax_regime in settings.NFSE_IBS_CBS_REGIMES


def build_dps(issuer: Issuer, declaration: Declaration, number: int) -> Element:
    issued_at = get_signing_time()
    content = {
        "tpAmb": ENVIRONMENT_CODES[issuer.environment],
        "dhEmi": issued_at.isoformat(),
        "verAplic": APPLICATION_VERSION,
        "serie": SERIES,
        "nDPS": number,
        "dCompet": issued_at.date(),
        "tpEmit": 1,  # Issued by the provider.
        "finNFSe": 0,  # A regular invoice.
        "cLocEmi": issuer.municipality_code,
        "prest": {
            "CNPJ": issuer.tax_id,
            "IM": issuer.municipal_registration,
            "regTrib": REGIME_CONTENT[issuer.tax_regime],
        },
        "toma": _build_recipient(declaration.recipient) if declaration.recipient else None,
        "indDest": 0,  # The customer is who received the service.
        "serv": _build_service(issuer, declaration),
        "valores": _build_amounts(issuer, declaration),
        "IBSCBS": _build_ibs_cbs(issuer) if declares_ibs_cbs(issuer) else None,
    }
    # The 2 marks the tax id as a CNPJ.
    dps_id = f"DPS{issuer.municipality_code}2{issuer.tax_id}{SERIES:05}{number:0{NUMBER_WIDTH}}"
    return build_document("DPS", "infDPS", dps_id, content)


def renumber_dps(dps_xml: str, number: int) -> Element:
    """Returns the same declaration under `number`, unsigned."""
    root = parse_document(dps_xml)
    root.remove(get_element(root, "Signature"))
    root[0].set("Id", f"{get_body_id(root)[:-NUMBER_WIDTH]}{number:0{NUMBER_WIDTH}}")
    get_element(root, "nDPS").text = str(number)
    return root


def read_dps_fingerprint(xml: str) -> tuple[object, ...]:
    """Identifies the DPS in `xml`, alone or inside an NFS-e, however it is formatted."""
    body = get_element(parse_document(xml), "infDPS")
    return (
        body.get("Id"),
        get_text(body, "verAplic"),
        datetime.fromisoformat(get_text(body, "dhEmi")),
        Decimal(get_text(body, "vServ")),
    )


def _build_recipient(recipient: Recipient) -> Content:
    return {
        "CNPJ" if len(recipient.tax_id) == CNPJ_LENGTH else "CPF": recipient.tax_id,
        "xNome": sanitize_text(recipient.name) or recipient.tax_id,
    }


def _build_address(address: Address) -> Content:
    return {
        "CEP": address["postal_code"],
        "xLgr": address["street"],
        "nro": address["number"],
        "xBairro": address["district"],
    }


def _build_service(issuer: Issuer, declaration: Declaration) -> Content:
    site = declaration.site_address
    return {
        "locPrest": {
            "cLocPrestacao": site["municipality_code"] if site else issuer.municipality_code
        },
        "cServ": {
            "cTribNac": issuer.service_code,
            "cTribMun": issuer.municipal_service_code,
            "cNBS": issuer.nbs_code,
            "xDescServ": sanitize_text(declaration.description, MAX_DESCRIPTION_LENGTH),
        },
        "obra": {"end": _build_address(site)} if site else None,
    }


def _build_amounts(issuer: Issuer, declaration: Declaration) -> Content:
    discount = {"vDescIncond": format_amount(declaration.discount_cents)}
    is_mei = issuer.tax_regime == TaxRegime.MEI
    return {
        "vServPrest": {"vServ": format_amount(declaration.service_cents)},
        "vDescCondIncond": discount if declaration.discount_cents else None,
        "trib": {
            "tribMun": {"tribISSQN": 1, "tpRetISSQN": 1},  # Taxable, and not withheld.
            "totTrib": {"indTotTrib": 0} if is_mei else {"pTotTribSN": f"{issuer.tax_rate:.2f}"},
        },
    }


def _build_ibs_cbs(issuer: Issuer) -> Content:
    is_building_work = issuer.service_code in BUILDING_SERVICE_CODES
    return {
        "cIndOp": OPERATION_ON_BUILDING if is_building_work else OPERATION_AT_WORKSHOP,
        "valores": {"trib": FULLY_TAXED},
    }
