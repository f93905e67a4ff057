import pytest

from keyrack.cli import main
from tests.support.databases import create_temporary_database
from tests.support.settings import ENCRYPTION_KEY, SECRET_KEY


@pytest.fixture
def run_command(monkeypatch, database_url, tmp_path):
    def run_with_environment(command, **overrides):
        environment = {
            "DATABASE_URL": database_url,
            "SECRET_KEY": SECRET_KEY,
            "ENCRYPTION_KEY": ENCRYPTION_KEY,
            "PUBLIC_URL": "https://keyrack.example",
            "SMTP_URL": "smtp://mail.example",
            "STORAGE_DIRECTORY": str(tmp_path),
        }
        for name, value in (environment | overrides).items():
            if value is None:
                monkeypatch.delenv(name, raising=False)
            else:
                monkeypatch.setenv(name, value)
        monkeypatch.setattr("sys.argv", ["keyrack", command])
        main()

    return run_with_environment


def test_unreachable_database_stops_with_one_line_naming_setting(run_command, bound_socket):
    _, closed_port = bound_socket.getsockname()

    with pytest.raises(SystemExit, match=r"\ACannot connect to PostgreSQL at DATABASE_URL .*\.\Z"):
        run_command("serve", DATABASE_URL=f"postgresql://127.0.0.1:{closed_port}/keyrack")


@pytest.mark.parametrize("name", ["SECRET_KEY", "ENCRYPTION_KEY"])
@pytest.mark.parametrize("value", ["", "changeme", "a" * 64])
def test_weak_secret_stops_with_its_name(run_command, name, value):
    with pytest.raises(SystemExit, match=name):
        run_command("serve", **{name: value})


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("PUBLIC_URL", None),
        ("PUBLIC_URL", "http://localhost:8000"),
        ("PUBLIC_URL", "http://[::1]"),
        ("SMTP_URL", None),
        ("STORAGE_DIRECTORY", None),
        ("STORAGE_DIRECTORY", "storage"),
        ("STORAGE_DIRECTORY", f"{__file__}/storage"),
    ],
)
def test_serve_names_a_setting_that_would_fail_silently(run_command, name, value):
    with pytest.raises(SystemExit, match=f"Invalid settings: {name}: expected"):
        run_command("serve", **{name: value})


def test_serve_refuses_unmigrated_database(run_command):
    with create_temporary_database() as url, pytest.raises(SystemExit, match="keyrack migrate"):
        run_command("serve", DATABASE_URL=url)


def test_serve_refuses_key_that_does_not_decrypt_stored_data(run_command, hotel):
    hotel.add_guest(hotel.create_reservation())

    with pytest.raises(SystemExit, match="ENCRYPTION_KEY does not decrypt"):
        run_command("serve", ENCRYPTION_KEY=f"other-{ENCRYPTION_KEY}")


def test_serve_keeps_idle_connections_for_75_seconds(run_command, monkeypatch):
    options = {}
    monkeypatch.setattr("uvicorn.run", lambda _app, **arguments: options.update(arguments))

    run_command("serve")

    assert options["timeout_keep_alive"] == 75


def test_migrate_accepts_current_database(run_command, capsys):
    run_command("migrate")

    assert capsys.readouterr().out == "The database is up to date.\n"
