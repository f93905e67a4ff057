from xml.sax.saxutils import escape

import pytest

from dev.server.eturizem.service import build_reply
from keyrack.integrations.eturizem.protocol.problems import Failure
from keyrack.integrations.eturizem.protocol.soap import Receipt, parse_response
from keyrack.models.guests import RegistrationProblem


def parse_result(result):
    return parse_response(build_reply(result).body.encode())


@pytest.mark.parametrize(
    "result",
    [
        '<data success="1" failure="0" packageGuid="a1"/>',
        '<data failure="0" packageGuid="a1"/>',
        '<data failure="0" packageGuid="a1"><row msg="20001" msgTxt="Obdelano."/></data>',
        escape('<data success="1" failure="0" packageGuid="a1"/>'),
        escape('<?xml version="1.0" encoding="utf-16"?><data failure="0" packageGuid="a1"/>'),
    ],
)
def test_result_without_failures_is_accepted(result):
    assert parse_result(result) == Receipt("a1")


def test_rejection_that_is_escaped_twice_keeps_its_text():
    result = escape('<data failure="1"><row msg="4138" msgTxt="Država &lt;XX&gt;"/></data>')

    expected = Failure(RegistrationProblem.INVALID_NATIONALITY, "Država <XX>", "4138")
    assert parse_result(result) == expected


def test_error_code_outweighs_a_failure_count_of_zero():
    result = '<data failure="0"><row msg="413" msgTxt="Napačno geslo."/></data>'

    assert parse_result(result).problem is RegistrationProblem.WRONG_CREDENTIALS
