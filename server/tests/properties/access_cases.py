from tests.support.access import SIGNED_IN, AccessCase
from tests.support.hotel import PROPERTY_BODY

ACCESS_CASES = [
    AccessCase("GET /properties", SIGNED_IN),
    AccessCase("POST /properties", SIGNED_IN, lambda hotel: {"json": PROPERTY_BODY}),
]
