{% extends "stay/step.html" %}
{% from "icons.html" import icon %}
{% from "forms.html" import select_field with context %}

{% block title %}{{ t("stay.arrivalForm.title") }}{% endblock %}
{% block subtitle %}{{ translator.format_date(arrival) }}{% endblock %}

{% block content %}
<form class="card narrow stack" method="post" action="{{ form_url }}">
  {% if is_previous_saved %}<p class="notice green" role="status">{{ icon("check") }}{{ t("stay.arrivalForm.guestsSaved") }}</p>{% endif %}
  {{ select_field(
    form,
    "arrival_time",
    t("stay.arrivalForm.label"),
    options,
    t("stay.arrivalForm.unknown"),
    hint=t("stay.arrivalForm.hint", time=translator.format_time(check_in_time)),
  ) }}
  <button class="button">{{ t("stay.form.save") }}</button>
</form>
{% endblock %}
