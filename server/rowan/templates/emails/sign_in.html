{% extends "emails/base.html" %}
{% import "emails/components.html" as ui %}
{% block content %}
{{ ui.title(t("email.sign_in.title")) }}
{{ ui.paragraph(t("email.sign_in.instruction")) }}
<div style="padding:20px 0;border-radius:18px;background:#E3EDE9;color:#2D3648;font-size:36px;line-height:40px;font-weight:600;letter-spacing:8px;text-align:center">{{ code }}</div>
{% endblock %}
{% block footer %}{{ t("email.sign_in.footer") }}{% endblock %}
