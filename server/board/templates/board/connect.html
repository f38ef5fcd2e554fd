{% extends "board/base.html" %}
{% block body %}
<form id="code-form" class="message" method="post">
  <svg class="emblem in_progress" viewBox="0 0 24 24" aria-hidden="true"><rect x="6" y="7" width="12" height="8" rx="1.5"/><path d="M9.5 17.5h5"/></svg>
  <h1>{{ texts.connect.title }}</h1>
  <p class="muted">{{ texts.connect.message }}</p>
  <input name="code" type="tel" value="{{ typed_code }}" aria-label="{{ texts.connect.label }}" placeholder="0000 0000 0000" maxlength="20" autocomplete="off" autofocus required>
  {% if error %}<p class="error" role="alert">{{ error }}</p>{% endif %}
  <button>{{ texts.connect.action }}</button>
</form>
{% if not is_submitted %}
{# A shared link has the code in its fragment, which reaches no server log. #}
<script nonce="{{ nonce }}">
  if (/^#\d+$/.test(location.hash)) {
    document.forms[0].code.value = location.hash.slice(1);
    document.forms[0].submit();
  }
</script>
{% endif %}
{% endblock %}
