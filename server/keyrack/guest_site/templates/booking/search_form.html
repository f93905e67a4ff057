{# Import "with context". The stylesheet shows one age for each chosen child. #}
{% from "forms.html" import notes, select_field, text_field with context %}
{% from "booking/parts.html" import hidden_fields with context %}

{% macro search_form(form, path, button_label, button_class="") %}
<form class="search-form" action="{{ page.root_path }}{{ public_page.path }}{{ path }}">
  {{ text_field(form, "arrival", t("booking.search.arrival"), "date", required="", min=public_page.earliest_arrival, max=public_page.latest_arrival) }}
  {{ text_field(form, "departure", t("booking.search.departure"), "date", required="", min=public_page.earliest_arrival) }}
  {{ select_field(form, "adults", t("booking.search.adults"), parameters.ADULT_OPTIONS) }}
  {{ select_field(form, "children", t("booking.search.children"), parameters.CHILD_OPTIONS) }}
  <div class="ages">
    {% for index in range(parameters.MAX_CHILD_COUNT) %}
    {% set name = "age" ~ index %}
    {% set chosen_age = form.values.get(name) %}
    <div class="field">
      <label for="{{ name }}">{{ t("booking.search.age", position=loop.index) }}</label>
      <select id="{{ name }}" name="age"{% if name in form.errors %} aria-invalid="true" aria-describedby="{{ name }}-error"{% endif %}>
        <option value="">–</option>
        {%- for age in range(parameters.MAX_CHILD_AGE + 1) %}<option{% if chosen_age and age | string == chosen_age %} selected{% endif %}>{{ age }}</option>{% endfor %}
      </select>
      {{ notes(form, name, none) }}
    </div>
    {% endfor %}
  </div>
  {% if public_page.settings.notice_days %}
  <p class="caption">{{ t("booking.search.notice", count=public_page.settings.notice_days) }}</p>
  {% endif %}
  {{ hidden_fields({}) }}
  <button class="button {{ button_class }}">{{ button_label }}</button>
</form>
{% endmacro %}
