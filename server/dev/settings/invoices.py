"""Both Sefin environments are replaced by the fake in dev/invoices, on a loopback port."""

NFSE_ENDPOINT_RESOLVER = "dev.invoices.server.get_local_endpoint"
