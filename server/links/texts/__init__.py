from typing import Any

from links.texts import en, pt_br
from workspaces.models import Locale

TEXTS: dict[str, dict[str, Any]] = {Locale.PT_BR: pt_br.TEXTS, Locale.EN: en.TEXTS}
