"""Settings common to production, development and tests."""

from config.env import env
from config.settings.accounts import *
from config.settings.ai_fill import *
from config.settings.api import *
from config.settings.billing import *
from config.settings.invoices import *
from config.settings.logging import *
from config.settings.media import *
from config.settings.public_api import *

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "django.contrib.staticfiles",
    "allauth",
    "allauth.account",
    "allauth.socialaccount",
    "allauth.socialaccount.providers.apple",
    "allauth.socialaccount.providers.google",
    "channels",
    "drf_spectacular",
    "drf_spectacular_sidecar",
    "rest_framework",
    "core",
    "accounts",
    "workspaces",
    "team",
    "customers",
    "catalog",
    "orders",
    "attachments",
    "schedule",
    "finance",
    "contracts",
    "sync",
    "ai_fill",
    "links",
    "reports",
    "imports",
    "billing",
    "invoices",
    "board",
    "public_api",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "core.compression.TextGZipMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "allauth.account.middleware.AccountMiddleware",
]

ROOT_URLCONF = "config.urls"
ASGI_APPLICATION = "config.asgi.application"
APPEND_SLASH = False

DATABASES = {"default": env.db("DATABASE_URL")}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": env.int("DATABASE_POOL_SIZE", default=10),
}
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]

STATIC_URL = "/static/"

LANGUAGE_CODE = "en"
LANGUAGES = [("pt-br", "Português"), ("en", "English")]
TIME_ZONE = "UTC"
USE_TZ = True

CELERY_TASK_IGNORE_RESULT = True
# Every task is idempotent, so the task of a worker that dies is delivered again.
CELERY_TASK_ACKS_LATE = True
CELERY_TASK_REJECT_ON_WORKER_LOST = True
CELERY_BEAT_SCHEDULE = {
    "run-periodic-tasks": {"task": "core.tasks.run_periodic_tasks", "schedule": 5 * 60},
}
