from typing import Any

from rest_framework import serializers

LOGO_PURPOSE = "logo"


class MediaUploadSerializer(serializers.Serializer[Any]):
    attachment_id = serializers.UUIDField(
        help_text="The id of a saved attachment, or a new id for a logo."
    )
    file = serializers.FileField(allow_empty_file=True)
    purpose = serializers.ChoiceField(["attachment", LOGO_PURPOSE], required=False)


class MediaSerializer(serializers.Serializer[Any]):
    url = serializers.CharField(help_text="A path on the API server.")
    thumbnail_url = serializers.CharField(allow_null=True)
