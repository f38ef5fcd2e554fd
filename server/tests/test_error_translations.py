import ast
import json
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parents[1]
LOCALE_DIRECTORY = SERVER_DIRECTORY.parent / "src/locales/en"

# Their errors reach integrators, the link page or developers, and never the app.
EXCLUDED_PATH_PARTS = {"benchmarks", "customer_actions.py", "dev", "links", "public_api", "tests"}


def list_error_codes(path):
    """A code is a string literal with no space, passed first to an error with a message."""
    for node in ast.walk(ast.parse(path.read_text())):
        match node:
            case ast.Call(args=[ast.Constant(str(code)), _, *_]) if code.isidentifier():
                if ast.unparse(node.func).endswith(("Error", "super().__init__")):
                    yield code


def test_app_translates_every_error_code_that_it_can_receive():
    server_codes = {
        code
        for path in SERVER_DIRECTORY.glob("[a-z]*/**/*.py")
        if EXCLUDED_PATH_PARTS.isdisjoint(path.relative_to(SERVER_DIRECTORY).parts)
        for code in list_error_codes(path)
    }
    translated_codes = {
        code
        for path in LOCALE_DIRECTORY.glob("*.json")
        for code in json.loads(path.read_text()).get("errors", {})
    }

    assert {"status_conflict", "plan_required", "audio_too_long"} <= server_codes
    assert server_codes - translated_codes == set()
