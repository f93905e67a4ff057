{% extends "booking/layout.html" %}
{% from "icons.html" import icon %}
{% import "booking/parts.html" as parts with context %}
{% from "booking/search_form.html" import search_form with context %}
{% set search_query = parameters.build_search_query(stay) %}

{% macro render_offer(offer, index) %}
{% set unit, is_single = offer.units[0], offer.units | length == 1 %}
{% set total = wording.format_money(offer.amount) %}
{% set listing_url = visit.build_url("/units/" ~ unit.listing.id, **search_query) %}
<div class="offer">
  <input class="visually-hidden" type="radio" name="choice" id="choice-{{ index }}" value="{{ offer.selection.encode_units() }}"{{ " checked" if index == 0 }}>
  <div class="card offer-card">
    <a class="offer-photo" href="{{ listing_url }}" tabindex="-1" aria-hidden="true">{{ parts.cover(unit.listing) }}</a>
    <div class="offer-text">
      {% if is_single %}
      <div class="row">
        <h3><a href="{{ listing_url }}">{{ wording.get_title(unit.listing) }}</a></h3>
        {% if unit.is_last_unit and unit.listing.offered_units | length > 1 %}<span class="pill amber">{{ t("booking.results.lastUnit") }}</span>{% endif %}
      </div>
      <p class="caption">{{ wording.describe_listing(unit.listing) }}</p>
      <p class="secondary wide-only offer-description">{{ wording.choose_text(unit.listing.texts.description) | truncate(110, end=" …") }}</p>
      {% else %}
      <h3>{{ t("booking.results.severalUnits", count=offer.units | length) }}</h3>
      {% for part in offer.units %}
      <p class="caption"><a href="{{ visit.build_url('/units/' ~ part.listing.id) }}">{{ wording.get_title(part.listing) }}</a>: {{ translator.format_party(part.party.adults, part.party.children) }}</p>
      {% endfor %}
      {% endif %}
      <div class="row offer-price">
        <p><strong>{{ total }}</strong><span class="caption">{{ wording.summarize_price(unit) if is_single else t("booking.results.forNights", count=unit.allocation.night_count) }}</span></p>
        <label class="button outlined" for="choice-{{ index }}">
          <span class="if-unchosen">{{ t("booking.results.choose") }}</span><span class="if-chosen">{{ icon("check") }}{{ t("booking.results.chosen") }}</span>
          <span class="visually-hidden">{{ parts.offer_title(offer) }}, {{ total }}</span>
        </label>
      </div>
    </div>
  </div>
  <div class="total-bar">
    <div class="container">
      <p><span class="amount">{{ total }}</span><span class="caption">{{ parts.describe_total(offer) }}</span></p>
      <button class="button">{{ t("booking.continue") }}</button>
    </div>
  </div>
</div>
{% endmacro %}

{% macro list_reasons() %}
{% for violation in result.violations %}
<p>{{ t("booking.reasons." ~ violation.code, count=violation.min_stay, date=translator.format_day(violation.date)) }}</p>
{% else %}
<p>{{ t("booking.reasons.tooLarge" if result.is_party_too_large else "booking.reasons.full", count=stay.party.size) }}</p>
{% endfor %}
{% endmacro %}

{% block content %}
{% set offers = result.offers[shown] %}
<div class="columns">
  <div class="stack side">
    <details class="card search-summary">
      <summary>
        <span>{{ icon("calendar") }}<strong>{{ wording.format_dates(stay.arrival, stay.departure) }}</strong><span class="caption">{{ wording.format_nights(stay.arrival, stay.departure) }}</span>{{ icon("chevron-down") }}</span>
        <span>{{ icon("people") }}<strong>{{ translator.format_party(stay.adults, stay.children) }}</strong>
          {%- if stay.child_ages %}<span class="caption">{{ t("booking.search.ages", count=stay.children, ages=stay.child_ages | join(", ")) }}</span>{% endif %}{{ icon("chevron-down") }}</span>
      </summary>
      {{ search_form(form, "", t("booking.search.update")) }}
    </details>
    <section class="card stack wide-only">
      <h2>{{ t("booking.goodToKnow") }}</h2>
      {{ parts.conditions(stay) }}
    </section>
  </div>
  <div class="stack results" id="units">
    {% if is_taken %}
    <p class="notice amber" role="alert">{{ icon("alert") }}{{ t("booking.results.taken") }}</p>
    {% endif %}
    {% if not result.offers %}
    <section class="card message">
      <span class="message-icon">{{ icon("calendar") }}</span>
      <h2>{{ t("booking.results.none") }}</h2>
      <div class="secondary">{{ list_reasons() }}</div>
      {% if not result.other_dates %}
      <p class="secondary">{{ t("booking.results.tryOther") }}</p>
      {{ parts.phone_link() }}
      {% endif %}
    </section>
    {% elif result.offers[0].units | length > 1 %}
    <div class="notice blue">{{ icon("info") }}<div>{{ list_reasons() }}<p>{{ t("booking.results.combination") }}</p></div></div>
    {% endif %}
    {% if offers %}
    <form class="stack" action="{{ page.root_path }}{{ public_page.path }}/extras">
      {{ parts.hidden_fields(search_query) }}
      <div class="row results-heading">
        <h2 id="offers-title">{{ t("booking.results.count", count=result.offers | length) }}</h2>
        <p class="caption">{{ t("booking.results.includesTax", amount=wording.format_money(offers[0].tax_amount)) if offers[0].tax_amount else t("booking.results.includesFees") }}</p>
      </div>
      <div class="stack" role="radiogroup" aria-labelledby="offers-title">
        {% for offer in offers %}{{ render_offer(offer, loop.index0) }}{% endfor %}
      </div>
    </form>
    {% endif %}
    {{ parts.pagination(shown, result.offers | length, search_query) }}
    {% if result.other_dates %}
    <section class="card stack">
      <h2>{{ t("booking.results.otherDates") }}</h2>
      <ul class="other-dates">
        {% for offer in result.other_dates %}
        {% set other = offer.selection.stay %}
        <li>
          <a href="{{ visit.build_url(**parameters.build_search_query(other)) }}">
            <span><strong>{{ wording.format_dates(other.arrival, other.departure) }}</strong><span class="caption">{{ wording.format_nights(other.arrival, other.departure) }} · {{ parts.offer_title(offer) }}</span></span>
            <strong class="price">{{ wording.format_money(offer.amount) }}</strong>{{ icon("chevron-right") }}
          </a>
        </li>
        {% endfor %}
      </ul>
    </section>
    {% endif %}
    {% if offers %}
    <p class="caption centered">{{ wording.describe_cancellation(stay.arrival) }} {{ wording.describe_payment() }}</p>
    {% endif %}
    <p class="centered"><a class="text-link" href="{{ visit.build_url() }}">{{ t("booking.about", name=page.brand.name) }}</a></p>
  </div>
</div>
{% endblock %}
