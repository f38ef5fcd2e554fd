<div class="stack">
  <small>{{ texts.payment.instructions }}</small>
  <img class="qr-code" src="{{ payment.qr_code_uri }}" alt="{{ texts.payment.qr_code }}">
  <button id="copy" class="button{% if not is_quote %} primary{% endif %}" data-copied="{{ texts.payment.copied }}" aria-live="polite" hidden>{{ texts.payment.copy }}</button>
  <code id="br-code" translate="no">{{ payment.br_code }}</code>
</div>
{# Without JavaScript or a clipboard the button stays hidden, and one tap selects the code. #}
<script nonce="{{ nonce }}">
  const button = document.getElementById("copy");
  const code = document.getElementById("br-code");
  button.hidden = !navigator.clipboard;
  button.onclick = async () => {
    getSelection().selectAllChildren(code);
    await navigator.clipboard.writeText(code.textContent);
    button.textContent = button.dataset.copied;
  };
</script>
