{% extends "emails/base.html" %}
{% import "emails/components.html" as ui %}
{% block content %}
{{ ui.title(subject) }}
{{ ui.paragraph(body) }}
{% endblock %}
{% block footer %}{{ t("reminders.test.footer") }}{% endblock %}
