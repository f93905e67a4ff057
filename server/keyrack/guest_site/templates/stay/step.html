{% extends "stay/layout.html" %}
{% from "icons.html" import icon %}
{% block hero %}
<div class="narrow">
  <a class="back-link" href="{{ overview_url }}">{{ icon("arrow-left") }}{{ t("stay.title") }}</a>
  <h1>{{ self.title() }}</h1>
  <p>{% block subtitle %}{% endblock %}</p>
</div>
{% endblock %}
