from tests.support.access import PUBLIC, AccessCase

ACCESS_CASES = [AccessCase("GET /health", PUBLIC)]
