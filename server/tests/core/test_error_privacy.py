import pytest

SECRET = "SECRET4821"


@pytest.mark.parametrize(
    ("path", "field"),
    [
        ("/auth/sign-up", "password"),
        ("/auth/sign-in", "password"),
        ("/auth/refresh", "refreshToken"),
        ("/auth/password-reset", "resetCode"),
        ("/account/deletion", "currentPassword"),
        ("/team/invites/accept", "inviteCode"),
        ("/guests", "documentNumber"),
        ("/calendar-feeds", "importUrl"),
    ],
)
def test_error_body_does_not_repeat_a_secret_field(owner, path, field):
    for value in (SECRET, SECRET * 1000, [SECRET]):
        response = owner.post(path, {field: value})

        assert response.is_client_error
        assert SECRET not in response.text
