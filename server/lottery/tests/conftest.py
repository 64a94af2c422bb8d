import pytest

from lottery.tests.factories import WinningPeriodFactory


@pytest.fixture
def period(db):
    return WinningPeriodFactory(period_id="2026-09")
