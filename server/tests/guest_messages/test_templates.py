import pytest

from keyrack.guest_messages.placeholders import PLACEHOLDER_PATTERN, Placeholder
from keyrack.guest_messages.templates import read_built_in_templates
from tests.support.clients import read_body, read_error, read_field_errors
from tests.support.guest_messages import join_parts, load_draft_body, put_template


def list_placeholders(language):
    return {
        kind: set(PLACEHOLDER_PATTERN.findall(template.body))
        for (kind, template_language), template in read_built_in_templates().items()
        if template_language == language
    }


def restore_template(hotel):
    params = {"propertyId": hotel.id, "kind": "confirmation", "language": "en"}
    hotel.owner.delete("/message-templates", params).raise_for_status()


def preview_template(hotel, body, language="en"):
    request = {"propertyId": hotel.id, "language": language, "subject": "", "body": body}
    return join_parts(read_body(hotel.owner.post("/message-templates/preview", request)))


def test_six_kinds_exist_in_four_languages(hotel):
    templates = hotel.load_resource("/message-templates")["items"]

    assert len({(item["kind"], item["language"]) for item in templates}) == 6 * 4


@pytest.mark.parametrize("language", ["sl", "de", "it"])
def test_translation_has_the_english_placeholders(language):
    assert list_placeholders(language) == list_placeholders("en")


def test_every_built_in_text_can_be_saved(hotel):
    templates = hotel.load_resource("/message-templates")["items"]

    assert all(put_template(hotel, **template).is_success for template in templates)


def test_every_placeholder_is_replaced(hotel):
    body = "\n".join(f"{{{name}}}" for name in Placeholder)

    assert "{" not in preview_template(hotel, body)


def test_edited_template_fills_the_draft(hotel, reservation):
    put_template(hotel)

    assert load_draft_body(hotel, reservation, "confirmation") == "Hi Lena Hoffmann!"


def test_edit_keeps_the_other_languages(hotel, reservation):
    put_template(hotel)

    assert load_draft_body(hotel, reservation, "confirmation", "de").startswith("Guten Tag")


def test_edit_belongs_to_one_property(hotel, other_hotel, reservation):
    put_template(other_hotel)

    assert load_draft_body(hotel, reservation, "confirmation").startswith("Dear Lena")


def test_restoring_brings_back_the_built_in_text(hotel, reservation):
    put_template(hotel)

    restore_template(hotel)

    assert load_draft_body(hotel, reservation, "confirmation").startswith("Dear Lena")


def test_edit_of_an_outdated_text_is_refused(hotel):
    put_template(hotel)

    assert read_error(put_template(hotel, body="Other")) == (409, "version_conflict")


def test_edit_can_be_edited_again(hotel):
    version = read_body(put_template(hotel))["version"]

    assert read_body(put_template(hotel, body="Other", version=version))["body"] == "Other"


@pytest.mark.parametrize("field", ["subject", "body"])
@pytest.mark.parametrize("text", ["{name}", "{guest_name.__class__}", "{{ 7 * 7 }}", "{total:>99}"])
def test_unknown_placeholder_is_refused(hotel, field, text):
    assert read_field_errors(put_template(hotel, **{field: text})) == {field: "unknown_placeholder"}


def test_line_break_in_a_subject_is_refused(hotel):
    response = put_template(hotel, subject="Hello\r\nBcc: other@example.com")

    assert list(read_field_errors(response)) == ["subject"]


def test_other_template_syntax_stays_text(hotel, reservation):
    put_template(hotel, body="$5 %s <b>\\1</b> :-{")

    assert load_draft_body(hotel, reservation, "confirmation") == "$5 %s <b>\\1</b> :-{"


def test_preview_formats_values_in_its_language(hotel):
    assert preview_template(hotel, "{unit}: {total}", "de") == "Unit A: 400,00\xa0€"


def test_preview_shows_an_unknown_placeholder_as_typed(hotel):
    assert preview_template(hotel, "Hi {name}") == "Hi {name}"
