{% for group in item_groups %}
  <section>
    <h2 class="label">{{ group.title }}</h2>
    <ul class="card rows">
      {% for line in group.lines %}
        <li><p>{{ line.name }}<small>{{ line.detail }}</small></p><b>{% firstof line.total texts.price_missing %}</b></li>
      {% endfor %}
    </ul>
  </section>
{% endfor %}
<dl class="card totals">
  {% if totals.discount %}
    <div class="muted"><dt>{{ texts.subtotal }}</dt><dd>{{ totals.subtotal }}</dd></div>
    <div class="muted"><dt>{{ texts.discount }}</dt><dd>{{ totals.discount }}</dd></div>
  {% endif %}
  <div><dt>{{ texts.total }}</dt><dd>{{ totals.total }}</dd></div>
</dl>
{% if totals.is_partial %}<p class="notice">{{ texts.partial_total }}</p>{% endif %}
