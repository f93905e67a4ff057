{% extends "booking/layout.html" %}
{% from "icons.html" import icon %}
{% import "booking/parts.html" as parts with context %}
{% from "booking/search_form.html" import search_form with context %}

{% block content %}
{% set listings, host = public_page.listings, public_page.host %}
{% if public_page.photos %}
{{ parts.gallery(public_page.photos, page.brand.name, visit.build_url("/photos")) }}
{% endif %}
<div class="columns">
  <section class="card stack side" aria-labelledby="search-title">
    <h2 id="search-title">{{ t("booking.search.title") }}</h2>
    {{ search_form(form, "", t("booking.search.submit")) }}
    <p class="caption centered">{{ t("booking.search.hint") }}</p>
  </section>
  <div class="stack">
    {% if public_page.settings.description %}
    <section class="card stack">
      <h2>{{ t("booking.about", name=page.brand.name) }}</h2>
      {{ parts.owner_text(public_page.settings.description) }}
    </section>
    {% endif %}
    {% if listings %}
    <section class="card stack" id="units">
      <h2>{{ t("booking.units") }}</h2>
      <ul class="listings">
        {% for listing in listings[shown] %}
        <li>
          <a href="{{ visit.build_url('/units/' ~ listing.id) }}">
            {{ parts.cover(listing) }}
            <h3>{{ wording.get_title(listing) }}</h3>
            <p class="caption">{{ wording.describe_listing(listing) }}</p>
          </a>
        </li>
        {% endfor %}
      </ul>
      {{ parts.pagination(shown, listings | length, {}) }}
    </section>
    {% endif %}
    <section class="card stack">
      <h2>{{ t("booking.goodToKnow") }}</h2>
      {{ parts.conditions() }}
    </section>
    {% if host.address or host.phone %}
    <section class="card stack">
      <h2>{{ t("booking.contact") }}</h2>
      <div>
        {% if host.address %}
        <p class="address multiline">{{ icon("pin") }}{{ host.address }}</p>
        {% endif %}
        {{ parts.phone_link() }}
      </div>
    </section>
    {% endif %}
  </div>
</div>
{% endblock %}
