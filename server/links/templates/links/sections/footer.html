<footer>
  <strong>{{ business.name }}</strong>
  {% if business.tax_id %}<small>{{ business.tax_id }}</small>{% endif %}
  {% if business.address %}<small>{{ business.address }}</small>{% endif %}
  {% if business.phone %}<small>{{ business.phone }}</small>{% endif %}
  {% if business.email %}<small>{{ business.email }}</small>{% endif %}
  {% if business.e164_phone %}
    <div class="contact">
      <a class="button" rel="noreferrer" href="https://wa.me/{{ business.e164_phone|cut:'+' }}">WhatsApp</a>
      <a class="button" href="tel:{{ business.e164_phone }}">{{ texts.call }}</a>
    </div>
  {% endif %}
  {% if not business.has_own_brand %}<small>{{ texts.made_with }}</small>{% endif %}
</footer>
