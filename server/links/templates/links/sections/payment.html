{% if payment.is_pending %}
  <section class="card stack centered">
    <div>
      <h2>{% if payment.is_reported %}{{ texts.payment.reported_title }}{% else %}{{ texts.payment.title }}{% endif %}</h2>
      <p class="amount">{{ payment.amount }}</p>
    </div>
    {% if payment.is_reported %}
      <p class="muted">{{ texts.payment.reported }}</p>
      <details>
        <summary>{{ texts.payment.show_code }}</summary>
        {% include "links/sections/pix_code.html" %}
      </details>
    {% else %}
      {% include "links/sections/pix_code.html" %}
      <form method="post" action="{{ link_path }}/paid">
        <input type="hidden" name="payment_request_id" value="{{ payment.request_id }}">
        <button class="button">{{ texts.payment.report }}</button>
      </form>
    {% endif %}
  </section>
{% else %}
  <p class="notice ok">{{ texts.payment.confirmed }}: {{ payment.amount }}</p>
{% endif %}
