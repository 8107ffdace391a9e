"""A JSON body that is compressed once, however many responses carry it."""

import gzip

from fastapi import Request, Response

_GZIP_LEVEL = 3
_GZIP_HEADERS = {"content-encoding": "gzip", "vary": "Accept-Encoding"}


class EncodedBody:
    def __init__(self, content: bytes) -> None:
        self._plain = content
        self._gzipped = gzip.compress(content, _GZIP_LEVEL)

    def build_response(self, request: Request) -> Response:
        if "gzip" in request.headers.get("accept-encoding", ""):
            return Response(self._gzipped, headers=_GZIP_HEADERS, media_type="application/json")
        return Response(self._plain, media_type="application/json")
