"""Service invoices (NFS-e) on the national standard, layout 1.02."""

from config.env import env

NFSE_SEFIN_URLS = {
    "production": env.str("NFSE_PRODUCTION_URL", default="https://sefin.nfse.gov.br/v2"),
    "test": env.str(
        "NFSE_TEST_URL", default="https://sefin.producaorestrita.nfse.gov.br/SefinNacional"
    ),
}
# The function that maps an environment to Sefin's URL and trusted authorities.
NFSE_ENDPOINT_RESOLVER = "invoices.sefin.get_official_endpoint"
# The tax regimes (`mei`, `simples`) whose DPS carries the IBS/CBS group.
NFSE_IBS_CBS_REGIMES = env.list("NFSE_IBS_CBS_REGIMES", default=[])
