import os

from celery import Celery

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")
# Django's checks import every view, and so the inference libraries, which no task needs.
os.environ.setdefault("CELERY_SKIP_CHECKS", "1")

app = Celery("ditofeito")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()
