"""Settings of the Celery worker that test_worker.py starts."""

from config.env import env
from dev.settings.test import *  # noqa: F403

CELERY_TASK_ALWAYS_EAGER = False
NFSE_ENDPOINT_RESOLVER = f"{__name__}.get_test_process_endpoint"


def get_test_process_endpoint(environment):
    # Both modules import models, which need the settings to be loaded.
    from dev.invoices.authority import get_authority_pem
    from invoices.sefin import Endpoint

    return Endpoint(f"{env.str('FAKE_SEFIN_URL')}/{environment}", get_authority_pem())
