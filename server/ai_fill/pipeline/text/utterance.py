"""The first stage: the text as tokens, with everything that later stages match it against."""

from dataclasses import dataclass

from ai_fill.pipeline.context import Draft, LineOfWork
from ai_fill.pipeline.text.index import MatchIndex
from ai_fill.pipeline.text.language.lexicon import Lexicon
from ai_fill.pipeline.text.language.reader import read_tokens
from ai_fill.pipeline.text.language.tokens import Tokens
from ai_fill.pipeline.text.matching.edge import Lattice
from ai_fill.pipeline.text.matching.entries import ItemEntry, build_line_entry
from ai_fill.pipeline.text.matching.item_match import ItemMatch, merge_matches
from ai_fill.pipeline.text.matching.lattice import build_item_lattice, build_name_lattice
from ai_fill.pipeline.text.matching.ownership import add_owned_asset_edges
from ai_fill.pipeline.text.matching.phonetic_edges import guess_edges
from ai_fill.pipeline.text.matching.repair import repair_tokens
from ai_fill.pipeline.text.matching.term_index import TermIndex


@dataclass(frozen=True, kw_only=True)
class Utterance:
    text: str
    tokens: Tokens
    index: MatchIndex
    draft: Draft
    line_of_work: LineOfWork
    line_entries: list[ItemEntry]
    # The catalog together with the draft's lines.
    items: TermIndex[ItemEntry]
    item_lattice: Lattice
    asset_lattice: Lattice
    customer_lattice: Lattice

    @property
    def lexicon(self) -> Lexicon:
        return self.index.lexicon

    def get_text(self, start: int, end: int) -> str:
        """Return the original text of the tokens from `start` up to `end`."""
        return self.text[self.tokens[start].start : self.tokens[end - 1].end]

    def is_plural(self, start: int, end: int) -> bool:
        return any(token.is_plural for token in self.tokens[start:end])

    def narrow_match(self, match: ItemMatch, start: int, end: int) -> ItemMatch:
        """Add to `match` each term between `start` and `end` that some of its entries have."""
        for position in range(start, end):
            edges = sorted(self.item_lattice[position], key=lambda edge: -edge.gain)
            expected = (
                term
                for entry in match.entries
                for term in entry.terms
                if term not in match.said_terms
            )
            edges += [
                edge
                for edge in guess_edges(self.tokens, position, expected, self.index.locale)
                if edge.end <= end
            ]
            for added in (*(edge.terms for edge in edges), (self.tokens[position].term,)):
                readings = (tuple(dict.fromkeys(terms + added)) for terms in match.readings)
                narrowed = [
                    ItemMatch(terms, entries)
                    for terms in readings
                    if (entries := self.items.find_records(terms))
                ]
                if narrowed:
                    match = merge_matches(narrowed)
                    break
        return match


def read_utterance(
    text: str, index: MatchIndex, draft: Draft, line_of_work: LineOfWork
) -> Utterance:
    lexicon = index.lexicon
    line_entries = [build_line_entry(line, lexicon) for line in draft.items]
    items = index.items.with_records(line_entries)
    tokens = repair_tokens(
        read_tokens(text, lexicon), (items, index.assets, index.customers), lexicon
    )
    customer_lattice = build_name_lattice(tokens, index.customers, lexicon)
    asset_lattice = build_name_lattice(tokens, index.assets, lexicon)
    add_owned_asset_edges(tokens, index, customer_lattice, asset_lattice)
    return Utterance(
        text=text,
        tokens=tokens,
        index=index,
        draft=draft,
        line_of_work=line_of_work,
        line_entries=line_entries,
        items=items,
        item_lattice=build_item_lattice(tokens, items, lexicon),
        asset_lattice=asset_lattice,
        customer_lattice=customer_lattice,
    )
