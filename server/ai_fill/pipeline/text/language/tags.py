"""The classes of words and phrases. Each value is a key in the word lists under `words/`."""

from enum import StrEnum, auto


class Tag(StrEnum):
    # Grammar
    ARTICLE = auto()
    INDEFINITE = auto()
    OF = auto()
    OF_THE = auto()
    # A preposition joined with an article, which no verb can follow: "pro", "da".
    CONTRACTION = auto()
    LOCATIVE = auto()
    RECIPIENT = auto()
    WITH = auto()
    CONJUNCTION = auto()
    COORDINATOR = auto()
    AUXILIARY = auto()
    GREETING = auto()
    SCHEDULE = auto()
    JOB = auto()
    COPULA = auto()
    PRONOUN = auto()
    POSSESSIVE = auto()
    FILLER = auto()
    ADVERB = auto()
    COMMON = auto()
    ABBREVIATION = auto()
    # Edits
    ADD = auto()
    NEED = auto()
    TAKE = auto()
    TAKE_PARTICLE = auto()
    ALSO = auto()
    MORE = auto()
    ANOTHER = auto()
    FEWER = auto()
    STAY = auto()
    KEEP = auto()
    CHANGE = auto()
    RAISE = auto()
    LOWER = auto()
    GRANT = auto()
    KEEP_ONLY = auto()
    CLEAR = auto()
    REMOVE = auto()
    NO = auto()
    EXCLUDE = auto()
    EXCLUDE_NEXT = auto()
    EXCLUDE_PREVIOUS = auto()
    SELF_CORRECTION = auto()
    INSTEAD_OF = auto()
    INSTEAD = auto()
    REPLACEMENT_LINK = auto()
    LINE_REFERENCE = auto()
    # In no list: marks a value that the speaker denied.
    RETRACTED = auto()
    # Amounts
    CURRENCY = auto()
    CENTS = auto()
    PERCENT = auto()
    PRICE_MARKER = auto()
    PRICE_PENDING = auto()
    RANGE = auto()
    FREE = auto()
    WAIVE = auto()
    EACH = auto()
    LINE_TOTAL = auto()
    ORDER_TOTAL = auto()
    TARGET_TOTAL = auto()
    WHOLE = auto()
    DISCOUNT = auto()
    QUANTITY_LABEL = auto()
    COUNTING_VERB = auto()
    UNIT = auto()
    HOUR = auto()
    MINUTE = auto()
    GRAM = auto()
    PAIR = auto()
    DOZEN = auto()
    SIZE_UNIT = auto()
    SIZE_LABEL = auto()
    SIZE_LINK = auto()
    REMARK_UNIT = auto()
    REMARK_LABEL = auto()
    ADDRESS_LABEL = auto()
    # Customers and assets
    CUSTOMER_LABEL = auto()
    NEW_CUSTOMER = auto()
    THIRD_PARTY = auto()
    TITLE = auto()
    BUSINESS = auto()
    BUSINESS_NAME_WORD = auto()
    FIRST_NAME = auto()
    SURNAME = auto()
    PHONE_LABEL = auto()
    PLATE_LABEL = auto()
    SERIAL_LABEL = auto()
    PASSCODE_LABEL = auto()
    ASSET_LABEL = auto()
    BRING = auto()
    MAKE = auto()
    MODEL = auto()
    AMBIGUOUS_MODEL = auto()
    MODEL_VARIANT = auto()
    DEVICE = auto()
    PART_OR_DEVICE = auto()
    GENERIC_DEVICE = auto()
    DESCRIPTOR = auto()
    # Trade
    PART = auto()
    MODEL_SPECIFIC_PART = auto()
    # A part whose size is said as a bare number: "disjuntor de vinte".
    SIZED_PART = auto()
    SERVICE = auto()
    MAJOR_JOB = auto()
    # An item, or a unit of one, that costs a few dollars: "three fifty" is 3.50.
    LOW_PRICED = auto()
    LABOR = auto()
    ACTION = auto()
    VERB = auto()
    GENERIC_ACTION = auto()
    INSTALLATION = auto()
    CONTAINER = auto()
    MODIFIER = auto()
    SYMPTOM = auto()
    HISTORY = auto()


PREPOSITION_TAGS = frozenset({Tag.OF, Tag.LOCATIVE, Tag.RECIPIENT, Tag.WITH})
LINK_TAGS = PREPOSITION_TAGS | {Tag.ARTICLE, Tag.POSSESSIVE, Tag.FILLER}
FUNCTION_TAGS = LINK_TAGS | {Tag.CONJUNCTION, Tag.COPULA, Tag.PRONOUN}
NOUN_TAGS = frozenset({Tag.PART, Tag.SERVICE, Tag.ACTION})
TRADE_TAGS = NOUN_TAGS | {Tag.CONTAINER, Tag.MODIFIER}
BRAND_TAGS = frozenset({Tag.MAKE, Tag.MODEL})
WORK_TAGS = frozenset({Tag.SERVICE, Tag.ACTION})
SIZE_TAGS = frozenset({Tag.SIZE_LABEL, Tag.SIZE_LINK, Tag.SIZE_UNIT})
# The tags that an item inherits from its words.
ITEM_TAGS = TRADE_TAGS | {
    Tag.VERB,
    Tag.LABOR,
    Tag.GENERIC_ACTION,
    Tag.INSTALLATION,
    Tag.MODEL_SPECIFIC_PART,
    Tag.SIZED_PART,
    Tag.DEVICE,
}
# Words that say that the current customer or asset is the wrong one.
CORRECTION_TAGS = frozenset(
    {Tag.ANOTHER, Tag.SELF_CORRECTION, Tag.RETRACTED, Tag.EXCLUDE_NEXT, Tag.NO}
)
NAME_TAGS = frozenset({Tag.FIRST_NAME, Tag.SURNAME})
