<!doctype html>
<html lang="it">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ self.title() }} · Rispondo</title>
    <style>{% include "legal/style.css" %}</style>
  </head>
  <body>
    <header>
      <p class="brand">
        <svg width="24" height="24" viewBox="0 0 24 24" aria-hidden="true">
          <path d="M6 16a4 4 0 1 1 0-8a4 4 0 1 1 0 8h12a4 4 0 1 0 0-8a4 4 0 1 0 0 8" fill="none" stroke="currentColor" stroke-width="2" />
        </svg>
        Rispondo
      </p>
      <h1>{% block title %}{% endblock %}</h1>
      <p>{% block summary %}{% endblock %}</p>
    </header>
    <nav aria-label="Documenti">
      {% for endpoint, label in [
        ("legal.get_terms", "Termini"),
        ("legal.get_privacy_policy", "Privacy"),
        ("legal.get_deletion_instructions", "Eliminazione"),
      ] %}
        <a href="{{ url_for(endpoint) }}" {% if endpoint == request.endpoint %}aria-current="page"{% endif %}>{{ label }}</a>
      {% endfor %}
    </nav>
    <main>{% block content %}{% endblock %}</main>
    <footer>
      <p>{{ operator_name }} · P. IVA {{ operator_vat_number }}</p>
      <p>{{ operator_address }}</p>
      <p><a href="mailto:{{ operator_email }}">{{ operator_email }}</a></p>
    </footer>
  </body>
</html>
