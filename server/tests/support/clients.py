PASSWORD = "correct horse battery"


class ApiClient:
    """Sends requests as one user, or anonymously without `session`."""

    def __init__(self, http_client, clock, session=None):
        self.http_client = http_client
        self.clock = clock
        self.session = session
        self.token_issued_at = clock.current_time

    @property
    def user_id(self):
        return self.session["user"]["id"]

    def get_access_token(self):
        """Refresh the token when the test has changed the clock since it was issued."""
        if self.token_issued_at != self.clock.current_time:
            self.session = read_body(self.http_client.post("/auth/refresh", json=self.session))
            self.token_issued_at = self.clock.current_time
        return self.session["accessToken"]

    def request(self, method, url, headers=None, **options):
        headers = dict(headers or {})
        if self.session:
            headers["Authorization"] = f"Bearer {self.get_access_token()}"
        return self.http_client.request(method, url, headers=headers, **options)

    def get(self, url, params=None, **options):
        return self.request("GET", url, params=params, **options)

    def post(self, url, json=None, **options):
        return self.request("POST", url, json=json, **options)

    def put(self, url, json=None, **options):
        return self.request("PUT", url, json=json, **options)

    def delete(self, url, params=None, **options):
        return self.request("DELETE", url, params=params, **options)


def sign_up_user(anonymous, email, display_name):
    body = {"email": email, "password": PASSWORD, "displayName": display_name}
    session = read_body(anonymous.post("/auth/sign-up", body))
    return ApiClient(anonymous.http_client, anonymous.clock, session)


def read_body(response):
    """Return the JSON body of a response that is expected to succeed."""
    assert response.is_success, f"{response.status_code}: {response.text}"
    return response.json()


def read_error(response):
    """Return `(status_code, code)`."""
    return response.status_code, response.json().get("code")


def read_field_errors(response):
    """Return the error code of each invalid field."""
    assert read_error(response) == (422, "validation_error"), response.text
    return {error["field"]: error["code"] for error in response.json()["fieldErrors"]}
