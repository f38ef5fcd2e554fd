{% extends "links/base.html" %}

{% block title %}{{ title }}{% if business.name %} · {{ business.name }}{% endif %}{% endblock %}

{% block metadata %}
  <meta property="og:type" content="website">
  <meta property="og:title" content="{{ title }}{% if business.name %} · {{ business.name }}{% endif %}">
  {# No amount: a messenger keeps its preview after the quote changes. #}
  <meta property="og:description" content="{{ headline.title }}. {{ headline.message }}">
  {% if logo_path %}<meta property="og:image" content="{{ public_url }}{{ logo_path }}">{% endif %}
{% endblock %}

{% block styles %}{% include "links/order.css" %}{% endblock %}

{% block body %}
  {% include "links/sections/header.html" %}
  <main>
    {% if error %}<p class="notice" role="alert">{{ error }}</p>{% endif %}
    {% if payment %}{% include "links/sections/payment.html" %}{% endif %}
    {% include "links/sections/summary.html" %}
    {% if state == "completed" %}{% include "links/sections/rating.html" %}{% endif %}
    {% if totals %}{% include "links/sections/items.html" %}{% endif %}
    {% include "links/sections/details.html" %}
    {% if is_quote %}{% include "links/sections/decision.html" %}{% endif %}
  </main>
  {% include "links/sections/footer.html" %}
{% endblock %}
