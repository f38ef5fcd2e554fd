import subprocess
import sys

from config.env import BASE_DIRECTORY

TOKEN = "Zq3_k-8VbN1xT7uLw0RfYc5HsD2aPe9M"

# In a server's order: uvicorn configures its logging, then imports the application.
SCRIPT = f"""
import logging, django, uvicorn
uvicorn.Config("config.asgi:application")
django.setup()
path = "/l/{TOKEN}/approve"
logging.getLogger("uvicorn.access").info('%s - "%s %s HTTP/%s" %d', "::1", "POST", path, "1.1", 409)
logging.getLogger("django.request").warning("%s: %s", "Conflict", path)
logging.getLogger("uvicorn.error").error("Exception", exc_info=ValueError(path))
"""


def test_access_log_request_log_and_traceback_have_no_token():
    output = subprocess.check_output(
        [sys.executable, "-c", SCRIPT], cwd=BASE_DIRECTORY, stderr=subprocess.STDOUT, text=True
    )

    assert TOKEN not in output
    assert output.count("/l/[token]/approve") == 3
