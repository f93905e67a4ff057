{# Import "with context". #}
{% from "icons.html" import icon %}

{% macro back_link(url, label) %}
<a class="back-link" href="{{ url }}">{{ icon("arrow-left") }}{{ label }}</a>
{% endmacro %}

{# A GET form replaces its action's query, so it repeats `query` and the chosen language. #}
{% macro hidden_fields(query) %}
{% for name, values in dict(query, lang=page.chosen_language).items() if values is not none %}
{% for value in (values if values is sequence and values is not string else [values]) %}
<input type="hidden" name="{{ name }}" value="{{ value }}">
{% endfor %}
{% endfor %}
{% endmacro %}

{% macro owner_text(texts) %}
{% if texts %}
<p class="multiline owner-text" lang="{{ wording.choose_language(texts) }}">{{ wording.choose_text(texts) }}</p>
{% endif %}
{% endmacro %}

{% macro photo(item, alt="", size="small", is_lazy=true) %}
<img class="photo" src="{{ page.root_path }}/photos/{{ item.id }}/{{ size }}.jpg" alt="{{ alt }}"{% if is_lazy %} loading="lazy"{% endif %}>
{% endmacro %}

{% macro cover(listing) %}
{% if listing.photos %}{{ photo(listing.photos[0]) }}{% else %}<span class="photo blank">{{ icon("bed") }}</span>{% endif %}
{% endmacro %}

{# Swipes on a phone, and is a mosaic of up to five on a wide screen. #}
{% macro gallery(photos, name, url) %}
{% set shown = photos[:5] %}
<div class="gallery count-{{ shown | length }}">
  <div class="gallery-photos">
    {% for item in shown %}
    <a href="{{ url }}#photo-{{ item.id }}">{{ photo(item, t("booking.photos.alt", name=name, position=loop.index), "large" if loop.first else "small", not loop.first) }}</a>
    {% endfor %}
  </div>
  {% if photos | length > 1 %}
  <a class="gallery-link" href="{{ url }}#photos">{{ t("booking.photos.showAll", count=photos | length) }}</a>
  {% endif %}
</div>
{% endmacro %}

{% macro photo_list(photos, name) %}
<div class="photo-list">
  {% for item in photos %}
  <figure id="photo-{{ item.id }}">{{ photo(item, t("booking.photos.alt", name=name, position=loop.index), "large") }}</figure>
  {% endfor %}
</div>
{% endmacro %}

{% macro pagination(shown, total_count, query) %}
{% if shown.start > 0 or shown.stop < total_count %}
<nav class="pagination" aria-label="{{ t('booking.pagination.label') }}">
  {% if shown.start > 0 %}
  <a class="button outlined" href="{{ visit.build_url(start=[2 * shown.start - shown.stop, 0] | max, **query) }}#units">{{ t("booking.pagination.previous") }}</a>
  {% endif %}
  {% if shown.stop < total_count %}
  <a class="button outlined" href="{{ visit.build_url(start=shown.stop, **query) }}#units">{{ t("booking.pagination.next") }}</a>
  {% endif %}
</nav>
{% endif %}
{% endmacro %}

{% macro conditions(stay=none, offer=none) %}
<ul class="facts">
  <li>{{ icon("calendar") }}{{ wording.describe_cancellation(stay.arrival if stay else none) }}</li>
  <li>{{ icon("file") }}{{ wording.describe_payment(offer) }}</li>
  <li>{{ icon("clock") }}{{ wording.describe_times() }}</li>
  <li>{{ icon("check") }}{{ wording.describe_confirmation() }}</li>
</ul>
{% endmacro %}

{% macro phone_link() %}
{% if public_page.host.phone %}
<a class="text-link" href="tel:{{ public_page.host.phone | replace(' ', '') | urlencode }}">{{ icon("phone") }}{{ public_page.host.phone }}</a>
{% endif %}
{% endmacro %}

{% macro describe_total(offer) %}{{ t("booking.totalWithTax" if offer.tax_amount else "booking.total") }}{% endmacro %}

{% macro price_lines(offer) %}
{% for unit in offer.units %}
{% if loop.length > 1 %}
<h3 class="unit-heading">{{ wording.get_title(unit.listing) }} <span class="caption">{{ translator.format_party(unit.party.adults, unit.party.children) }}</span></h3>
{% endif %}
<dl class="price-lines">
  {% for line in unit.lines %}
  <div><dt>{{ wording.describe_line(line) }}</dt><dd>{{ wording.format_money(line.amount) }}</dd></div>
  {% endfor %}
</dl>
{% endfor %}
<p class="row total"><strong>{{ describe_total(offer) }}</strong><span class="amount">{{ wording.format_money(offer.amount) }}</span></p>
{% endmacro %}

{% macro offer_title(offer) -%}
{% for unit in offer.units %}{{ wording.get_title(unit.listing) }}{{ " + " if not loop.last }}{% endfor %}
{%- endmacro %}

{% macro summary(offer) %}
{% set stay = offer.selection.stay %}
<section class="card stack summary" aria-labelledby="summary-title">
  <div class="summary-head">
    {{ cover(offer.units[0].listing) }}
    <div>
      <h2 id="summary-title">{{ offer_title(offer) }}</h2>
      <p>{{ wording.format_dates(stay.arrival, stay.departure) }}</p>
      <p class="caption">{{ wording.format_nights(stay.arrival, stay.departure) }} · {{ translator.format_party(stay.adults, stay.children) }}</p>
    </div>
  </div>
  {{ price_lines(offer) }}
</section>
{% endmacro %}
