"""The documents that the fake Sefin generates around the ones it receives."""

from decimal import Decimal

from invoices.layout.cancellation import CANCELLATION_EVENT_TYPE
from invoices.layout.elements import CLOCK_SKEW, Element, build_document, get_signing_time, get_text
from invoices.municipalities import find_municipality

APPLICATION_VERSION = "SefinLocal_1.0"


def format_current_time() -> str:
    return (get_signing_time() + CLOCK_SKEW).isoformat()


def build_access_key(dps: Element, number: int) -> str:
    """Like a real key, it has 50 characters with letters among them."""
    issuer = f"{get_text(dps, 'cLocEmi')}22{get_text(dps, 'CNPJ')}"
    return f"{issuer}{number:013}{get_signing_time():%y%m}00001A1B20"


def build_nfse(dps: Element, number: int, company_name: str) -> Element:
    municipality = find_municipality(get_text(dps, "cLocEmi"))
    assert municipality is not None
    discount = Decimal(dps.findtext(".//{*}vDescIncond") or 0)
    content = {
        "xLocEmi": municipality.name,
        "xLocPrestacao": municipality.name,
        "nNFSe": number,
        "cLocIncid": municipality.code,
        "xLocIncid": municipality.name,
        "xTribNac": "Serviço da lista nacional",
        "verAplic": APPLICATION_VERSION,
        "ambGer": 2,
        "tpEmis": 1,
        "procEmi": 1,
        "cStat": 107 if get_text(dps, "opSimpNac") == "2" else 100,
        "dhProc": format_current_time(),
        "nDFSe": number,
        "emit": {
            "CNPJ": get_text(dps, "CNPJ"),
            "xNome": company_name,
            "enderNac": {
                "xLgr": "Avenida Central",
                "nro": 1,
                "xBairro": "Centro",
                "cMun": municipality.code,
                "UF": municipality.state,
                "CEP": "01000000",
            },
        },
        "valores": {"vLiq": Decimal(get_text(dps, "vServ")) - discount},
    }
    nfse = build_document("NFSe", "infNFSe", f"NFS{build_access_key(dps, number)}", content)
    nfse[0].append(dps)
    return nfse


def build_cancellation_event(request: Element) -> Element:
    content = {
        "verAplic": APPLICATION_VERSION,
        "ambGer": 2,
        "nSeqEvento": 1,
        "dhProc": format_current_time(),
        "nDFSe": 1,
    }
    event_id = f"EVT{get_text(request, 'chNFSe')}{CANCELLATION_EVENT_TYPE}001"
    event = build_document("evento", "infEvento", event_id, content)
    event[0].append(request)
    return event
