import secrets
import subprocess
import sys

import pytest
from cryptography.fernet import Fernet

from config.env import BASE_DIRECTORY
from config.required_variables import DEPENDENT_VARIABLES, find_environment_error
from tests.whisper import write_whisper_model

VALID_ENVIRONMENT = {
    "DJANGO_SETTINGS_MODULE": "config.settings.production",
    "REDIS_URL": "redis://redis.invalid/0",
    "PUBLIC_URL": "https://api.ditofeito.example",
    "SECRET_KEY": secrets.token_hex(32),
    "FIELD_ENCRYPTION_KEY": Fernet.generate_key().decode(),
    "EMAIL_URL": "smtp+tls://user:password@smtp.invalid:587",
    "DEFAULT_FROM_EMAIL": "no-reply@ditofeito.example",
    **dict.fromkeys(DEPENDENT_VARIABLES, ""),
}


@pytest.fixture(autouse=True)
def set_valid_environment(monkeypatch):
    for name, value in VALID_ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


def run_python(command):
    return subprocess.run(
        [sys.executable, *command.split()],
        cwd=BASE_DIRECTORY,
        capture_output=True,
        text=True,
        timeout=120,
    )


def test_deployment_checks_pass(monkeypatch, tmp_path):
    write_whisper_model(tmp_path)
    monkeypatch.setenv("SPEECH_MODEL_DIRECTORY", str(tmp_path))

    result = run_python("manage.py check --deploy --fail-level WARNING")

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize(
    "command",
    [
        "manage.py check",
        "-m uvicorn config.asgi:application --port 0",
        "-m celery --app config worker",
    ],
)
def test_process_names_its_missing_secrets_in_one_line(monkeypatch, command):
    monkeypatch.setenv("SECRET_KEY", "")
    monkeypatch.setenv("FIELD_ENCRYPTION_KEY", "")

    result = run_python(command)

    assert result.returncode != 0
    assert result.stderr.splitlines() == [
        "Missing environment variables: SECRET_KEY, FIELD_ENCRYPTION_KEY. See docs/settings.md."
    ]


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "change-me"),
        ("FIELD_ENCRYPTION_KEY", "change-me"),
        ("PUBLIC_URL", "api.ditofeito.example"),
        ("PUBLIC_URL", "http://api.ditofeito.example"),
        ("PUBLIC_URL", "https://ditofeito.example/api"),
    ],
)
def test_malformed_variable_is_named(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    assert find_environment_error().startswith(f"{name} must")


def test_enabled_service_requires_its_secret(monkeypatch):
    monkeypatch.setenv("GOOGLE_CLIENT_ID", "client")
    monkeypatch.setenv("GOOGLE_CLIENT_SECRET", "")

    assert find_environment_error() == "Missing environment variables: GOOGLE_CLIENT_SECRET."
