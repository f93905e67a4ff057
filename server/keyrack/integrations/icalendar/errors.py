from keyrack.core.errors import ApiError
from keyrack.models.feeds import FeedErrorCode


class FeedError(Exception):
    """A failed poll. It has only a code, because a library's message can quote the secret URL."""

    def __init__(self, code: FeedErrorCode) -> None:
        super().__init__(code)
        self.code = code


class FeedStateError(ApiError):
    """The request answers a situation that a poll or another user has already changed."""

    code = "feed_state_changed"
