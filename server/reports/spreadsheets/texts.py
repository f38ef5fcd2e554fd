import tomllib
from functools import cache
from pathlib import Path

TEXTS_PATH = Path(__file__).with_name("texts.toml")


@cache
def load_texts(locale: str) -> dict[str, dict[str, str]]:
    """Returns the texts in `locale`, by section and key."""
    sections = tomllib.loads(TEXTS_PATH.read_text(encoding="utf-8"))
    return {
        section: {key: translations[locale] for key, translations in entries.items()}
        for section, entries in sections.items()
    }
