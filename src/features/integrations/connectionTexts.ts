/** Groups the digits in fours, which the TV's form accepts as well. */
export function formatBoardCode(code: string): string {
  return code.replace(/\d{4}(?=\d)/g, '$& ');
}

/** Drops the scheme, which a TV's browser adds by itself. */
export function formatTypedAddress(url: string): string {
  return url.replace(/^https?:\/\//, '');
}

/** The link opens the board with no typing. A fragment reaches no server log. */
export function buildBoardLink(url: string, code: string): string {
  return `${url}#${code}`;
}

/** The `mcpServers` entry that MCP clients read from their configuration file. */
export function buildAssistantConfig(mcpUrl: string, secret: string): string {
  const server = { type: 'http', url: mcpUrl, headers: { Authorization: `Bearer ${secret}` } };
  return JSON.stringify({ mcpServers: { ditofeito: server } }, null, 2);
}
