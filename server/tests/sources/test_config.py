from pathlib import Path

import pytest

from tidemark.core.errors import ConfigurationError
from tidemark.sources.config import load_sources

EXAMPLE_FILE = Path(__file__).parents[2] / "sources.example.toml"
FEED = '[[news]]\nname = "A"\nregion = "foreign"\nurl = "https://example.com/rss"\n'


def test_no_file_configures_no_source():
    assert load_sources(None).list_descriptors() == []


def test_example_file_configures_every_kind_of_source():
    assert len({source.kind for source in load_sources(EXAMPLE_FILE).list_descriptors()}) == 10


def test_file_with_a_byte_order_mark_and_crlf_is_read(tmp_path):
    path = tmp_path / "sources.toml"
    path.write_bytes(FEED.replace("\n", "\r\n").encode("utf-8-sig"))
    assert load_sources(path).news[0].name == "A"


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        (FEED + 'timezone = "Seoul"', "news.0.timezone: invalid timezone"),
        (FEED + 'encoding = "korean-1"', "news.0.encoding: .*unknown encoding"),
        (FEED + "refresh = 5", "news.0.refresh: Extra inputs"),
        (FEED + FEED, "2 feeds have the name 'A'"),
        ('[summary.krw_rate]\nname = "A"\nurl = "https://a"\nprice = "[?"', "krw_rate.price: "),
        ("[exchange", "line 1|end of document"),
    ],
)
def test_mistake_names_the_key_and_the_cause(tmp_path, text, expected_message):
    path = tmp_path / "sources.toml"
    path.write_text(text)
    with pytest.raises(ConfigurationError, match=expected_message):
        load_sources(path)
