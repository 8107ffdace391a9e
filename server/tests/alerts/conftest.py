import pytest

from tests.support.alerts import AlertDriver, RecordingSender


@pytest.fixture
def sender():
    return RecordingSender()


@pytest.fixture
def push_senders(sender):
    return {"ios": sender, "android": RecordingSender()}


@pytest.fixture
def driver(runtime, client):
    return AlertDriver(runtime, client)
