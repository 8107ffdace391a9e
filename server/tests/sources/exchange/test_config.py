import subprocess
import sys

import ccxt.pro
import pytest
from pydantic import ValidationError

from tidemark.sources.exchange.config import VenueConfig
from tidemark.sources.exchange.session import replace_origins


def list_urls(urls):
    if isinstance(urls, str):
        return [urls]
    return [url for entry in urls.values() for url in list_urls(entry)]


def test_unsupported_id_lists_the_supported_ones():
    with pytest.raises(ValidationError, match="supported ids: binance, binanceusdm, bybit, okx"):
        VenueConfig(id="kraken")


def test_one_url_override_without_the_other_is_refused():
    with pytest.raises(ValidationError, match="must be set together"):
        VenueConfig(id="okx", rest_url="http://127.0.0.1:1")


@pytest.mark.parametrize("ccxt_id", ["binance", "bybit", "okx"])
def test_url_override_replaces_every_host(ccxt_id):
    urls = getattr(ccxt.pro, ccxt_id)().urls["api"]

    replaced = replace_origins(urls, "http://127.0.0.1:1/", "ws://127.0.0.1:2")

    origins = {"/".join(url.split("/")[:3]) for url in list_urls(replaced)}
    assert origins == {"http://127.0.0.1:1", "ws://127.0.0.1:2"}


def test_config_and_types_do_not_import_ccxt():
    program = (
        "import sys, tidemark.sources.exchange.config, tidemark.sources.exchange.types;"
        "sys.exit('ccxt' in sys.modules)"
    )
    assert subprocess.run([sys.executable, "-c", program]).returncode == 0
