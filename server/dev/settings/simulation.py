"""Settings of the server that the sync simulation starts."""

from dev.settings.test import *

ROOT_URLCONF = "dev.simulation.urls"
