<form id="decision" method="post" action="{{ link_path }}/approve">
  <h2 class="label">{{ texts.decision.title }}</h2>
  <input type="hidden" name="revision" value="{{ revision }}">
  <div class="card">{% include "links/sections/comment_field.html" %}</div>
</form>
{# Outside the form, because a sticky element stays within its parent. #}
<div class="pinned"><button class="button primary" form="decision">{{ texts.decision.approve }}</button></div>
<button class="button" form="decision" formaction="{{ link_path }}/reject">{{ texts.decision.reject }}</button>
