from functools import partial

import pytest

from dev.server_process import create_fixed_time_app, start_server_process


@pytest.fixture
def start_server(database, settings, clock):
    return partial(start_server_process, partial(create_fixed_time_app, settings, clock.get_time()))
