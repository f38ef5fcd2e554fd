from tests.routes import Rule

ACCESS_RULES = {"l/": Rule.CREDENTIAL}
