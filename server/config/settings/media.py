"""Media storage: an S3-compatible bucket when MEDIA_BUCKET is set, otherwise a directory."""

from config.env import VAR_DIRECTORY, env

MEDIA_ROOT = env.str("MEDIA_DIRECTORY", default="") or VAR_DIRECTORY / "media"
MEDIA_BUCKET = env.str("MEDIA_BUCKET", default="")

# A file's name derives from its record's id, so a repeated upload overwrites the same file.
_DISK_STORAGE = {
    "BACKEND": "django.core.files.storage.FileSystemStorage",
    "OPTIONS": {"allow_overwrite": True},
}
# boto3 reads AWS_ACCESS_KEY_ID, AWS_SECRET_ACCESS_KEY and AWS_DEFAULT_REGION itself.
_BUCKET_STORAGE = {
    "BACKEND": "storages.backends.s3.S3Storage",
    "OPTIONS": {
        "bucket_name": MEDIA_BUCKET,
        "endpoint_url": env.str("MEDIA_ENDPOINT_URL", default="") or None,
    },
}

STORAGES = {
    "default": _BUCKET_STORAGE if MEDIA_BUCKET else _DISK_STORAGE,
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}
