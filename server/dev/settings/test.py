"""Settings for pytest, mypy and schema generation: the production routes, with no dev route."""

from dev.settings.development import *

DEBUG = False
ROOT_URLCONF = "config.urls"
SPEECH_MODEL_URL = ""
