"""Renders the e-mails and public pages in rowan/templates/."""

from functools import partial

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from rowan.domain.enums import Locale
from rowan.gateways.email import OutgoingEmail
from rowan.translation import translate

_environment = Environment(
    loader=PackageLoader("rowan"),
    autoescape=select_autoescape(["html"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
    auto_reload=False,
)


def render_template(template_name: str, locale: Locale, /, **context: object) -> str:
    """Templates also receive `locale` and `t(key, count=None, **values)`."""
    template = _environment.get_template(template_name)
    return template.render(locale=locale, t=partial(translate, locale), **context)


def render_email(
    template_name: str,
    locale: Locale,
    /,
    *,
    to: str,
    subject: str,
    unsubscribe_url: str | None = None,
    **context: object,
) -> OutgoingEmail:
    """Render emails/<template_name>.txt and emails/<template_name>.html."""
    context.update(subject=subject, unsubscribe_url=unsubscribe_url)
    return OutgoingEmail(
        to=to,
        subject=subject,
        text=render_template(f"emails/{template_name}.txt", locale, **context),
        html=render_template(f"emails/{template_name}.html", locale, **context),
        unsubscribe_url=unsubscribe_url,
    )
