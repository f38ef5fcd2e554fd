from django.core.management import call_command

from config.env import BASE_DIRECTORY


def test_openapi_file_is_up_to_date(tmp_path):
    generated_path = tmp_path / "openapi.yaml"

    call_command("spectacular", file=str(generated_path), fail_on_warn=True)

    is_current = generated_path.read_text() == (BASE_DIRECTORY / "openapi.yaml").read_text()
    assert is_current, "server/openapi.yaml is stale. Run: npm run generate:api"
