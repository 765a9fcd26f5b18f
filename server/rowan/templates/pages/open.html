{% extends "pages/base.html" %}
{% block title %}{{ t("app_links.title") }}{% endblock %}
{% block content %}
<p>{{ t("app_links.message") }}</p>
<a class="button" href="{{ deep_link }}">{{ t("app_links.open") }}</a>
{% if app_store_url %}
<a class="button secondary" href="{{ app_store_url }}">{{ t("join.app_store") }}</a>
{% endif %}
{% if play_store_url %}
<a class="button secondary" href="{{ play_store_url }}">{{ t("join.play_store") }}</a>
{% endif %}
{% endblock %}
