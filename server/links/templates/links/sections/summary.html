<section class="card stack summary">
  <div>
    {% if state == "approved" or state == "completed" %}
      <svg class="symbol ok" viewBox="0 0 24 24" aria-hidden="true"><path d="m4 13 5 5L20 7"/></svg>
    {% endif %}
    <h1>{{ headline.title }}</h1>
    <p class="muted">{{ headline.message }}</p>
  </div>
  {% if rejection_comment %}<blockquote>{{ rejection_comment|linebreaksbr }}</blockquote>{% endif %}
  <ol class="steps {{ state }}" aria-label="{{ texts.progress }}">
    {% for step in steps %}
      <li{% if step.is_reached %} class="reached"{% endif %}{% if step.is_current %} aria-current="step"{% endif %}>
        <span>{{ step.label }}</span>
        {% if step.date %}<small>{{ step.date }}</small>{% endif %}
      </li>
    {% endfor %}
  </ol>
  {% if is_quote %}
    <div>
      <p class="label">{{ texts.total }}</p>
      <p class="amount">{{ totals.total }}</p>
      {% if totals.is_partial %}<small>{{ texts.partial_total }}</small>{% endif %}
      {% if validity %}<small>{{ validity }}</small>{% endif %}
    </div>
  {% endif %}
  {% if customer_name or asset %}
    <dl class="parties">
      {% if customer_name %}<div><dt>{{ texts.customer }}</dt><dd>{{ customer_name }}</dd></div>{% endif %}
      {% if asset %}
        <div>
          <dt>{{ asset.kind }}</dt>
          <dd>{{ asset.label }} {% if asset.plate %}<span class="plate">{{ asset.plate }}</span>{% endif %}
            {% if asset.serial %}<small>{{ asset.serial }}</small>{% endif %}
          </dd>
        </div>
      {% endif %}
    </dl>
  {% endif %}
</section>
