from tests.routes import Rule

ACCESS_RULES = {"board": Rule.CREDENTIAL, "tv": Rule.PUBLIC}
