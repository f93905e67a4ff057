{% extends "stay/step.html" %}
{% from "icons.html" import icon %}
{% from "stay/cards.html" import progress_bar %}
{% from "forms.html" import describe_control, error_summary, notes, radio_field, select_field, text_field with context %}

{% block title %}{{ t("stay.form.changeTitle") if is_stored else t("stay.form.title" if party_size else "stay.form.titleWithoutSize", position=position, size=party_size) }}{% endblock %}
{% block subtitle %}{{ t("stay.checkIn.title") }} · {{ unit_name }}{% endblock %}

{% block content %}
{% set countries = translator.list_countries() %}
{% set hidden_hint = t("stay.form.hiddenValue") if is_stored else none %}
<div class="narrow stack">
  <form class="stack" method="post" action="{{ form_url }}" novalidate>
    <section class="card stack">
      {% if not is_stored and party_size and party_size > 1 %}{{ progress_bar(position - 1, party_size) }}{% endif %}
      {% if is_previous_saved %}<p class="notice green" role="status">{{ icon("check") }}{{ t("stay.form.previousSaved") }}</p>{% endif %}
      {{ error_summary(form) }}
      <div>
        <h2>{{ t("stay.form.person") }}</h2>
        <p class="caption">{{ t("stay.form.personHint") }}</p>
      </div>
      <div class="field-pair">
        {{ text_field(form, "first_name", t("stay.form.firstName"), maxlength=100, required="", autocapitalize="words", autocomplete="given-name" if position == 1 else "off") }}
        {{ text_field(form, "last_name", t("stay.form.lastName"), maxlength=100, required="", autocapitalize="words", autocomplete="family-name") }}
      </div>
      <fieldset class="field">
        <legend>{{ t("stay.form.birthDate") }}</legend>
        {% set is_invalid = "true" if "birth_day" in form.errors else none %}
        <div class="date-parts">
          <div class="field">
            <input inputmode="numeric" maxlength="2" autocomplete="off" value="{{ form.values.get('birth_day', '') }}"
              placeholder="{{ t('stay.form.day') }}" aria-label="{{ t('stay.form.day') }}"{{ describe_control(form, "birth_day", hidden_hint) }}>
          </div>
          <div class="field">
            <select name="birth_month" autocomplete="off" aria-label="{{ t('stay.form.month') }}"{{ {"aria-invalid": is_invalid} | xmlattr }}>
              <option value="">{{ t("stay.form.month") }}</option>
              {% for number, name in months %}
              <option value="{{ number }}"{% if number | string == form.values.get("birth_month") %} selected{% endif %}>{{ name }}</option>
              {% endfor %}
            </select>
          </div>
          <div class="field">
            <input name="birth_year" inputmode="numeric" maxlength="4" autocomplete="off" value="{{ form.values.get('birth_year', '') }}"
              placeholder="{{ t('stay.form.year') }}" aria-label="{{ t('stay.form.year') }}"{{ {"aria-invalid": is_invalid} | xmlattr }}>
          </div>
        </div>
        {{ notes(form, "birth_day", hidden_hint) }}
      </fieldset>
      {{ radio_field(form, "sex", t("stay.form.sex"), [("F", t("stay.form.sexes.F")), ("M", t("stay.form.sexes.M")), ("X", t("stay.form.sexes.X"))]) }}
      <div class="field-pair">
        {{ select_field(form, "nationality", t("stay.form.nationality"), countries, t("site.fields.choose"), required="") }}
        {{ select_field(form, "address_country", t("stay.form.addressCountry"), countries, t("stay.form.sameCountry")) }}
      </div>
    </section>

    <section class="card stack documents">
      <h2>{{ t("stay.form.document") }}</h2>
      {{ radio_field(form, "document", t("stay.form.documentType"), [
        ("passport", t("stay.form.documents.passport")),
        ("id_card", t("stay.form.documents.id_card")),
        ("driving_licence", t("stay.form.documents.driving_licence")),
        ("none", t("stay.form.documents.none")),
      ]) }}
      <div class="document-number">
        {{ text_field(form, "document_number", t("stay.form.documentNumber"), hint=hidden_hint, maxlength=40, autocomplete="off", autocapitalize="characters", spellcheck="false") }}
      </div>
    </section>

    <button class="button">{{ t("stay.form.saveAndContinue" if not is_stored and party_size and position < party_size else "stay.form.save") }}</button>
  </form>

  {% if is_stored %}
  <details class="removal">
    <summary>{{ t("stay.form.remove") }}</summary>
    <form class="stack" method="post" action="{{ removal_url }}">
      <button class="button danger">{{ t("stay.form.confirmRemoval") }}</button>
    </form>
  </details>
  {% endif %}

  <section class="privacy caption">
    {{ icon("lock") }}
    <div>
      <h2>{{ t("stay.privacy.title") }}</h2>
      <p>
        {{ t("stay.privacy.purposeSlovenia" if is_in_slovenia else "stay.privacy.purpose", property=page.brand.name) }}
        {{ t("stay.privacy.handling") }}
      </p>
    </div>
  </section>
</div>
{% endblock %}
