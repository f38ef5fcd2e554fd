from dataclasses import dataclass

MAX_ALTERNATIVES = 3


@dataclass(frozen=True, slots=True)
class Edge:
    """A reading of the tokens from some index up to `end` as indexed terms."""

    end: int
    terms: tuple[str, ...]
    gain: float
    # True for a reading that counts only beside a certain word of the same name.
    needs_support: bool = False


# The edges that start at each token.
Lattice = list[list[Edge]]
