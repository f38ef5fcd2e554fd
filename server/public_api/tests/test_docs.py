import re

import httpx2

from config.asgi import application


def test_schema_lists_only_the_public_routes(client):
    schema = client.get("/api/v1/openapi.json").json()

    assert {path[: len("/api/v1/")] for path in schema["paths"]} == {"/api/v1/"}
    assert list(schema["components"]["securitySchemes"]) == ["apiKey"]


async def test_docs_page_loads_every_file_from_this_server():
    transport = httpx2.ASGITransport(application)
    async with httpx2.AsyncClient(transport=transport, base_url="http://testserver") as client:
        paths = re.findall(r'(?:src|href)="(.+?)"', (await client.get("/api/v1/docs")).text)

        assert {path[: len("/static/")] for path in paths} == {"/static/"}
        assert {(await client.head(path)).status_code for path in paths} == {200}
