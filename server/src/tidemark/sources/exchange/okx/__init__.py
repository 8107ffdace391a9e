"""OKX v5 swaps and spot."""
