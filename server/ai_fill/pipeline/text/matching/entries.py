"""The indexed forms of catalog items, draft lines, customers and assets."""

import re
from collections.abc import Iterator, Mapping
from dataclasses import dataclass, replace

from ai_fill.pipeline.context import Asset, CatalogItem, Customer, DraftItem
from ai_fill.pipeline.text.language.lexicon import Lexicon
from ai_fill.pipeline.text.language.reader import read_tokens
from ai_fill.pipeline.text.language.tags import BRAND_TAGS, FUNCTION_TAGS, NOUN_TAGS, Tag
from ai_fill.pipeline.text.language.tokens import Token, Tokens
from ai_fill.pipeline.text.matching.models import Model, build_model, find_label_end, has_size

# A term of every item that is not specific to a model. No token has it.
ANY_MODEL_TERM = "<any model>"
NOUN_WEIGHT = 1.0
QUALIFIER_WEIGHT = 0.5
DETAIL_WEIGHT = 0.2


@dataclass(frozen=True, slots=True, eq=False)
class ItemEntry:
    """One name or alias of a catalog item, or the name of a draft line."""

    id: str
    source: CatalogItem | DraftItem
    # Each term, in the order of the name, with its share in identifying the item.
    terms: Mapping[str, float]
    # The noun that says what the item is: "filter" in "Oil filter".
    head: Token
    # The noun that narrows the head, if any: "oil" in "Oil filter".
    complement: str | None
    # The words of the name as they are spelled, without function words.
    words: tuple[str, ...]
    model: Model | None
    is_asset_alias: bool = False

    @property
    def price_cents(self) -> int:
        source = self.source
        return source.price_cents if isinstance(source, CatalogItem) else source.unit_price_cents


@dataclass(frozen=True, slots=True, eq=False)
class CustomerEntry:
    id: str
    customer: Customer
    terms: tuple[str, ...]
    # `terms` without titles and function words.
    name_terms: tuple[str, ...]


@dataclass(frozen=True, slots=True, eq=False)
class AssetEntry:
    asset: Asset
    owner: Customer | None
    terms: tuple[str, ...]

    @property
    def id(self) -> str:
        return self.asset.id


def build_catalog_entries(item: CatalogItem, lexicon: Lexicon) -> Iterator[ItemEntry]:
    entry = _build_item_entry(item, item.name, lexicon)
    yield entry
    for alias in item.aliases:
        yield _build_item_entry(item, alias, lexicon, entry.model)
    for asset_alias in item.asset_aliases:
        label = read_tokens(asset_alias.asset_label, lexicon)
        model = build_model(label, lexicon)
        model = model if model.terms else Model(frozenset(token.term for token in label))
        yield replace(
            _build_item_entry(item, asset_alias.phrase, lexicon, model), is_asset_alias=True
        )


def build_line_entry(line: DraftItem, lexicon: Lexicon) -> ItemEntry:
    # The prefix keeps a line from overriding a catalog item that has the same id.
    return replace(_build_item_entry(line, line.name, lexicon), id=f"line:{line.id}")


def build_customer_entry(customer: Customer, lexicon: Lexicon) -> CustomerEntry:
    tokens = read_tokens(customer.name, lexicon)
    names = [token for token in tokens if not token.has_any(FUNCTION_TAGS | {Tag.TITLE})]
    terms = tuple(token.name_term for token in tokens)
    return CustomerEntry(
        customer.id, customer, terms, tuple(token.name_term for token in names) or terms
    )


def list_content_words(tokens: list[Token]) -> tuple[str, ...]:
    return tuple(token.name_term for token in tokens if not token.has_any(FUNCTION_TAGS))


def _build_item_entry(
    source: CatalogItem | DraftItem, name: str, lexicon: Lexicon, model: Model | None = None
) -> ItemEntry:
    tokens = read_tokens(name, lexicon)
    model_tokens = _find_model_tokens(tokens, lexicon)
    if model is None and model_tokens:
        model = build_model(model_tokens, lexicon)
    remarks = [range(*match.span()) for match in re.finditer(r"(?<=.)\(.*?\)", name)]
    terms: dict[str, float] = {}
    main_tokens = []
    for token in tokens:
        weight = 0 if token in model_tokens else _weigh_token(token)
        if any(token.start in remark for remark in remarks):
            weight = 0 if Tag.UNIT in token.tags else min(weight, DETAIL_WEIGHT)
        elif weight:
            main_tokens.append(token)
        terms[token.term] = max(weight, terms.get(token.term, 0))
    head = _find_head(main_tokens or tokens or [tokens.get(0)], lexicon)
    terms[head.term] = NOUN_WEIGHT
    for term in model.terms if model else (ANY_MODEL_TERM,):
        terms.setdefault(term, 0)
    complement = _find_complement(tokens, main_tokens, head, lexicon)
    return ItemEntry(source.id, source, terms, head, complement, list_content_words(tokens), model)


def _find_model_tokens(tokens: Tokens, lexicon: Lexicon) -> list[Token]:
    """Return the tokens that name a model. A make alone is the brand of the part itself."""
    found: list[Token] = []
    for start, token in enumerate(tokens):
        if _opens_model(tokens, start) and token not in found:
            found.extend(tokens[start : find_label_end(tokens, start + 1)])
    is_make_and_size = has_size(found) and not any(Tag.MODEL in token.tags for token in found)
    if is_make_and_size or found == tokens or not build_model(found, lexicon).terms:
        return []
    return [token for token in found if Tag.DESCRIPTOR not in token.tags]


def _opens_model(tokens: Tokens, index: int) -> bool:
    token = tokens[index]
    if Tag.AMBIGUOUS_MODEL not in token.tags or token.has_any(NOUN_TAGS):
        return token.has_any(BRAND_TAGS)
    # The capital of a name's first word proves nothing, except in "Pixel 7" and "Pixel screen".
    has_context = tokens.get(index + 1).is_number or Tag.MODEL_SPECIFIC_PART in tokens[-1].tags
    return token.is_capitalized and (index > 0 or has_context)


def _weigh_token(token: Token) -> float:
    if token.has_any(FUNCTION_TAGS) and not token.is_number:
        return 0
    if token.is_letter or token.has_any((Tag.SIZE_UNIT, Tag.CONTAINER, Tag.SIZE_LABEL)):
        return DETAIL_WEIGHT
    if token.is_number or token.has_any((Tag.MODIFIER, Tag.GENERIC_ACTION, Tag.MAKE)):
        return QUALIFIER_WEIGHT
    return NOUN_WEIGHT


def _find_head(tokens: list[Token], lexicon: Lexicon) -> Token:
    phrase_end = next((i for i, token in enumerate(tokens) if i and token.boundary), len(tokens))
    phrase = tokens[:phrase_end]
    if not lexicon.is_head_final:
        return max(phrase, key=_weigh_token)
    return max(reversed(phrase), key=lambda token: (_weigh_token(token), token.has_any(NOUN_TAGS)))


def _find_complement(
    tokens: Tokens, main_tokens: list[Token], head: Token, lexicon: Lexicon
) -> str | None:
    nouns = [
        (index, token)
        for index, token in enumerate(tokens)
        if token is not head
        and token in main_tokens
        and (_weigh_token(token) == NOUN_WEIGHT or _names_kind(token, lexicon))
    ]
    if lexicon.is_head_final:
        return next((token.term for _, token in reversed(nouns) if token.start < head.start), None)
    for index, token in nouns:
        # An unknown word without a preposition is a brand: "Bateria Moura".
        if token.tags or Tag.OF in tokens.get(index - 1).tags or Tag.ACTION in head.tags:
            return token.term
    return None


def _names_kind(token: Token, lexicon: Lexicon) -> bool:
    """Tell a modifier that makes another thing ("fuel pump") from a variant ("rear pump")."""
    return Tag.MODIFIER in token.tags and (token.term,) not in lexicon.opposites
