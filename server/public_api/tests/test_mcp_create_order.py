import pytest

from tests.factories import AssetFactory, CatalogItemFactory, CustomerFactory

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def civic(workspace):
    CatalogItemFactory(workspace=workspace)
    return AssetFactory(workspace=workspace, customer=CustomerFactory(workspace=workspace))


@pytest.fixture
def rear_pads(workspace):
    CatalogItemFactory(workspace=workspace, name="Pastilha de freio dianteira", price_cents=18000)
    return CatalogItemFactory(
        workspace=workspace, name="Pastilha de freio traseira", price_cents=15000
    )


def test_sentence_becomes_an_order_on_the_phone(assistant, civic, phone):
    assistant.call_tool("create_order", text="Civic da Ana, troca de óleo, desconto de 20")

    phone.pull_all()

    [order] = phone.list_records("orders")
    assert (order["customerId"], order["assetId"]) == (str(civic.customer_id), str(civic.id))
    assert order["totalCents"] == 10000


def test_unknown_customer_is_created_with_their_asset(assistant, workspace, civic):
    assistant.call_tool("create_order", text="Gol do Bruno Reis, troca de óleo")

    assert workspace.customers.get(name="Bruno Reis").assets.get().label == "Gol"


def test_new_asset_belongs_to_the_known_customer(assistant, workspace, civic):
    assistant.call_tool("create_order", text="Gol da Ana Souza, troca de óleo")

    assert workspace.assets.get(label="Gol").customer == civic.customer


def test_unknown_item_gets_no_price_and_a_warning(assistant, civic):
    result = assistant.call_tool("create_order", text="Civic da Ana Souza, alinhamento")

    [item] = result["order"]["items"]
    assert (item["unitPriceCents"], item["priceMissing"]) == (0, True)
    assert result["warnings"] == ['"Alinhamento" has no price. Set it in the app.']


def test_tie_is_reported_and_creates_nothing(assistant, workspace, civic):
    CustomerFactory(workspace=workspace, name="Ana Lima")

    result = assistant.call_tool("create_order", text="cliente Ana, troca de óleo")

    [match] = result["ambiguousMatches"]
    assert {candidate["name"] for candidate in match["candidates"]} == {"Ana Lima", "Ana Souza"}
    assert (result["created"], workspace.orders.count()) == (False, 0)


def test_chosen_customer_brings_their_own_asset(assistant, workspace, civic):
    namesake = CustomerFactory(workspace=workspace, name="Ana Lima")
    asset = AssetFactory(workspace=workspace, customer=namesake)

    result = assistant.call_tool(
        "create_order", text="Civic da Ana, troca de óleo", chosen_ids=[str(namesake.id)]
    )

    assert result["order"]["assetId"] == str(asset.id)


@pytest.mark.parametrize(
    ("text", "expected"), [("pastilha de freio", 15000), ("pastilha de freio 99 reais", 9900)]
)
def test_chosen_item_has_its_catalog_price_unless_one_was_said(
    assistant, rear_pads, text, expected
):
    result = assistant.call_tool("create_order", text=text, chosen_ids=[str(rear_pads.id)])

    [item] = result["order"]["items"]
    assert (item["name"], item["unitPriceCents"]) == (rear_pads.name, expected)


def test_id_that_is_not_a_candidate_resolves_nothing(assistant, civic, rear_pads):
    result = assistant.call_tool(
        "create_order", text="pastilha de freio", chosen_ids=[str(civic.id)]
    )

    assert result["created"] is False


def test_text_with_no_job_creates_nothing(assistant, workspace):
    result = assistant.call_tool("create_order", text="bom dia, tudo bem?")

    assert (result["code"], workspace.orders.count()) == ("unrecognized_input", 0)
