"""Settings of the server that the sync simulation starts."""

from dev.settings.test import *

ROOT_URLCONF = "dev.simulation.urls"
# The simulation causes refusals by the thousand; only server errors are of interest.
LOGGING = {**LOGGING, "root": {"handlers": ["console"], "level": "ERROR"}}
