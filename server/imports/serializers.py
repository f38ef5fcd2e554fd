from typing import Any

from rest_framework import serializers

from catalog.models import ItemType
from imports.columns import Field, ImportKind
from imports.errors import RowErrorCode
from imports.report import MAX_LISTED_CHANGES, MAX_LISTED_ERRORS, Outcome


class ImportUploadSerializer(serializers.Serializer[Any]):
    kind = serializers.ChoiceField(ImportKind.values)
    file = serializers.FileField(allow_empty_file=True)
    dry_run = serializers.BooleanField(default=False, help_text="Report without saving.")


class ImportColumnSerializer(serializers.Serializer[Any]):
    title = serializers.CharField()
    field = serializers.ChoiceField(Field.values, allow_null=True, help_text="Null when ignored.")


class ImportChangeSerializer(serializers.Serializer[Any]):
    row = serializers.IntegerField()
    outcome = serializers.ChoiceField(Outcome.values)
    name = serializers.CharField()
    phone = serializers.CharField(allow_null=True)
    asset_label = serializers.CharField(allow_blank=True)
    plate = serializers.CharField(allow_null=True)
    item_type = serializers.ChoiceField(ItemType.values, allow_null=True)
    price_cents = serializers.IntegerField(allow_null=True)
    previous_price_cents = serializers.IntegerField(allow_null=True)


class ImportRowErrorSerializer(serializers.Serializer[Any]):
    row = serializers.IntegerField()
    code = serializers.ChoiceField(RowErrorCode.values)
    value = serializers.CharField(allow_blank=True)


class ImportReportSerializer(serializers.Serializer[Any]):
    """The four counts are of rows, and add up to the file's data rows."""

    sheet_name = serializers.CharField(allow_null=True)
    columns = ImportColumnSerializer(many=True)
    created_count = serializers.IntegerField()
    updated_count = serializers.IntegerField()
    unchanged_count = serializers.IntegerField()
    error_count = serializers.IntegerField()
    changes = ImportChangeSerializer(many=True, help_text=f"The first {MAX_LISTED_CHANGES}.")
    row_errors = ImportRowErrorSerializer(many=True, help_text=f"The first {MAX_LISTED_ERRORS}.")
