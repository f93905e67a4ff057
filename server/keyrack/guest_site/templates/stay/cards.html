{% from "icons.html" import icon %}
{% set PILLS = {
  "requested": ("amber", "hourglass"),
  "held": ("amber", "hourglass"),
  "confirmed": ("blue", "check"),
  "staying": ("green", "bed"),
  "ended": ("grey", "check"),
  "declined": ("red", "close"),
  "expired": ("grey", "clock"),
  "cancelled": ("red", "close"),
} %}

{% macro reservation_summary(reservation) %}
{% set tint, icon_name = PILLS[reservation.state] %}
{% set has_times = reservation.state in ("requested", "held", "confirmed", "staying") %}
{% set has_year = reservation.arrival.year != current_year %}
<div class="reservation">
  <div class="row">
    <h2>{{ reservation.unit_name }}</h2>
    <span class="pill {{ tint }}">{{ icon(icon_name) }}{{ t("stay.states." ~ reservation.state) }}</span>
  </div>
  <dl class="dates">
    <div>
      <dt>{{ t("stay.arrival") }}</dt>
      <dd><strong>{{ translator.format_day(reservation.arrival, has_year) }}</strong></dd>
      {% if has_times %}
      <dd>{{ t("stay.expectedAt" if reservation.arrival_time else "stay.from", time=translator.format_time(reservation.arrival_time or check_in_time)) }}</dd>
      {% endif %}
    </div>
    <div>
      <dt>{{ t("stay.departure") }}</dt>
      <dd><strong>{{ translator.format_day(reservation.departure, has_year) }}</strong></dd>
      {% if has_times %}<dd>{{ t("stay.until", time=translator.format_time(check_out_time)) }}</dd>{% endif %}
    </div>
  </dl>
  <p class="secondary facts">
    {{ t("site.nights", count=(reservation.departure - reservation.arrival).days) }} ·
    {% if reservation.is_party_known %}
    {{ translator.format_party(reservation.adults, reservation.children) }} ·
    {% endif %}
    <span>{{ reservation.reference }}</span>
    {% if reservations | length > 1 and reservation.bill_url %} · <a href="{{ reservation.bill_url }}">{{ t("stay.tiles.bill") }}</a>{% endif %}
  </p>
</div>
{% endmacro %}

{% macro progress_bar(done_count, total_count) %}
<div class="progress" aria-hidden="true">
  {% for index in range(total_count) %}<span{% if index < done_count %} class="done"{% endif %}></span>{% endfor %}
</div>
{% endmacro %}

{% macro party_list(reservation, is_primary) %}
{% set party = reservation.party %}
{% set entered_count = party.entered_guests | length %}
<section class="card stack">
  <div class="row">
    <h2>{{ t("stay.checkIn.title") }}{% if reservations | length > 1 %} · {{ reservation.unit_name }}{% endif %}</h2>
    {% if reservation.is_party_known %}
    <strong class="facts">{{ t("stay.checkIn.progress", entered=entered_count, count=party.size) }}</strong>
    {% endif %}
  </div>
  {% if reservation.is_party_known %}{{ progress_bar(entered_count, party.size) }}{% endif %}
  {% if entered_count %}
  <ul class="people">
    {% for guest in party.entered_guests %}
    <li>
      <span class="mark done">{{ icon("check") }}</span>
      <span class="name">{{ guest.name }}</span>
      {% if guest.edit_url %}
      <a href="{{ guest.edit_url }}">{{ t("stay.checkIn.change") }}<span class="visually-hidden">: {{ guest.name }}</span></a>
      {% else %}
      <span class="caption">{{ t("stay.checkIn.done") }}</span>
      {% endif %}
    </li>
    {% endfor %}
    {% for kind in party.missing_kinds %}
    <li>
      <span class="mark"></span>
      <span class="name">{{ t("stay.checkIn.missing." ~ kind) }}</span>
      <span class="missing">{{ t("stay.checkIn.detailsMissing") }}</span>
    </li>
    {% endfor %}
  </ul>
  {% elif is_primary %}
  <p class="secondary facts">{{ t("stay.checkIn.introduction") }}</p>
  {% endif %}
  {% if party.missing_kinds %}
  <a class="button{{ '' if is_primary else ' outlined' }}" href="{{ party.add_url }}">
    {{ t("stay.checkIn.add." ~ (party.missing_kinds[0] if entered_count else "first")) }}
  </a>
  {% elif party.add_url %}
  <a class="button outlined" href="{{ party.add_url }}">{{ t("stay.checkIn.add.another") }}</a>
  {% endif %}
  {% if not party.missing_kinds and party.entered_guests[-1].edit_url %}
  <p class="caption">{{ t("stay.checkIn.addEveryone" if party.add_url else "stay.checkIn.bringDocuments") }}</p>
  {% endif %}
</section>
{% endmacro %}
