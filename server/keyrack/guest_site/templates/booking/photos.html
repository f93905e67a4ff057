{% extends "booking/layout.html" %}
{% import "booking/parts.html" as parts with context %}

{% block title %}{{ t("booking.photos.title") }}{% endblock %}
{% block subtitle %}{{ page.brand.name }}{% endblock %}
{% block back_link %}{{ parts.back_link(visit.build_url(), t("booking.back")) }}{% endblock %}

{% block content %}
<section class="card stack" id="photos">
  {{ parts.photo_list(public_page.photos, page.brand.name) }}
  <a class="button" href="{{ visit.build_url() }}">{{ t("booking.search.submit") }}</a>
</section>
{% endblock %}
