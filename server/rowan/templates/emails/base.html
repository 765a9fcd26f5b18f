<!DOCTYPE html>
<html lang="{{ locale }}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>{{ subject }}</title>
<style>
@media (prefers-color-scheme: dark) {
  .page { background: #1A1C19 !important; }
  .card { background: #272A26 !important; border-color: #383C36 !important; }
  .text { color: #F1F0EA !important; }
  .muted { color: #AEB5AB !important; }
  .link { color: #9DBEBB !important; }
}
</style>
</head>
<body class="page" style="margin:0;background:#FDFBF7">
<table role="presentation" class="page" width="100%" cellpadding="0" cellspacing="0" style="background:#FDFBF7">
<tr><td align="center" style="padding:28px 16px">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:520px;table-layout:fixed;overflow-wrap:break-word;font-family:Onest,-apple-system,'Segoe UI',Roboto,Arial,sans-serif;text-align:left">
<tr><td style="padding:0 8px 16px">
{# The logo is drawn with table cells: mail clients block SVG and remote images. #}
<table role="presentation" cellpadding="0" cellspacing="0">
<tr>
<td width="34" align="center">
<table role="presentation" cellpadding="0" cellspacing="1">
<tr>
<td><div style="width:14px;height:12px;border-radius:0 12px;background:#9DBEBB"></div></td>
<td><div style="width:14px;height:12px;border-radius:12px 0;background:#46706C"></div></td>
</tr>
<tr>
<td align="right"><div style="width:11px;height:11px;border-radius:50%;background:#D9694F"></div></td>
<td align="left"><div style="width:11px;height:11px;border-radius:50%;background:#A8435A"></div></td>
</tr>
<tr><td colspan="2" align="center"><div style="width:10px;height:10px;margin-top:-2px;border-radius:50%;background:#F4ACB7"></div></td></tr>
</table>
</td>
<td class="text" style="padding-left:8px;font:600 24px/28px 'Playfair Display',Georgia,serif;color:#2D3648">Rowan</td>
</tr>
</table>
</td></tr>
<tr><td class="card" style="padding:28px 24px;border:1px solid #E9E3DA;border-radius:24px;background:#FFFFFF">
{% block content %}{% endblock %}
</td></tr>
<tr><td class="muted" style="padding:20px 8px 0;font-size:13px;line-height:20px;color:#5C635C">
<div>{% block footer %}{% endblock %}</div>
{% if unsubscribe_url %}
<a class="link" href="{{ unsubscribe_url }}" style="color:#46706C">{{ t("email.unsubscribe") }}</a>
{% endif %}
<div style="padding-top:12px">{{ t("email.tagline") }}</div>
</td></tr>
</table>
</td></tr>
</table>
</body>
</html>
