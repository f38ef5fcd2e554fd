from decimal import Decimal
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from core.identifiers import is_valid_tax_id, normalize_tax_id
from core.money import MAX_CENTS
from invoices.certificates import CNPJ_LENGTH
from invoices.layout.elements import sanitize_text
from invoices.models import CancellationReason, Certificate, Environment, Issuer, TaxRegime
from invoices.municipalities import find_municipality


class LayoutTextField(serializers.CharField):
    """Text for an XML document. Length limits apply to what is left after sanitizing."""

    def to_internal_value(self, data: Any) -> str:
        text = sanitize_text(super().to_internal_value(data))
        if not text:
            self.fail("blank")
        return text


class MunicipalitySerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    name = serializers.CharField()
    state = serializers.CharField()


class MunicipalitySearchSerializer(serializers.Serializer[Any]):
    query = serializers.CharField(max_length=100, allow_blank=True)


@extend_schema_field(MunicipalitySerializer)
class MunicipalityField(serializers.ReadOnlyField):
    """Expands an IBGE code."""

    def to_representation(self, value: str) -> Any:
        return MunicipalitySerializer(find_municipality(value)).data


def validate_municipality_code(code: str) -> None:
    if find_municipality(code) is None:
        raise serializers.ValidationError("Expected the seven-digit IBGE code of a municipality.")


class LocatedSerializer(serializers.Serializer[Any]):
    municipality_code = serializers.CharField(
        write_only=True, validators=[validate_municipality_code]
    )
    municipality = MunicipalityField(source="municipality_code")


class CertificateUploadSerializer(serializers.Serializer[Any]):
    file = serializers.FileField(help_text="An A1 certificate, as a .pfx or .p12 file.")
    password = serializers.CharField(max_length=200, allow_blank=True, trim_whitespace=False)


class CertificateSerializer(serializers.ModelSerializer[Certificate]):
    class Meta:
        model = Certificate
        fields = ["holder_name", "tax_id", "expires_at"]


class IssuerSerializer(LocatedSerializer, serializers.ModelSerializer[Issuer]):
    tax_id = serializers.CharField(max_length=32)

    class Meta:
        model = Issuer
        fields = [
            "tax_id",
            "municipality_code",
            "municipality",
            "municipal_registration",
            "tax_regime",
            "tax_rate",
            "service_code",
            "municipal_service_code",
            "nbs_code",
            "environment",
        ]
        extra_kwargs: dict[str, dict[str, Any]] = {
            "municipal_registration": {"required": True},
            "municipal_service_code": {"required": True},
            "nbs_code": {"required": True},
            "tax_rate": {"required": True, "min_value": Decimal("0.01")},
        }

    def validate_tax_id(self, text: str) -> str:
        tax_id = normalize_tax_id(text) or ""
        if len(tax_id) != CNPJ_LENGTH or not is_valid_tax_id(tax_id):
            raise serializers.ValidationError("Expected a valid CNPJ.")
        return tax_id

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["tax_regime"] == TaxRegime.MEI:
            # Sefin rejects both in the DPS of a MEI.
            return attrs | {"tax_rate": None, "municipal_service_code": ""}
        if attrs["tax_rate"] is None:
            raise serializers.ValidationError({"tax_rate": "Required for the `simples` regime."})
        return attrs


class InvoiceSetupSerializer(serializers.Serializer[Any]):
    certificate = CertificateSerializer(allow_null=True)
    issuer = IssuerSerializer(allow_null=True)


class InvoiceAddressSerializer(LocatedSerializer):
    postal_code = serializers.RegexField(r"^[0-9]{8}$")
    street = LayoutTextField(max_length=255)
    number = LayoutTextField(max_length=60)
    district = LayoutTextField(max_length=60)


class InvoiceLineSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    total_cents = serializers.IntegerField()


class InvoiceRecipientSerializer(serializers.Serializer[Any]):
    name = serializers.CharField()
    tax_id = serializers.CharField()


class InvoicePreviewSerializer(serializers.Serializer[Any]):
    environment = serializers.ChoiceField(Environment.choices, source="issuer.environment")
    lines = InvoiceLineSerializer(many=True)
    discount_cents = serializers.IntegerField(source="declaration.discount_cents")
    amount_cents = serializers.IntegerField(source="declaration.amount_cents")
    recipient = InvoiceRecipientSerializer(source="declaration.recipient", allow_null=True)
    requires_site_address = serializers.BooleanField()
    last_site_address = InvoiceAddressSerializer(allow_null=True)


class NewInvoiceSerializer(serializers.Serializer[Any]):
    amount_cents = serializers.IntegerField(
        min_value=1,
        max_value=MAX_CENTS,
        help_text="The preview's amount, as the user confirmed it.",
    )
    site_address = InvoiceAddressSerializer(required=False, allow_null=True)


class InvoiceCancellationSerializer(serializers.Serializer[Any]):
    reason = serializers.ChoiceField(CancellationReason.choices)
    explanation = LayoutTextField(min_length=15, max_length=255)
