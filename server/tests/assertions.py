from contextlib import contextmanager

import pytest

from core.errors import ApplicationError


@contextmanager
def expect_error(code):
    with pytest.raises(ApplicationError) as raised:
        yield
    assert raised.value.code == code, f"Expected `{code}`, got `{raised.value.code}`."
