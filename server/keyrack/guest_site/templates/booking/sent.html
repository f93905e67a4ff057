{% extends "booking/layout.html" %}
{% from "icons.html" import icon %}

{% block title %}{{ t("booking.sent.title") }}{% endblock %}
{% block subtitle %}{{ t("booking.sent.subtitle") }}{% endblock %}

{% block content %}
<section class="card narrow message">
  <span class="message-icon">{{ icon("mail") }}</span>
  <h2>{{ t("booking.sent.heading") }}</h2>
  <p class="secondary">{{ t("booking.sent.text") }}</p>
  <p class="notice amber">{{ icon("hourglass") }}{{ t("booking.sent.notReserved") }}</p>
  {% if selection %}
  <a class="text-link" href="{{ visit.build_url('/details', **selection.build_query()) }}">{{ t("booking.sent.retry") }}</a>
  {% endif %}
</section>
{% endblock %}
