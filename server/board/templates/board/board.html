{% extends "board/base.html" %}
{% block board %}
<header class="masthead">
  {% if logo_id %}<img class="logo" src="/board/logo/{{ logo_id }}" alt="">{% else %}<span class="logo">{{ initials }}</span>{% endif %}
  <div class="grow"><h1 class="clipped">{{ title }}</h1><p class="muted">{{ date|capfirst }}</p></div>
  <p class="freshness"><span class="muted">{{ texts.updated }}</span><strong>{{ time }}</strong></p>
  <p class="stale-notice" role="alert">{{ stale_notice }}</p>
</header>
<main class="columns">
  {% for column in columns %}
  <section class="column{% if not column.size %} empty{% endif %}" aria-label="{{ column.title }}">
    <header class="line"><h2 class="grow two-lines">{{ column.title }}</h2><span class="count">{{ column.size }}</span></header>
    <ol class="orders">
      {% for card in column.cards %}
      <li class="order {{ card.status }}">
        <div class="line"><h3 class="grow two-lines">{{ card.title }}</h3><span class="number">#{{ card.number }}</span></div>
        <div class="line">
          {% if card.plate %}<span class="plate">{{ card.plate }}</span>{% endif %}
          <span class="customer grow clipped">{{ card.customer }}</span>
          {% if column.shows_status %}<span class="status">{{ card.status_name }}</span>{% endif %}
        </div>
        {% if card.work %}<p class="detail two-lines muted">{{ card.work }}</p>{% endif %}
        <div class="detail line wrapping">
          {% if column.shows_status %}<span class="badge">{{ card.status_name }}</span>{% endif %}
          <span class="age muted">{{ card.age }}</span>
          {% if card.assignee %}<span class="assignee clipped"><svg viewBox="0 0 24 24" aria-hidden="true"><circle cx="12" cy="7" r="5"/><path d="M2 23a10 9 0 0 1 20 0z"/></svg>{{ card.assignee }}</span>{% endif %}
        </div>
      </li>
      {% empty %}
      <li class="vacant">{{ texts.empty_column }}</li>
      {% endfor %}
    </ol>
    <footer class="line muted"><span class="pager"></span><span>{{ column.omitted }}</span></footer>
  </section>
  {% empty %}
  <div class="message">
    <svg class="emblem completed" viewBox="0 0 24 24" aria-hidden="true"><path d="m7 12.5 3.5 3.5 6.5-7.5"/></svg>
    <h2>{{ texts.empty.title }}</h2><p class="muted">{{ texts.empty.message }}</p>
  </div>
  {% endfor %}
</main>
<footer id="column-pager" class="pager"></footer>
{% endblock %}
