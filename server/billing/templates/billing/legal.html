<!doctype html>
<html lang="{{ locale }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>{% block title %}{% endblock %} · Ditofeito</title>
    <style>
      body { max-width: 38rem; margin: 0 auto; padding: 1.5rem 1rem; font: 1rem/1.5 system-ui, sans-serif; }
      h1 { padding-left: 0.75rem; border-left: 4px solid #e67e22; font-size: 1.5rem; }
      h2 { margin: 1.75rem 0 0.25rem; font-size: 1.125rem; }
      p { margin: 0; }
      address { margin-top: 2rem; font-style: normal; font-weight: 600; }
    </style>
  </head>
  <body>
    <main>
      {% block content %}{% endblock %}
      {% if operator_contact %}<address>{{ operator_contact|urlize }}</address>{% endif %}
    </main>
  </body>
</html>
