"""The request and the response of eTurizem's only operation, `oddajPorocilo`."""

import html
from dataclasses import dataclass

from lxml import etree

from keyrack.integrations.eturizem.protocol.problems import PROBLEMS_BY_ERROR_CODE, Failure
from keyrack.models.guests import RegistrationProblem

SOAP_NAMESPACE = "http://schemas.xmlsoap.org/soap/envelope/"
SERVICE_NAMESPACE = "http://www.ajpes.si/eturizem/"
NAMESPACES = {"soap": SOAP_NAMESPACE, "et": SERVICE_NAMESPACE}
REQUEST_HEADERS = {
    "Content-Type": "text/xml; charset=utf-8",
    "SOAPAction": f'"{SERVICE_NAMESPACE}oddajPorocilo"',
}

GUEST_BOOK_TAG = "knjigaGostov"
MONTHLY_REPORT_TAG = "knjigaGostovMesecnoPorocilo"

XML_RESULT_FORMAT = "1"
IDENTICAL_ROW_CODE = "4144"
PROCESSING_REPORT_CODE = "20001"
MAX_MESSAGE_LENGTH = 1000

# The attributes of a `row` element.
type Row = dict[str, str]


@dataclass(frozen=True)
class Receipt:
    """`package_guid` is None if an earlier request had delivered the row."""

    package_guid: str | None


def build_envelope(username: str, password: str, root_tag: str, row: Row) -> bytes:
    """A package has one row, because it is unknown whether the service applies one atomically."""
    envelope = etree.Element(etree.QName(SOAP_NAMESPACE, "Envelope"), nsmap=NAMESPACES)
    body = etree.SubElement(envelope, etree.QName(SOAP_NAMESPACE, "Body"))
    operation = etree.SubElement(body, etree.QName(SERVICE_NAMESPACE, "oddajPorocilo"))

    def add_parameter(name: str) -> etree._Element:
        return etree.SubElement(operation, etree.QName(SERVICE_NAMESPACE, name))

    add_parameter("uName").text = username
    add_parameter("pwd").text = password
    etree.SubElement(etree.SubElement(add_parameter("data"), root_tag), "row", row)
    add_parameter("format").text = XML_RESULT_FORMAT
    return etree.tostring(envelope, encoding="utf-8", xml_declaration=True)


def parse_xml(document: bytes) -> etree._Element:
    # The result is text inside the envelope, so its own encoding declaration does not apply.
    return etree.fromstring(document, etree.XMLParser(encoding="utf-8", resolve_entities=False))


def parse_result(body: bytes) -> etree._Element:
    """Return the document in `oddajPorociloResult`, which can be escaped once or twice."""
    text = parse_xml(body).findtext(".//et:oddajPorociloResult", "", NAMESPACES).strip()
    return parse_xml((text if text.startswith("<") else html.unescape(text)).encode())


def parse_response(body: bytes) -> Receipt | Failure:
    try:
        result = parse_result(body)
        success_count = int(result.get("success", "0"))
    except (etree.XMLSyntaxError, ValueError):
        return Failure(RegistrationProblem.SERVICE_UNAVAILABLE, "The response has no XML result.")

    texts_by_code = {
        code: element.get("msgTxt", "")
        for element in result.iter("*")
        if (code := element.get("msg")) and code != PROCESSING_REPORT_CODE
    }
    is_successful = success_count > 0 if "success" in result.attrib else not texts_by_code
    if result.get("failure") == "0" and is_successful:
        return Receipt(result.get("packageGuid"))
    if not texts_by_code:
        return Failure(RegistrationProblem.UNCONFIRMED, "The result has no success or error code.")
    texts_by_code.pop(IDENTICAL_ROW_CODE, None)
    if not texts_by_code:
        return Receipt(package_guid=None)
    error_code = next(iter(texts_by_code))
    problem = PROBLEMS_BY_ERROR_CODE.get(error_code, RegistrationProblem.REJECTED)
    return Failure(problem, " ".join(texts_by_code.values())[:MAX_MESSAGE_LENGTH], error_code)
