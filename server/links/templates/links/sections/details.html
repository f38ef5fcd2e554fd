{% if notes %}
  <section>
    <h2 class="label">{{ texts.notes }}</h2>
    <p class="card">{{ notes|linebreaksbr }}</p>
  </section>
{% endif %}
{% if photos %}
  <section>
    <h2 class="label">{{ texts.photos }}</h2>
    <div class="photos">
      {% for photo in photos %}
        <a href="{{ link_path }}/files/{{ photo.id }}">
          <img src="{{ link_path }}/files/{{ photo.id }}/thumbnail" alt="{{ texts.photo }} {{ forloop.counter }}" loading="lazy">
        </a>
      {% endfor %}
    </div>
  </section>
{% endif %}
{% if files %}
  <section>
    <h2 class="label">{{ texts.files }}</h2>
    <ul class="card rows">
      {% for file in files %}
        <li><a href="{{ link_path }}/files/{{ file.id }}">{% firstof file.name texts.file %}</a></li>
      {% endfor %}
    </ul>
  </section>
{% endif %}
{% if checklist %}
  <section>
    <h2 class="label">{{ texts.checklist }}</h2>
    <ul class="card rows">
      {% for entry in checklist %}
        <li>
          <p>{{ entry.item }}{% if entry.note %}<small>{{ entry.note }}</small>{% endif %}</p>
          <span class="badge {{ entry.state }}">{{ entry.label }}</span>
        </li>
      {% endfor %}
    </ul>
  </section>
{% endif %}
{% if terms and totals %}
  <section>
    <h2 class="label">{{ texts.terms }}</h2>
    <ul class="card rows">
      {% for name, text in terms.items %}
        <li><p>{{ name }}<small>{{ text|linebreaksbr }}</small></p></li>
      {% endfor %}
    </ul>
  </section>
{% endif %}
