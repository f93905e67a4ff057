{% extends "stay/layout.html" %}
{% from "icons.html" import icon %}
{% from "stay/cards.html" import reservation_summary, party_list with context %}
{% set first_reservation = reservations[0] %}
{% set parties = reservations | map(attribute="party") | select | list %}
{% set bill_url = first_reservation.bill_url if reservations | length == 1 else none %}

{% block title %}{{ t("stay.title") }}{% endblock %}

{% block hero %}
<h1>{{ t("stay.headings." ~ heading ~ ".title", name=", " ~ first_name if first_name else "") }}</h1>
<p>
  {{ t(
    "stay.headings." ~ heading ~ ".text",
    arrival=translator.format_date(first_reservation.arrival),
    check_in=translator.format_time(check_in_time),
    check_out=translator.format_time(check_out_time),
    deadline=translator.format_day(hold_end.date()) ~ ", " ~ translator.format_time(hold_end.time()) if hold_end else "",
  ) }}
</p>
{% endblock %}

{% block content %}
<div class="columns">
  <div class="stack">
    <section class="card stack divided" aria-label="{{ t('stay.title') }}">
      {% for reservation in reservations %}{{ reservation_summary(reservation) }}{% endfor %}
    </section>

    {% if notice_name %}
    <p class="notice {{ 'amber' if notice_name == 'refused' else 'green' }}" role="status">
      {{ icon("alert" if notice_name == "refused" else "check") }}{{ t("stay.notices." ~ notice_name) }}
    </p>
    {% endif %}

    {% for reservation in reservations if reservation.party %}
    {{ party_list(reservation, is_primary=reservation.party is sameas (parties | selectattr("missing_kinds") | first | default(none))) }}
    {% endfor %}
  </div>

  <div class="stack">
    {% if payment %}{% include "stay/payment.html" %}{% endif %}

    {% if bill_url or address or directions or arrival_url or phone %}
    <nav class="card tiles" aria-label="{{ t('stay.tiles.label') }}">
      {% if bill_url %}<a href="{{ bill_url }}">{{ icon("file") }}{{ t("stay.tiles.bill") }}</a>{% endif %}
      {% if address or directions %}<a href="#directions">{{ icon("pin") }}{{ t("stay.tiles.directions") }}</a>{% endif %}
      {% if arrival_url %}<a href="{{ arrival_url }}">{{ icon("clock") }}{{ t("stay.tiles.arrivalTime") }}</a>{% endif %}
      {% if phone %}<a href="{{ phone_url }}">{{ icon("phone") }}{{ t("stay.tiles.call") }}</a>{% endif %}
    </nav>
    {% endif %}
  </div>

  {% if address or directions %}
  <section class="card stack directions" id="directions">
    <h2>{{ t("stay.directions.title") }}</h2>
    {% if address %}<p class="multiline"><strong>{{ address }}</strong></p>{% endif %}
    {% if directions %}<p class="multiline secondary">{{ directions }}</p>{% endif %}
    {% if address %}
    <a class="button outlined" href="{{ map_url }}" rel="noreferrer" target="_blank">{{ icon("pin") }}{{ t("stay.directions.map") }}</a>
    {% endif %}
  </section>
  {% endif %}
</div>
{% endblock %}

{% block footer %}
<p class="contacts">
  <strong>{{ page.brand.name }}</strong>
  {% if phone %}<a href="{{ phone_url }}">{{ phone }}</a>{% endif %}
  {% if email %}<a href="mailto:{{ email | urlencode | replace('%40', '@') }}">{{ email }}</a>{% endif %}
</p>
<p>{{ t("stay.privateLink") }}</p>
{% endblock %}
