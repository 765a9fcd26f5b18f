{% extends "emails/base.html" %}
{% import "emails/components.html" as ui %}
{% block content %}
{{ ui.title(t("reminders.email.title" if rows|length == 1 else "reminders.email.title_for_several")) }}
<div style="height:8px"></div>
{% for row in rows %}
{{ ui.date_row(**row) }}
{% endfor %}
{{ ui.button(t("reminders.email.open"), app_url) }}
{% endblock %}
{% block footer %}{{ t("reminders.email.footer") }}{% endblock %}
