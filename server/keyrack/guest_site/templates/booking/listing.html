{% extends "booking/layout.html" %}
{% from "icons.html" import icon %}
{% import "booking/parts.html" as parts with context %}
{% from "booking/search_form.html" import search_form with context %}
{% set search_url = visit.build_url(**parameters.build_search_query(stay)) if stay else visit.build_url() %}

{% block title %}{{ wording.get_title(listing) }}{% endblock %}
{% block subtitle %}{{ wording.describe_listing(listing) }}{% endblock %}
{% block back_link %}{{ parts.back_link(search_url, t("booking.listing.back")) }}{% endblock %}

{% block content %}
{% set title = wording.get_title(listing) %}
{% if listing.photos %}
{{ parts.gallery(listing.photos, title, "") }}
{% endif %}
<div class="columns">
  <section class="card stack side" aria-labelledby="search-title">
    <h2 id="search-title">{{ t("booking.search.title") }}</h2>
    {{ search_form(form, "/units/" ~ listing.id, t("booking.search.update" if stay else "booking.listing.submit"), "outlined" if stay else "") }}
    {% if offer %}
    {{ parts.price_lines(offer) }}
    <a class="button" href="{{ visit.build_url('/extras', **offer.selection.build_query()) }}">{{ t("booking.continue") }}</a>
    {% elif stay %}
    <p class="notice amber" role="status">{{ icon("info") }}{{ t("booking.listing.unavailable") }}</p>
    <a class="button" href="{{ search_url }}">{{ t("booking.showChoices") }}</a>
    {% endif %}
  </section>
  <div class="stack">
    {% if listing.texts.description %}
    <section class="card stack">
      <h2>{{ t("booking.listing.about") }}</h2>
      {{ parts.owner_text(listing.texts.description) }}
    </section>
    {% endif %}
    <section class="card stack">
      <h2>{{ t("booking.goodToKnow") }}</h2>
      {{ parts.conditions(stay, offer) }}
    </section>
    {% if listing.photos | length > 1 %}
    <section class="card stack" id="photos">
      <h2>{{ t("booking.photos.title") }}</h2>
      {{ parts.photo_list(listing.photos, title) }}
    </section>
    {% endif %}
  </div>
</div>
{% endblock %}
