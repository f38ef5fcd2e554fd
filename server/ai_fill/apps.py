from django.apps import AppConfig


class AiFillConfig(AppConfig):
    name = "ai_fill"

    def ready(self) -> None:
        # Importing registers the system checks and the drf-spectacular extensions.
        from ai_fill import checks, openapi  # noqa: F401
