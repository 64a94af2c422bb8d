import time

import pytest


@pytest.fixture
def advance_clock(time_machine):
    return lambda duration: time_machine.move_to(time.time() + duration.total_seconds())
