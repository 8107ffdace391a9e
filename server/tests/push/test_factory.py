import pytest

from dev.push.apns_server import ApnsServer
from dev.push.fcm_server import FcmServer
from dev.push.tls_server import serve_http2
from tests.support.alerts import build_token
from tidemark.core.errors import ConfigurationError
from tidemark.push.factory import PushSettings, create_push_senders
from tidemark.push.sender import PushOutcome


@pytest.fixture(autouse=True)
def set_environment(monkeypatch):
    for name in PushSettings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)

    def set_variables(**variables):
        for name, value in variables.items():
            monkeypatch.setenv(name, str(value))

    return set_variables


@pytest.fixture
def write_file(tmp_path):
    def write_text(name, content):
        (tmp_path / name).write_text(content)
        return tmp_path / name

    return write_text


@pytest.fixture
def apns(set_environment, write_file, clock):
    server = ApnsServer(clock)
    set_environment(
        APNS_KEY_FILE=write_file("key.p8", server.credentials.private_key_pem),
        APNS_KEY_ID=server.credentials.key_id,
        APNS_TEAM_ID=server.credentials.team_id,
        APNS_TOPIC=server.credentials.topic,
    )
    return server


def test_no_credentials_give_no_senders(redis, clock):
    assert create_push_senders(redis, clock) == {}


async def test_environment_configures_both_platforms(
    apns, set_environment, write_file, exit_stack, redis, clock, message
):
    fcm = FcmServer(clock)
    apns_endpoint = await exit_stack.enter_async_context(serve_http2(apns.app))
    fcm_endpoint = await exit_stack.enter_async_context(serve_http2(fcm.app))
    account = fcm.build_service_account(fcm_endpoint.url)
    certificates = apns_endpoint.ca_certificate_pem + fcm_endpoint.ca_certificate_pem
    set_environment(
        APNS_URL=apns_endpoint.url,
        FCM_URL=fcm_endpoint.url,
        FCM_SERVICE_ACCOUNT_FILE=write_file("account.json", account.model_dump_json()),
        SSL_CERT_FILE=write_file("ca.pem", certificates),
    )

    outcomes = {}
    for platform, sender in create_push_senders(redis, clock).items():
        exit_stack.push_async_callback(sender.close)
        outcomes[platform] = (await sender.send(build_token(), message)).outcome

    assert outcomes == {"ios": PushOutcome.SENT, "android": PushOutcome.SENT}


@pytest.mark.usefixtures("apns")
@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("APNS_TEAM_ID", ""),
        ("APNS_KEY_FILE", ""),
        ("APNS_KEY_FILE", "missing.p8"),
        ("APNS_URL", "http://127.0.0.1"),
        ("FCM_SERVICE_ACCOUNT_FILE", "missing.json"),
    ],
)
def test_wrong_variable_is_named(set_environment, redis, clock, name, value):
    set_environment(**{name: value})

    with pytest.raises(ConfigurationError, match=f"^{name}: "):
        create_push_senders(redis, clock)


@pytest.mark.usefixtures("apns")
@pytest.mark.parametrize("name", ["APNS_KEY_FILE", "FCM_SERVICE_ACCOUNT_FILE"])
def test_wrong_file_is_named_without_its_content(set_environment, write_file, redis, clock, name):
    set_environment(**{name: write_file("wrong", '{"private_key": "secret"}')})

    with pytest.raises(ConfigurationError, match=f"^{name}: ") as raised:
        create_push_senders(redis, clock)
    assert "secret" not in str(raised.value)


@pytest.mark.usefixtures("apns")
def test_rsa_key_is_refused_for_apns(set_environment, write_file, redis, clock):
    rsa_key = FcmServer(clock).build_service_account("https://127.0.0.1").private_key
    set_environment(APNS_KEY_FILE=write_file("rsa.pem", rsa_key))

    with pytest.raises(ConfigurationError, match="ES256"):
        create_push_senders(redis, clock)
