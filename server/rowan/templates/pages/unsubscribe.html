{% extends "pages/base.html" %}
{% block title %}{{ t(text_key ~ ".title") }}{% endblock %}
{% block content %}
<p>{{ t(text_key ~ ".message") }}</p>
{% if has_form %}
<form method="post"><button class="button">{{ t("email.unsubscribe") }}</button></form>
{% endif %}
{% endblock %}
