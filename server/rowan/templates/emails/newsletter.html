{% extends "emails/base.html" %}
{% import "emails/components.html" as ui %}

{% block content %}
<div style="padding:24px 20px;border-radius:20px;background:{{ ui.tints.event }};color:#2D3648;text-align:center">
<div style="font-size:12px;line-height:18px;font-weight:600;letter-spacing:1px;text-transform:uppercase;color:#46706C">{{ circle_name }}</div>
<h1 style="margin:6px 0 10px;font:600 34px/40px {{ ui.serif }};font-variant-numeric:lining-nums">{{ title }}</h1>
<div style="font-size:14px;line-height:21px;color:#5C635C">
{% for item in contents %}
<span style="white-space:nowrap">{{ item }}{{ "," if not loop.last else "" }}</span>
{% endfor %}
</div>
</div>

{% if issue.birthdays %}
{{ ui.section_title(t("newsletter.birthdays")) }}
{% for birthday in issue.birthdays %}
{{ ui.date_row("birthday", birthday.date.day, short_month, birthday.label, birthday.detail) }}
{% endfor %}
{% if issue.birthday_count > issue.birthdays | length %}
{{ ui.paragraph(t("newsletter.more", issue.birthday_count - issue.birthdays | length)) }}
{% endif %}
{% endif %}

{% if issue.stories %}
{{ ui.section_title(t("newsletter.stories")) }}
{% for story in issue.stories %}
<div class="card" style="margin:0 0 12px;padding:16px 18px;border:1px solid #E9E3DA;border-radius:20px">
<div class="muted" style="font-size:12px;line-height:18px;font-weight:600;letter-spacing:1px;text-transform:uppercase;color:#5C635C">{{ t("newsletter.author", name=story.author_name) if story.author_name else t("newsletter.former_member") }}</div>
<h3 class="text" style="margin:4px 0 6px;font:600 19px/26px {{ ui.serif }};color:#2D3648">{{ story.title }}</h3>
<p class="muted" style="margin:0 0 10px;font-size:15px;line-height:23px;color:#5C635C">{{ story.excerpt }}</p>
<a class="link" href="{{ story_urls[story.id] }}" style="font-size:15px;line-height:20px;font-weight:600;color:#46706C;text-decoration:none">{{ t("newsletter.read_story") }} →</a>
</div>
{% endfor %}
{% if issue.story_count > issue.stories | length %}
{{ ui.paragraph(t("newsletter.more", issue.story_count - issue.stories | length)) }}
{% endif %}
{% endif %}

{% if issue.quiz %}
{{ ui.section_title(t("newsletter.quiz.title")) }}
{% for question in issue.quiz %}
<div style="margin:0 0 12px;padding:16px 18px 10px;border-radius:20px;background:{{ loop.cycle(ui.tints.holiday, ui.tints.anniversary, ui.tints.remembrance) }};color:#2D3648">
<div style="font-size:12px;line-height:18px;font-weight:600;letter-spacing:1px;text-transform:uppercase;color:#5C635C">{{ t("newsletter.quiz.number", loop.index) }}</div>
<h3 style="margin:4px 0 12px;font:600 19px/26px {{ ui.serif }}">{{ question.question }}</h3>
{% for option in question.options %}
<a href="{{ issue_url }}" style="display:inline-block;margin:0 4px 8px 0;padding:8px 14px;border-radius:18px;background:#FFFFFF;color:#2D3648;font-size:15px;line-height:20px;text-decoration:none">{{ option }}</a>
{% endfor %}
</div>
{% endfor %}
{% endif %}

<div style="text-align:center">
{{ ui.button(t("newsletter.play_quiz" if issue.quiz else "newsletter.open_issue"), issue_url) }}
</div>
{% endblock %}

{% block footer %}
{{ t("newsletter.footer", circle=circle_name) }}
{% endblock %}
