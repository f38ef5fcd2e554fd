"""Settings for `npm run dev`: only DATABASE_URL is required."""

from config.env import env
from config.settings.base import *
from dev.settings.invoices import *
from dev.settings.sign_in import *

DEBUG = True
SECRET_KEY = "development-only-secret-key-never-used-in-production"
FIELD_ENCRYPTION_KEY = "ZGV2ZWxvcG1lbnQtb25seS1lbmNyeXB0aW9uLWtleSE="
PUBLIC_URL = env.str("PUBLIC_URL", default=env.str("LAN_URL", default="http://localhost:8000"))
ALLOWED_HOSTS = ["*"]
ROOT_URLCONF = "dev.urls"

INSTALLED_APPS += ["corsheaders", "dev"]
# The browser entry point is served from another origin than the API.
MIDDLEWARE.insert(0, "corsheaders.middleware.CorsMiddleware")
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]
CORS_EXPOSE_HEADERS = ["Content-Disposition", "Retry-After"]

CELERY_TASK_ALWAYS_EAGER = True
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
DEFAULT_FROM_EMAIL = "Ditofeito <no-reply@ditofeito.example>"
