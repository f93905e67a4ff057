{# Import "with context". `form` is a FormState. Other keyword arguments become attributes. #}
{% from "icons.html" import icon %}

{% macro error_summary(form) %}
{% if form.errors %}
<p class="notice red" role="alert">{{ icon("alert") }}{{ t("site.fields.summary", count=form.errors | length) }}</p>
{% endif %}
{% endmacro %}

{% macro describe_control(form, name, hint) -%}
{% set ids = [name ~ "-hint" if hint else none, name ~ "-error" if name in form.errors else none] | select | join(" ") %}
{{- {
  "id": name,
  "name": name,
  "aria-describedby": ids or none,
  "aria-invalid": "true" if name in form.errors else none,
  "autofocus": "" if form.errors and name == form.errors | first else none,
} | xmlattr -}}
{%- endmacro %}

{% macro notes(form, name, hint) %}
{% if hint %}<p class="field-hint" id="{{ name }}-hint">{{ hint }}</p>{% endif %}
{% if name in form.errors %}<p class="field-error" id="{{ name }}-error">{{ t(form.errors[name]) }}</p>{% endif %}
{% endmacro %}

{% macro text_field(form, name, label, type="text", hint=none) %}
<div class="field">
  <label for="{{ name }}">{{ label }}</label>
  <input type="{{ type }}" value="{{ form.values.get(name, '') }}"{{ describe_control(form, name, hint) }}{{ kwargs | xmlattr }}>
  {{ notes(form, name, hint) }}
</div>
{% endmacro %}

{% macro text_area(form, name, label, hint=none) %}
<div class="field">
  <label for="{{ name }}">{{ label }}</label>
  <textarea rows="3"{{ describe_control(form, name, hint) }}{{ kwargs | xmlattr }}>{{ form.values.get(name, "") }}</textarea>
  {{ notes(form, name, hint) }}
</div>
{% endmacro %}

{# `options` are (value, label) pairs. #}
{% macro select_field(form, name, label, options, placeholder=none, hint=none) %}
<div class="field">
  <label for="{{ name }}">{{ label }}</label>
  <select{{ describe_control(form, name, hint) }}{{ kwargs | xmlattr }}>
    {% if placeholder is not none %}<option value="">{{ placeholder }}</option>{% endif %}
    {% for value, text in options -%}
    <option value="{{ value }}"{% if value | string == form.values.get(name) %} selected{% endif %}>{{ text }}</option>
    {%- endfor %}
  </select>
  {{ notes(form, name, hint) }}
</div>
{% endmacro %}

{% macro radio_field(form, name, label, options, hint=none) %}
<fieldset class="field" id="{{ name }}"{% if name in form.errors %} aria-describedby="{{ name }}-error"{% endif %}>
  <legend>{{ label }}</legend>
  <div class="choices">
    {% for value, text in options %}
    <label class="choice">
      <input type="radio" name="{{ name }}" value="{{ value }}"{% if value | string == form.values.get(name) %} checked{% endif %}{{ kwargs | xmlattr }}>{{ text }}
    </label>
    {% endfor %}
  </div>
  {{ notes(form, name, hint) }}
</fieldset>
{% endmacro %}
