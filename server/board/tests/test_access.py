import pytest


def test_short_address_leads_to_the_code_form_in_the_tv_language(client, db):
    response = client.get("/tv", follow=True, headers={"Accept-Language": "pt-BR"})

    assert "Digite o código do painel" in response.text


@pytest.mark.parametrize("separator", [" ", "-", "."])
def test_code_may_be_typed_in_groups(client, code, separator):
    typed_code = separator.join([code[:4], code[4:8], code[8:]])

    assert client.post("/board", {"code": typed_code}, follow=True).status_code == 200


@pytest.mark.parametrize("typed_code", ["", "\0", "1" * 5000, '"><script>alert(1)</script>'])
def test_wrong_code_shows_the_form_again(client, code, typed_code):
    response = client.post("/board", {"code": typed_code})

    assert "Code not found" in response.text
    assert "<script>alert" not in response.text


def test_code_is_not_accepted_as_the_unthrottled_cookie(client, code):
    client.cookies["board_token"] = code

    assert client.get("/board").status_code == 403


def test_guessing_blocks_even_the_right_code(client, code, settings):
    for _ in range(settings.BOARD_CODE_ATTEMPTS_PER_HOUR):
        client.post("/board", {"code": "0"})

    assert client.post("/board", {"code": code}).status_code == 429


def test_guessing_does_not_interrupt_a_connected_tv(client, tv_client, settings):
    settings.BOARD_CODE_ATTEMPTS_PER_HOUR = 1
    assert client.post("/board", {"code": "0"}).status_code == 429

    assert tv_client.get("/board").status_code == 200


@pytest.mark.parametrize("method", ["post", "delete"])
def test_replacing_or_revoking_the_code_disconnects_the_tv(owner_client, tv_client, code, method):
    getattr(owner_client, method)("/board/code")

    assert "replaced or turned off" in tv_client.get("/board").text
    assert tv_client.post("/board", {"code": code}).status_code == 403


def test_downgrade_pauses_the_board_until_the_plan_returns(tv_client, set_plan):
    set_plan("starter")
    assert "Painel pausado" in tv_client.get("/board").text

    set_plan("pro")
    assert tv_client.get("/board").status_code == 200


def test_code_needs_the_pro_plan(owner_client, set_plan):
    set_plan("starter")

    assert owner_client.post("/board/code").json()["code"] == "plan_required"


def test_owner_sees_that_a_tv_is_polling(owner_client, tv_client):
    assert owner_client.get("/board/code").json()["isConnected"] is False

    tv_client.get("/board")

    assert owner_client.get("/board/code").json()["isConnected"] is True
