{% extends "booking/layout.html" %}
{% from "icons.html" import icon %}
{% import "forms.html" as forms with context %}
{% import "booking/parts.html" as parts with context %}
{% set query = offer.selection.build_query() %}

{% block title %}{{ t("booking.details.title") }}{% endblock %}
{% block subtitle %}{{ t("booking.details.subtitle") }}{% endblock %}
{% block back_link %}
{% set search_url = visit.build_url(**parameters.build_search_query(offer.selection.stay)) %}
{{ parts.back_link(visit.build_url("/extras", **query) if cart.extras else search_url, t("booking.back")) }}
{% endblock %}

{% block content %}
<div class="columns">
  <div class="side">{{ parts.summary(offer) }}</div>
  {% if public_page.takes_orders or public_page.is_preview %}
  <form class="card stack{{ ' leading' if problem }}" method="post" action="{{ visit.build_url('/details', **query) }}">
    {{ forms.error_summary(form) }}
    {% if problem %}
    <p class="notice amber" role="alert">{{ icon("alert") }}{{ t("booking.details." ~ problem) }}</p>
    {% endif %}
    {{ forms.text_field(form, "name", t("booking.details.name"), required="", maxlength=100, autocomplete="name") }}
    {{ forms.text_field(form, "email", t("booking.details.email"), "email", t("booking.details.emailHint"), required="", maxlength=254, autocomplete="email") }}
    <div class="field-pair">
      {{ forms.text_field(form, "phone", t("booking.details.phone"), "tel", maxlength=40, autocomplete="tel") }}
      {{ forms.select_field(form, "country", t("booking.details.country"), translator.list_countries(), t("site.fields.choose"), autocomplete="country") }}
    </div>
    {{ forms.text_area(form, "message", t("booking.details.message"), maxlength=max_message_length) }}
    <div hidden><label>Homepage <input name="homepage" autocomplete="off" tabindex="-1"></label></div>
    <input type="hidden" name="token" value="{{ form_token }}">
    {% if public_page.is_preview %}
    <p class="notice blue">{{ icon("lock") }}{{ t("booking.preview") }}</p>
    {% else %}
    <button class="button">{{ icon("mail") }}{{ t("booking.details.submit") }}</button>
    <p class="caption centered">{{ t("booking.details.notReserved") }}</p>
    {% endif %}
  </form>
  {% else %}
  <section class="card message leading">
    <span class="message-icon">{{ icon("phone") }}</span>
    <h2>{{ t("booking.details.offlineTitle") }}</h2>
    <p class="secondary">{{ t("booking.details.offlineText") }}</p>
    {{ parts.phone_link() }}
  </section>
  {% endif %}
</div>
{% endblock %}
