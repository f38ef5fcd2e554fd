import pytest


@pytest.mark.parametrize(
    ("path", "expected"),
    [
        ("/legal/terms", "Termos de uso"),
        ("/legal/terms?locale=en", "Terms of use"),
        ("/legal/privacy?locale=fr", "Política de privacidade"),
        ("/legal/privacy?locale=en", "Privacy policy"),
    ],
)
def test_page_is_public_in_the_requested_locale(client, path, expected):
    assert f"<h1>{expected}</h1>" in client.get(path).text
