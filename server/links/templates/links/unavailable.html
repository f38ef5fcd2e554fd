{% extends "links/base.html" %}

{% block title %}{{ headline.title }}{% endblock %}

{% block styles %}{% include "links/order.css" %}{% endblock %}

{% block body %}
  {% if business.name %}{% include "links/sections/header.html" %}{% endif %}
  <main class="card centered unavailable">
    <svg class="symbol" viewBox="0 0 24 24" aria-hidden="true"><path d="M9 7H7a5 5 0 0 0 0 10h2m6-10h2a5 5 0 0 1 0 10h-2"/></svg>
    <h1>{{ headline.title }}</h1>
    <p class="muted">{{ headline.message }}</p>
  </main>
  {% if business %}{% include "links/sections/footer.html" %}{% endif %}
{% endblock %}
