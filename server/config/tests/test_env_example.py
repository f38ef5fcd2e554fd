import re

from config.env import BASE_DIRECTORY

BOTO3_VARIABLES = {"AWS_ACCESS_KEY_ID", "AWS_DEFAULT_REGION", "AWS_SECRET_ACCESS_KEY"}


def list_read_variables():
    paths = (BASE_DIRECTORY / "config" / "settings").glob("*.py")
    source = "".join(path.read_text() for path in paths)
    return set(re.findall(r'\benv(?:\.\w+)?\(\s*"(\w+)"', source))


def test_example_lists_exactly_the_variables_that_are_read():
    example = (BASE_DIRECTORY / ".env.example").read_text()

    listed_variables = set(re.findall(r"^(?:# )?([A-Z0-9_]+)=", example, re.MULTILINE))

    assert listed_variables == list_read_variables() | BOTO3_VARIABLES


def test_settings_page_names_every_variable():
    page = (BASE_DIRECTORY.parent / "docs" / "settings.md").read_text()

    assert [name for name in list_read_variables() if f"`{name}`" not in page] == []
