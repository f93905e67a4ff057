{% extends "booking/layout.html" %}
{% import "booking/parts.html" as parts with context %}

{% block title %}{{ t("booking.terms.title") }}{% endblock %}
{% block subtitle %}{{ page.brand.name }}{% endblock %}
{% block back_link %}{{ parts.back_link(visit.build_url(), t("booking.back")) }}{% endblock %}

{% block content %}
<div class="stack">
  <section class="card stack">
    <h2>{{ t("booking.terms.heading") }}</h2>
    {{ parts.conditions() }}
    <p class="secondary">{{ t("booking.conditions.noWithdrawal") }}</p>
    {{ parts.owner_text(public_page.settings.terms) }}
  </section>
  <section class="card stack">
    <h2>{{ t("booking.terms.privacyHeading") }}</h2>
    <p class="owner-text">{{ t("booking.terms.privacy") }}</p>
  </section>
</div>
{% endblock %}
