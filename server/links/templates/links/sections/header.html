<header>
  {% if logo_path %}
    <img class="logo" src="{{ logo_path }}" alt="">
  {% elif business.initials %}
    <span class="monogram" aria-hidden="true">{{ business.initials }}</span>
  {% endif %}
  <div>
    <strong>{% firstof business.name title %}</strong>
    {% if business.name and title %}<small>{{ title }}</small>{% endif %}
  </div>
</header>
