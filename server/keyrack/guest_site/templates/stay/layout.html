{% extends "base.html" %}
{% block head %}
<link rel="stylesheet" href="{{ page.build_asset_url('stay.css') }}">
{% endblock %}
