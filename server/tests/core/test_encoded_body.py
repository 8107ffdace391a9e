import gzip

from fastapi import Request

from tidemark.core.encoded_body import EncodedBody

CONTENT = b'{"items":[]}'


def build_response(headers):
    return EncodedBody(CONTENT).build_response(Request({"type": "http", "headers": headers}))


def test_client_that_accepts_gzip_gets_the_compressed_body():
    response = build_response([(b"accept-encoding", b"br, gzip")])
    assert response.headers["content-encoding"] == "gzip"
    assert gzip.decompress(response.body) == CONTENT


def test_other_client_gets_the_plain_body():
    response = build_response([])
    assert "content-encoding" not in response.headers
    assert response.body == CONTENT
