import pytest

from ai_fill.pipeline.context import Asset, CatalogItem, Customer, Draft
from ai_fill.pipeline.text.index import build_match_index
from ai_fill.pipeline.vision.document import Document
from ai_fill.pipeline.vision.fill import fill_from_image
from ai_fill.pipeline.vision.ocr import TextReader
from ai_fill.pipeline.vision.vocabulary import Vocabulary
from ai_fill.pipeline.vision.words import Word
from benchmarks.fill.image_effects import encode_image

CATALOG = [
    CatalogItem("oil", "service", "Troca de óleo", 12000),
    CatalogItem("alignment", "service", "Alinhamento", 9000),
    CatalogItem("pads", "part", "Pastilha de freio", 16000),
]
CUSTOMERS = [
    Customer("ana", "Ana Souza", assets=(Asset("civic", "Honda Civic", plate="KLM8452"),)),
    Customer("rui", "Rui Prado", assets=(Asset("laptop", "Dell Latitude", serial="7HB90G1U4N"),)),
]


@pytest.fixture(scope="session")
def reader():
    return TextReader(thread_count=1)


@pytest.fixture(scope="session")
def vocabulary():
    return Vocabulary(build_match_index(CATALOG, CUSTOMERS, "pt-BR"))


@pytest.fixture(scope="session")
def fill_photo(reader):
    def fill(photo, locale="pt-BR"):
        index = build_match_index(CATALOG, CUSTOMERS, locale)
        return fill_from_image(
            encode_image(photo),
            reader=reader,
            index=index,
            draft=Draft(),
            line_of_work="automotive",
        )

    return fill


@pytest.fixture(scope="session")
def build_document():
    """Returns a function from text to a Document. "80~30" is read as 80, or less probably 30."""

    def build_word(text):
        best, _, alternative = text.partition("~")
        return Word({best: 0.7, alternative: 0.3} if alternative else {best: 1.0})

    return lambda text: Document(
        [list(map(build_word, row.split())) for row in text.splitlines()], []
    )
