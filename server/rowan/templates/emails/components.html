{# Mail clients drop most style sheets, so styles are inline. Classes serve dark mode only. #}
{% set serif = "'Playfair Display',Georgia,serif" %}
{% set tints = {
  "birthday": "#FFE8DA",
  "anniversary": "#FCE4E9",
  "holiday": "#E0ECF3",
  "event": "#E3EDE9",
  "remembrance": "#F1EADF",
} %}

{% macro title(text) %}
<h1 class="text" style="margin:0 0 12px;font:600 28px/34px {{ serif }};color:#2D3648">{{ text }}</h1>
{% endmacro %}

{% macro section_title(text) %}
<h2 class="text" style="margin:24px 0 12px;font:600 21px/28px {{ serif }};color:#2D3648">{{ text }}</h2>
{% endmacro %}

{% macro paragraph(text) %}
<p class="muted" style="margin:0 0 16px;font-size:16px;line-height:24px;color:#5C635C">{{ text }}</p>
{% endmacro %}

{% macro button(label, url) %}
<p style="margin:20px 0 0"><a href="{{ url }}" style="display:inline-block;padding:14px 28px;border-radius:999px;background:#46706C;color:#FFFFFF;font-size:16px;line-height:20px;font-weight:600;text-decoration:none">{{ label }}</a></p>
{% endmacro %}

{# A row with a calendar tile. `kind` is a DateKind. #}
{% macro date_row(kind, day, month, heading, detail) %}
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin:0 0 14px;table-layout:fixed">
<tr>
<td width="72" valign="top">
<div style="width:58px;padding:8px 0;border-radius:18px;background:{{ tints[kind] }};color:#2D3648;text-align:center">
<div style="font-size:22px;line-height:26px;font-weight:600">{{ day }}</div>
<div style="font-size:12px;line-height:16px;letter-spacing:.5px;text-transform:uppercase">{{ month }}</div>
</div>
</td>
<td valign="middle">
<div class="text" style="font-size:17px;line-height:24px;font-weight:600;color:#2D3648">{{ heading }}</div>
<div class="muted" style="font-size:14px;line-height:20px;color:#5C635C">{{ detail }}</div>
</td>
</tr>
</table>
{% endmacro %}
