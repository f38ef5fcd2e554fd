API_PATH = "/api/v1"
DOCS_PATH = f"{API_PATH}/docs"
MCP_PATH = "/mcp"
