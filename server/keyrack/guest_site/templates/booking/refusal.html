{% extends "booking/layout.html" %}
{% from "icons.html" import icon %}
{% import "booking/parts.html" as parts with context %}

{% block title %}{{ t("booking.refusals.title") }}{% endblock %}
{% block subtitle %}{{ wording.format_dates(selection.stay.arrival, selection.stay.departure) }}{% endblock %}

{% block content %}
<section class="card narrow message">
  <span class="message-icon">{{ icon("calendar" if refusal == "unavailable" else "hourglass") }}</span>
  <h2>{{ t("booking.refusals." ~ refusal ~ ".title") }}</h2>
  <p class="secondary">{{ t("booking.refusals." ~ refusal ~ ".text") }}</p>
  {% if refusal == "expired" %}
  <a class="button" href="{{ visit.build_url('/details', **selection.build_query()) }}">{{ t("booking.refusals.expired.action") }}</a>
  {% elif refusal == "unavailable" %}
  <a class="button" href="{{ visit.build_url(**parameters.build_search_query(selection.stay)) }}">{{ t("booking.showChoices") }}</a>
  {% endif %}
  {{ parts.phone_link() }}
</section>
{% endblock %}
