"""Stand-ins for the phone platforms' push channels."""

from dev.push.relay import add_push_routes
from dev.push.sender import create_dev_push_senders

__all__ = ["add_push_routes", "create_dev_push_senders"]
