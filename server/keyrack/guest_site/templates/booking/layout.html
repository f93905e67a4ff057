{% extends "base.html" %}
{% from "icons.html" import icon %}

{% block head %}
{% set description = wording.choose_text(public_page.settings.description) | truncate(200) or t("booking.subtitle") %}
<link rel="stylesheet" href="{{ page.build_asset_url('booking.css') }}">
<meta name="description" content="{{ description }}">
<meta property="og:type" content="website">
<meta property="og:site_name" content="{{ page.brand.name }}">
<meta property="og:title" content="{{ self.title() }} · {{ page.brand.name }}">
<meta property="og:description" content="{{ description }}">
<meta property="og:image" content="{{ visit.build_preview_image_url() }}">
<meta name="twitter:card" content="summary_large_image">
{% endblock %}

{% block title %}{{ wording.choose_text(public_page.settings.headline) or t("booking.headline") }}{% endblock %}

{% block hero %}
{% if public_page.is_preview %}
<p class="preview-banner">{{ icon("lock") }}{{ t("booking.preview") }}</p>
{% endif %}
{% block back_link %}{% endblock %}
<h1>{{ self.title() }}</h1>
<p>{% block subtitle %}{{ t("booking.subtitle") }}{% endblock %}</p>
{% endblock %}

{% block footer %}
{% for line in wording.list_seller_lines() %}
<p>{{ line }}</p>
{% endfor %}
<p><a class="text-link" href="{{ visit.build_url('/terms') }}">{{ t("booking.terms.title") }}</a></p>
{% endblock %}
