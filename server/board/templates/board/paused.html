{% extends "board/base.html" %}
{% block board %}
<main class="message">
  <svg class="emblem" viewBox="0 0 24 24" aria-hidden="true"><path d="M9.5 8v8m5-8v8"/></svg>
  <h1>{{ texts.paused.title }}</h1><p class="muted">{{ texts.paused.message }}</p>
</main>
{% endblock %}
