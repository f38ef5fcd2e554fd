"""The request to register the event that cancels an NFS-e."""

from invoices.layout.elements import (
    APPLICATION_VERSION,
    Element,
    build_document,
    get_element,
    get_signing_time,
    get_text,
    parse_document,
)
from invoices.models import CancellationReason, Submission

CANCELLATION_EVENT_TYPE = "101101"
REASON_CODES: dict[str, int] = {
    CancellationReason.ISSUING_ERROR: 1,
    CancellationReason.SERVICE_NOT_PROVIDED: 2,
    CancellationReason.OTHER: 9,
}


def build_cancellation_request(submission: Submission, reason: str, explanation: str) -> Element:
    """The environment and the author come from the DPS: the setup may have changed since."""
    dps = parse_document(submission.dps_xml)
    content = {
        "tpAmb": get_text(dps, "tpAmb"),
        "verAplic": APPLICATION_VERSION,
        "dhEvento": get_signing_time().isoformat(),
        "CNPJAutor": get_text(get_element(dps, "prest"), "CNPJ"),
        "chNFSe": submission.access_key,
        f"e{CANCELLATION_EVENT_TYPE}": {
            "xDesc": "Cancelamento de NFS-e",
            "cMotivo": REASON_CODES[reason],
            "xMotivo": explanation,
        },
    }
    request_id = f"PRE{submission.access_key}{CANCELLATION_EVENT_TYPE}"
    return build_document("pedRegEvento", "infPedReg", request_id, content)
