"""The public API, the MCP server and the TV board."""

from config.env import env

# For each key. API requests and MCP tool calls share the count.
API_REQUESTS_PER_MINUTE = env.int("API_REQUESTS_PER_MINUTE", default=300)
# For each client network. A TV that is already connected does not count.
BOARD_CODE_ATTEMPTS_PER_HOUR = env.int("BOARD_CODE_ATTEMPTS_PER_HOUR", default=30)
