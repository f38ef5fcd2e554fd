from functools import partial

import pytest
from hypothesis import given
from hypothesis import strategies as st

from imports.services import import_customers
from tests.concurrency import run_concurrently
from tests.factories import CustomerFactory, WorkspaceFactory
from workspaces.actors import Actor

HEADER = "Nome;Telefone;E-mail;CPF/CNPJ;Veículo;Placa\n"
ANA = "Ana Souza;(11) 98765-4321;ANA@example.com;529.982.247-25;Civic;abc-1d23\n"

row_strategy = st.tuples(
    st.sampled_from(["Ana", "ANA", "João"]),
    st.sampled_from(["", "11987654321", "21998765432"]),
    st.sampled_from(["", "a@example.com", "b@example.com"]),
    st.sampled_from(["", "52998224725", "01234567890"]),
    st.sampled_from(["", "Civic", "Gol"]),
    st.sampled_from(["", "ABC1D23", "XYZ9876"]),
).map(";".join)


def test_row_creates_a_normalized_customer_and_asset(post_import, workspace):
    post_import("customers", HEADER + ANA)

    assert workspace.customers.values_list(
        "phone", "email", "tax_id", "assets__label", "assets__plate", "assets__kind"
    ).get() == ("+5511987654321", "ana@example.com", "52998224725", "Civic", "ABC1D23", "vehicle")


@pytest.mark.django_db
@given(st.lists(row_strategy, min_size=1, max_size=8))
def test_second_import_creates_no_record(rows):
    workspace = WorkspaceFactory()
    actor, content = Actor.for_system(workspace.id), (HEADER + "\n".join(rows)).encode()
    import_customers(actor=actor, content=content)
    expected_counts = (workspace.customers.count(), workspace.assets.count())

    import_customers(actor=actor, content=content)

    assert (workspace.customers.count(), workspace.assets.count()) == expected_counts


@pytest.mark.django_db(transaction=True)
def test_concurrent_imports_create_one_customer(actor, workspace):
    run_concurrently([partial(import_customers, actor=actor, content=(HEADER + ANA).encode())] * 3)

    assert workspace.customers.count() == 1


def test_repeated_customer_collects_assets(post_import, workspace):
    post_import("customers", HEADER + ANA + "ana souza;11987654321;;;Gol;XYZ9876")

    assert workspace.customers.get().assets.count() == 2


def test_same_name_with_another_phone_is_another_customer(post_import):
    assert post_import("customers", HEADER + ANA + "Ana Souza;21998765432")["createdCount"] == 2


def test_match_fills_only_blank_fields(post_import, workspace):
    CustomerFactory(workspace=workspace, name="Ana S.", tax_id="52998224725")

    post_import("customers", HEADER + ANA)

    assert workspace.customers.values_list("name", "phone").get() == ("Ana S.", "+5511987654321")


def test_customer_of_another_workspace_is_not_matched(post_import):
    CustomerFactory(workspace=WorkspaceFactory(), tax_id="52998224725")

    assert post_import("customers", HEADER + ANA)["createdCount"] == 1


def test_tax_id_regains_its_leading_zero(post_import, workspace):
    post_import("customers", "Nome;CPF\nAna;1234567890")

    assert workspace.customers.get().tax_id == "01234567890"


@pytest.mark.parametrize("phone", ["11987654321.0", "11,987,654,321", "11.987.654.321,00"])
def test_phone_loses_its_number_format(post_import, workspace, phone):
    post_import("customers", f"Nome;Telefone\nAna;{phone}")

    assert workspace.customers.get().phone == "+5511987654321"


def test_second_phone_goes_to_the_notes(post_import, workspace):
    post_import("customers", "Nome;Telefone;Celular\nAna;11 3333-4444;11 98765-4321")

    customer = workspace.customers.get()
    assert (customer.phone, customer.notes) == ("+5511987654321", "11 3333-4444")


def test_address_columns_are_joined(post_import, workspace):
    post_import("customers", "Cidade;Cliente;Rua;Número\nSantos;Ana;Rua XV;12")

    assert workspace.customers.get().address == "Rua XV, 12, Santos"


@pytest.mark.parametrize(
    ("row", "expected_code"),
    [
        ("Bia;123", "invalid_phone"),
        ("Bia;5,51199E+12", "scientific_notation"),
        ("Bia;;bia@", "invalid_email"),
        ("Bia;;;111.111.111-11", "invalid_tax_id"),
        ("Bia;;;;Civic;ABC1D23", "conflicting_owner"),
    ],
)
def test_invalid_row_is_left_out(post_import, workspace, row, expected_code):
    report = post_import("customers", HEADER + ANA + row)

    assert [error["code"] for error in report["rowErrors"]] == [expected_code]
    assert workspace.customers.get().name == "Ana Souza"
