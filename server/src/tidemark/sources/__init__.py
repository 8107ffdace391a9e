"""Adapters for outside data sources."""
