{% extends "booking/layout.html" %}
{% from "icons.html" import icon %}
{% import "booking/parts.html" as parts with context %}

{% block title %}{{ t("booking.order.title") }}{% endblock %}
{% block subtitle %}{{ t("booking.order.subtitle") }}{% endblock %}

{% block content %}
{% set stay = offer.selection.stay %}
<div class="columns">
  <div class="stack side">
    {% if previous_amount != offer.amount %}
    <p class="notice amber" role="alert">{{ icon("alert") }}{{ t("booking.order.priceChanged", previous=wording.format_money(previous_amount), current=wording.format_money(offer.amount)) }}</p>
    {% elif has_changed %}
    <p class="notice amber" role="alert">{{ icon("alert") }}{{ t("booking.order.changed") }}</p>
    {% endif %}
    {{ parts.summary(offer) }}
  </div>
  <form class="card stack" method="post" action="{{ visit.build_url('/orders/' ~ token, lang=page.language) }}">
    <div>
      <h2>{{ booker.name }}</h2>
      <p class="secondary">{{ [booker.email, booker.phone] | select | join(" · ") }}</p>
      {% if booker.message %}<p class="caption multiline">{{ booker.message }}</p>{% endif %}
    </div>
    {{ parts.conditions(stay, offer) }}
    {% if public_page.settings.terms %}
    <details class="terms">
      <summary>{{ t("booking.terms.heading") }}{{ icon("chevron-down") }}</summary>
      {{ parts.owner_text(public_page.settings.terms) }}
    </details>
    {% endif %}
    <p class="caption">{{ t("booking.order.agreement") }} {{ t("booking.conditions.noWithdrawal") }}</p>
    <div class="row total">
      <p><strong>{{ parts.offer_title(offer) }}</strong><br><span class="caption">{{ wording.format_dates(stay.arrival, stay.departure) }}<br>{{ translator.format_party(stay.adults, stay.children) }}</span></p>
      <p class="amount"><span class="visually-hidden">{{ parts.describe_total(offer) }}</span> {{ wording.format_money(offer.amount) }}</p>
    </div>
    <input type="hidden" name="consent" value="{{ consent }}">
    <button class="button">{{ t("booking.order.submit") }}</button>
  </form>
</div>
{% endblock %}
