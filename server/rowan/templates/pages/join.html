{% extends "pages/base.html" %}
{% block title %}{{ t("join.title") }}{% endblock %}
{% block content %}
<p>{{ t("join.introduction") }}</p>
<a class="button" href="rowan://join/{{ token | urlencode }}">{{ t("join.open_app") }}</a>
<p style="margin: 24px 0 12px">{{ t("join.instructions") }}</p>
<button class="button secondary" id="copy" data-copied="{{ t('join.copied') }}" aria-live="polite">{{ t("join.copy") }}</button>
{% if app_store_url %}
<a class="button secondary" href="{{ app_store_url }}">{{ t("join.app_store") }}</a>
{% endif %}
{% if play_store_url %}
<a class="button secondary" href="{{ play_store_url }}">{{ t("join.play_store") }}</a>
{% endif %}
<p id="invite-url" style="font-size: 14px; user-select: all">{{ invite_url }}</p>
<script>
  const copyButton = document.getElementById("copy");
  const inviteUrl = document.getElementById("invite-url");
  copyButton.addEventListener("click", async () => {
    // The selection lets the user copy by hand where the browser denies clipboard access.
    getSelection().selectAllChildren(inviteUrl);
    await navigator.clipboard.writeText(inviteUrl.textContent);
    copyButton.textContent = copyButton.dataset.copied;
  });
</script>
{% endblock %}
