"""The behaviour of the stand-in. It shares no code with the server, and its texts are invented."""

from collections import deque
from dataclasses import dataclass
from threading import Lock
from uuid import uuid4
from xml.sax.saxutils import escape, quoteattr

from lxml import etree

from dev.server.eturizem.certificates import TEST_ACCOUNT

SERVICE_NAMESPACE = "http://www.ajpes.si/eturizem/"
NAMESPACES = {"soap": "http://schemas.xmlsoap.org/soap/envelope/", "et": SERVICE_NAMESPACE}

SERVER_ERROR = "SERVERERROR"
TIMEOUT = "TIMEOUT"
REJECTION_PREFIX = "ERROR"

MESSAGES = {
    "413": "Napačno uporabniško ime ali geslo.",
    "4138": "Neveljavna šifra države.",
    "41391": "Številka dokumenta mora vsebovati vsaj 2 znaka.",
    "4144": "Enak zapis je bil že prejet.",
    "41326": "Število dni odprtja mora biti večje od 0.",
}


@dataclass(frozen=True)
class Reply:
    status: int
    body: str


def build_reply(result: str) -> Reply:
    return Reply(
        200,
        f'<soap:Envelope xmlns:soap="{NAMESPACES["soap"]}"><soap:Body>'
        f'<oddajPorociloResponse xmlns="{SERVICE_NAMESPACE}">'
        f"<oddajPorociloResult>{escape(result)}</oddajPorociloResult>"
        "</oddajPorociloResponse></soap:Body></soap:Envelope>",
    )


def build_rejection(code: str) -> Reply:
    text = MESSAGES.get(code, f"Zapis je zavrnjen ({code}).")
    row = f'<row id="1" rowPackageId="1" msg={quoteattr(code)} msgTxt={quoteattr(text)}/>'
    return build_reply(f'<data success="0" failure="1">{row}</data>')


def find_error_code(row: dict[str, str]) -> str | None:
    if "idStDok" not in row:
        return "41326" if row["statusPor"] in ("11", "12") and row["odprtDni"] == "0" else None
    if row["idStDok"].startswith(REJECTION_PREFIX):
        return row["idStDok"].removeprefix(REJECTION_PREFIX)
    return "41391" if len(row["idStDok"]) < 2 else None


class StandInService:
    """Keeps rows by key. Each item of `faults` (a Reply, SERVER_ERROR or TIMEOUT) fails a request.

    A document number causes a fault too: SERVERERROR and TIMEOUT on the first request for a key,
    and ERROR with a code, such as ERROR4138, on every request.
    """

    def __init__(self) -> None:
        self.lock = Lock()
        self.reset_state()

    def reset_state(self) -> None:
        self.guest_rows: dict[tuple[int, int, int], dict[str, str]] = {}
        self.monthly_rows: dict[tuple[int, int, int], dict[str, str]] = {}
        self.envelopes: deque[bytes] = deque(maxlen=1000)
        self.faults: list[Reply | str] = []
        self.requested_keys: set[tuple[int, int, int]] = set()

    def handle_envelope(self, envelope: bytes) -> Reply | None:
        """Return None if the request is to remain unanswered."""
        operation = etree.fromstring(envelope).find("soap:Body/et:oddajPorocilo", NAMESPACES)
        login = [operation.findtext(name, "", NAMESPACES) for name in ("et:uName", "et:pwd")]
        [payload] = operation.find("et:data", NAMESPACES)
        with self.lock:
            self.envelopes.append(envelope)
            if login != [TEST_ACCOUNT["username"], TEST_ACCOUNT["password"]]:
                return build_rejection("413")
            return self.handle_row(payload.tag, dict(payload.find("row").attrib))

    def handle_row(self, root_tag: str, row: dict[str, str]) -> Reply | None:
        if root_tag == "knjigaGostov":
            rows = self.guest_rows
            key = (int(row["idNO"]), int(row["casPrihoda"][:4]), int(row["zst"]))
        else:
            rows = self.monthly_rows
            key = (int(row["idNO"]), int(row["leto"]), int(row["mesec"]))

        fault = self.consume_fault(key, row)
        if isinstance(fault, Reply):
            return fault
        if fault == SERVER_ERROR:
            return Reply(500, "<html><body>Internal Server Error</body></html>")
        if error_code := find_error_code(row):
            return build_rejection(error_code)
        if rows.get(key) == row:
            return build_rejection("4144")
        rows[key] = row
        if fault == TIMEOUT:
            return None
        return build_reply(f'<data success="1" failure="0" packageGuid="{uuid4()}"/>')

    def consume_fault(self, key: tuple[int, int, int], row: dict[str, str]) -> Reply | str | None:
        if self.faults:
            return self.faults.pop(0)
        if row.get("idStDok") in (SERVER_ERROR, TIMEOUT) and key not in self.requested_keys:
            self.requested_keys.add(key)
            return row["idStDok"]
        return None
