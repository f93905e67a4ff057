{% extends "booking/layout.html" %}
{% import "booking/parts.html" as parts with context %}
{% set selection = offer.selection %}

{% block title %}{{ t("booking.extras.title") }}{% endblock %}
{% block subtitle %}{{ t("booking.extras.subtitle") }}{% endblock %}
{% block back_link %}{{ parts.back_link(visit.build_url(**parameters.build_search_query(selection.stay)), t("booking.back")) }}{% endblock %}

{% block content %}
<div class="columns">
  <div class="side">{{ parts.summary(offer) }}</div>
  <form class="card stack leading" action="{{ page.root_path }}{{ public_page.path }}/details">
    {{ parts.hidden_fields(dict(selection.build_query(), extra=none)) }}
    <ul class="extras">
      {% for extra in cart.extras %}
      {% set quantity = selection.quantities_by_extra_id.get(extra.id) %}
      <li>
        <label>
          <span>
            <strong>{{ extra.name }}</strong>
            <span class="caption">{{ t("booking.extras." ~ extra.pricing_unit, price=wording.format_money(extra.price)) }}</span>
          </span>
          {% if extra.pricing_unit == "per_item" %}
          <span class="field">
            <select name="extra"><option value="">0</option>
              {%- for count in range(1, parameters.MAX_EXTRA_QUANTITY + 1) %}<option value="{{ extra.id.hex }}-{{ count }}"{{ " selected" if count == quantity }}>{{ count }}</option>{% endfor -%}
            </select>
          </span>
          {% else %}
          <strong class="price">+{{ wording.format_money(cart.calculate_extra_amount(extra)) }}</strong>
          <input type="checkbox" name="extra" value="{{ extra.id.hex }}-1"{{ " checked" if quantity }}>
          {% endif %}
        </label>
      </li>
      {% endfor %}
    </ul>
    <button class="button">{{ t("booking.continue") }}</button>
    <p class="caption centered">{{ t("booking.extras.hint") }}</p>
  </form>
</div>
{% endblock %}
