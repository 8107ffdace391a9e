"""The exchange adapter.

`config` and `types` do not import ccxt, so the API process can use them. `factory` does.
"""
