"""Building, signing and reading the layout's XML."""

import re
import unicodedata
from collections.abc import Mapping
from datetime import datetime, timedelta
from decimal import Decimal
from zoneinfo import ZoneInfo

from django.utils import timezone
from lxml import etree
from signxml.algorithms import CanonicalizationMethod, DigestAlgorithm, SignatureMethod
from signxml.signer import XMLSigner
from signxml.util import namespaces

from invoices.certificates import Credentials
from invoices.models import Environment

NAMESPACE = "http://www.sped.fazenda.gov.br/nfse"
LAYOUT_VERSION = "1.02"
APPLICATION_VERSION = "Ditofeito_1.0"
XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>'
ENVIRONMENT_CODES: dict[str, int] = {Environment.PRODUCTION: 1, Environment.TEST: 2}

SEFIN_TIME_ZONE = ZoneInfo("America/Sao_Paulo")
# Sefin rejects a time that is ahead of its own clock (E0008).
CLOCK_SKEW = timedelta(minutes=1)

ASCII_PUNCTUATION = str.maketrans("‘’“”–—•⁄", "''\"\"---/")

Element = etree._Element
# Child elements by tag, in order. A value is text or nested content; None and "" are left out.
Content = Mapping[str, object]


def append_content(parent: Element, content: Content) -> None:
    for tag, value in content.items():
        if value is None or value == "":
            continue
        child = etree.SubElement(parent, etree.QName(NAMESPACE, tag))
        if isinstance(value, Mapping):
            append_content(child, value)
        else:
            child.text = str(value)


def build_document(root_tag: str, body_tag: str, body_id: str, content: Content) -> Element:
    root = parse_document(f'<{root_tag} xmlns="{NAMESPACE}" versao="{LAYOUT_VERSION}"/>')
    append_content(etree.SubElement(root, etree.QName(NAMESPACE, body_tag), Id=body_id), content)
    return root


def sign_document(root: Element, credentials: Credentials) -> str:
    """Returns the document with an enveloped signature of its body. Never reformat the result."""
    signer = XMLSigner(
        signature_algorithm=SignatureMethod.RSA_SHA256,
        digest_algorithm=DigestAlgorithm.SHA256,
        c14n_algorithm=CanonicalizationMethod.EXCLUSIVE_XML_CANONICALIZATION_1_0,
    )
    # Sefin rejects namespace prefixes (E1228).
    signer.namespaces = {None: namespaces.ds}  # type: ignore[dict-item]
    signed_root = signer.sign(
        root,
        key=credentials.private_key,
        cert=[credentials.certificate],
        reference_uri=f"#{get_body_id(root)}",
    )
    return XML_DECLARATION + etree.tostring(signed_root, encoding="unicode")


def parse_document(xml: str) -> Element:
    return etree.fromstring(xml.encode(), etree.XMLParser(resolve_entities=False))


def get_body_id(root: Element) -> str:
    return root[0].get("Id", "")


def get_element(root: Element, tag: str) -> Element:
    """Returns the first descendant named `tag`, in any namespace."""
    element = root.find(f".//{{*}}{tag}")
    if element is None:
        raise ValueError(f"{root.tag} has no `{tag}` element.")
    return element


def get_text(root: Element, tag: str) -> str:
    return get_element(root, tag).text or ""


def get_signing_time() -> datetime:
    return (timezone.now() - CLOCK_SKEW).astimezone(SEFIN_TIME_ZONE).replace(microsecond=0)


def format_amount(cents: int) -> str:
    return f"{Decimal(cents) / 100:.2f}"


def sanitize_text(text: str, max_length: int | None = None) -> str:
    """Reduces `text` to one trimmed line of Latin-1, which the layout and the DANFSe accept."""
    composed = unicodedata.normalize("NFC", text).translate(ASCII_PUNCTUATION)
    return " ".join(re.findall(r"[!-~¡-ÿ]+", composed))[:max_length].rstrip()
