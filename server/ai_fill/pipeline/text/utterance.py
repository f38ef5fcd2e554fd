"""The first stage: the text as tokens, with everything that later stages match it against."""

from dataclasses import dataclass, replace

from ai_fill.pipeline.context import Draft, LineOfWork
from ai_fill.pipeline.text.index import MatchIndex
from ai_fill.pipeline.text.language.lexicon import Lexicon
from ai_fill.pipeline.text.language.reader import read_tokens
from ai_fill.pipeline.text.language.tokens import Tokens
from ai_fill.pipeline.text.matching.entries import ItemEntry, build_line_entry
from ai_fill.pipeline.text.matching.item_match import ItemMatch
from ai_fill.pipeline.text.matching.lattice import Lattice, build_item_lattice, build_name_lattice
from ai_fill.pipeline.text.matching.repair import repair_tokens
from ai_fill.pipeline.text.matching.term_index import TermIndex


@dataclass(frozen=True, kw_only=True)
class Utterance:
    text: str
    tokens: Tokens
    index: MatchIndex
    draft: Draft
    line_of_work: LineOfWork
    # The catalog together with the draft's lines.
    items: TermIndex[ItemEntry]
    item_lattice: Lattice
    asset_lattice: Lattice

    @property
    def lexicon(self) -> Lexicon:
        return self.index.lexicon

    def get_text(self, start: int, end: int) -> str:
        """Return the original text of the tokens from `start` up to `end`."""
        return self.text[self.tokens[start].start : self.tokens[end - 1].end]

    def narrow_match(self, match: ItemMatch, start: int, end: int) -> ItemMatch:
        """Add to `match` each term between `start` and `end` that some of its entries have."""
        for position in range(start, end):
            edges = sorted(self.item_lattice[position], key=lambda edge: -edge.gain)
            for added in (*(edge.terms for edge in edges), (self.tokens[position].term,)):
                terms = tuple(dict.fromkeys(match.terms + added))
                if entries := self.items.find_records(terms):
                    match = replace(match, terms=terms, entries=entries)
                    break
        return match


def read_utterance(
    text: str, index: MatchIndex, draft: Draft, line_of_work: LineOfWork
) -> Utterance:
    lexicon = index.lexicon
    items = index.items.with_records([build_line_entry(line, lexicon) for line in draft.items])
    tokens = repair_tokens(
        read_tokens(text, lexicon), (items, index.assets, index.customers), lexicon
    )
    return Utterance(
        text=text,
        tokens=tokens,
        index=index,
        draft=draft,
        line_of_work=line_of_work,
        items=items,
        item_lattice=build_item_lattice(tokens, items, lexicon),
        asset_lattice=build_name_lattice(tokens, index.assets, lexicon),
    )
