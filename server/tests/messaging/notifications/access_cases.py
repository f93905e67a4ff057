from uuid import uuid4

from tests.support.access import OWNER_AND_STAFF, SIGNED_IN, AccessCase
from tests.support.notifications import list_notifications

RECIPIENT_ONLY = OWNER_AND_STAFF | {"staff": 404, "cleaner": 404}
DEVICE_TOKEN_ONLY = dict.fromkeys(["owner", "staff", "cleaner", "non_member", "anonymous"], 401)


def build_read_request(hotel):
    hotel.create_reservation()
    return {"path_params": {"id": list_notifications(hotel.owner)[0]["id"]}}


ACCESS_CASES = [
    AccessCase("GET /notifications", SIGNED_IN),
    AccessCase("GET /notifications/unread-count", SIGNED_IN),
    AccessCase("POST /notifications/read-all", SIGNED_IN),
    AccessCase("POST /notifications/{id}/read", RECIPIENT_ONLY, build_read_request),
    AccessCase("GET /notification-preferences", SIGNED_IN),
    AccessCase("PUT /notification-preferences", SIGNED_IN, lambda hotel: {"json": {}}),
    AccessCase("PUT /devices/current", SIGNED_IN, lambda hotel: {"json": {"platform": "ios"}}),
    AccessCase("GET /pushes", DEVICE_TOKEN_ONLY),
    AccessCase(
        "POST /pushes/acknowledge",
        DEVICE_TOKEN_ONLY,
        lambda hotel: {"json": {"notificationIds": [str(uuid4())]}},
    ),
]
