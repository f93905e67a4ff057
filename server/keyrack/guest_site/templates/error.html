{% extends "base.html" %}
{% from "icons.html" import icon %}
{% block title %}{{ t("site.errors." ~ error_name ~ ".title") }}{% endblock %}
{# The switch would repeat the URL, and so tell one missing page from another. #}
{% block language_switch %}{% endblock %}
{% block content %}
<section class="card narrow message">
  <span class="message-icon">{{ icon("info") }}</span>
  <h1>{{ t("site.errors." ~ error_name ~ ".title") }}</h1>
  <p class="secondary">{{ t("site.errors." ~ error_name ~ ".text") }}</p>
</section>
{% endblock %}
