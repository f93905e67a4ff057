from tests.support.access import PUBLIC, AccessCase

PATH_PARAMS = {"resource": "invites", "identifier": "7KQM-2XHD-9RTB"}

ACCESS_CASES = [
    AccessCase(
        "GET /open/{resource}/{identifier}", PUBLIC, lambda hotel: {"path_params": PATH_PARAMS}
    )
]
