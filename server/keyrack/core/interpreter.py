"""Settings of the Python interpreter that keep one request from stalling the others."""

import gc
import sys

# The event loop gives up the GIL about a hundred times per request, and while a thread computes,
# it waits this long to get it back. The default is 5 ms.
SWITCH_INTERVAL_SECONDS = 0.0002
# With the default of 700, the rows of a large result reach the oldest generation before they are
# freed, which causes full collections.
YOUNG_OBJECT_THRESHOLD = 10_000


def tune_interpreter() -> None:
    """Call this once, after the server's modules have been imported."""
    sys.setswitchinterval(SWITCH_INTERVAL_SECONDS)
    gc.set_threshold(YOUNG_OBJECT_THRESHOLD)
    # A full collection stops all threads, and would spend 200 ms on these permanent objects.
    gc.collect()
    gc.freeze()
