{% from "icons.html" import icon %}
<!doctype html>
<html lang="{{ page.language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="theme-color" content="{{ page.brand.color }}">
  <meta name="format-detection" content="telephone=no">
  <title>{% block title %}{% endblock %}{% if page.brand.name %} · {{ page.brand.name }}{% endif %}</title>
  <link rel="icon" href="data:,">
  <link rel="stylesheet" href="{{ page.build_asset_url('site.css') }}">
  <style>{{ brand_style }}</style>
  {% block head %}{% endblock %}
</head>
<body>
  <header class="hero">
    <div class="container">
      <div class="hero-bar">
        {% if page.brand.logo_path %}
        <img class="logo" src="{{ page.root_path }}{{ page.brand.logo_path }}" alt="{{ page.brand.name }}">
        {% else %}
        <span class="wordmark">{{ page.brand.name }}</span>
        {% endif %}
        {% block language_switch %}
        <details class="languages">
          <summary>
            {{ icon("globe") }}<span class="visually-hidden">{{ t("site.language") }}: </span>{{ page.language | upper }}{{ icon("chevron-down") }}
          </summary>
          <ul>
            {% for language, name in language_names.items() %}
            <li>
              <a href="{{ page.build_language_url(language) }}" lang="{{ language }}" hreflang="{{ language }}"
                {%- if language == page.language %} aria-current="true"{% endif %}>{{ name }}</a>
            </li>
            {% endfor %}
          </ul>
        </details>
        {% endblock %}
      </div>
      {% block hero %}{% endblock %}
    </div>
  </header>
  <main class="container">
    {% block content %}{% endblock %}
  </main>
  <footer class="container footer">
    {% block footer %}{% endblock %}
  </footer>
</body>
</html>
