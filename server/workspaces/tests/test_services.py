import pytest

from tests.assertions import expect_error
from tests.factories import UserFactory
from workspaces.pix_keys import normalize_pix_key
from workspaces.services import create_workspace, update_workspace


@pytest.mark.django_db
def test_new_workspace_is_free_and_owned_by_its_creator():
    member = create_workspace(user=UserFactory(), time_zone="America/Manaus")

    workspace = member.workspace
    assert member.is_owner
    assert (workspace.plan, workspace.currency, workspace.time_zone) == (
        "free",
        "BRL",
        "America/Manaus",
    )
    assert (workspace.quote_validity_days, workspace.warranty_days) == (10, 90)


@pytest.mark.parametrize(
    "patch", [{"time_zone": "Brasília"}, {"currency": "R$"}, {"pix_key_type": None}]
)
def test_invalid_profile_is_refused(actor, patch):
    with expect_error("validation_error"):
        update_workspace(actor=actor, patch=patch)


@pytest.mark.parametrize(
    ("key_type", "text", "expected"),
    [
        ("cpf", "123.456.789-09", "12345678909"),
        ("cnpj", "11.222.333/0001-81", "11222333000181"),
        ("phone", "(11) 91234-5678", "+5511912345678"),
        ("email", " Pix@Example.com ", "pix@example.com"),
        ("random", "123E4567E89B42D3A456426614174000", "123e4567-e89b-42d3-a456-426614174000"),
    ],
)
def test_pix_key_is_normalized_for_its_type(key_type, text, expected):
    assert normalize_pix_key(text, key_type) == expected


@pytest.mark.parametrize("key_type", ["cpf", "cnpj", "phone", "email", "random"])
def test_mistyped_pix_key_is_refused(key_type):
    with expect_error("validation_error"):
        normalize_pix_key("123.456.789-00", key_type)
