from tests.routes import Rule

ACCESS_RULES = {"legal/": Rule.PUBLIC}
