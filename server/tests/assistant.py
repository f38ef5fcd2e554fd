"""The official MCP client, and a server for it on a loopback port."""

import asyncio
import json
import socket
import threading
from contextlib import contextmanager

import httpx2
import uvicorn
from mcp import Client
from mcp.client.streamable_http import streamable_http_client

from public_api.assistants.server import create_mcp_application

REQUEST_TIMEOUT_SECONDS = 60


@contextmanager
def serve_mcp():
    """Yields the server's URL. It has its own connections, so tests need `transaction=True`."""
    server = uvicorn.Server(uvicorn.Config(create_mcp_application(), log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        url = f"http://127.0.0.1:{listener.getsockname()[1]}/mcp"
        thread = threading.Thread(target=server.run, args=[[listener]])
        thread.start()
        try:
            yield url
        finally:
            server.should_exit = True
            thread.join()


class Assistant:
    def __init__(self, url, secret):
        self.url = url
        self.headers = {"Authorization": f"Bearer {secret}"}

    def list_tools(self, **client_options):
        return asyncio.run(self._run(Client.list_tools, **client_options)).tools

    def call_tool(self, name, **arguments):
        """Returns the tool's structured result, or the `{code, message}` of its error."""
        result = asyncio.run(self._run(lambda client: client.call_tool(name, arguments)))
        if not result.is_error:
            return result.structured_content
        text = result.content[0].text
        assert '{"code"' in text, text
        return json.loads(text[text.index("{") :])

    async def _run(self, send_request, **client_options):
        async with httpx2.AsyncClient(
            headers=self.headers, timeout=REQUEST_TIMEOUT_SECONDS, trust_env=False
        ) as http_client:
            transport = streamable_http_client(self.url, http_client=http_client)
            async with Client(transport, **client_options) as client:
                return await send_request(client)
