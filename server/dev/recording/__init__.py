"""Loopback playback of recorded exchange data."""
