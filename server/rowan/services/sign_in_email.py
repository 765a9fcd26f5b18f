from rowan.domain.enums import Locale
from rowan.gateways.email import OutgoingEmail
from rowan.services.rendering import render_email
from rowan.translation import translate


def build_sign_in_email(address: str, code: str, locale: Locale) -> OutgoingEmail:
    subject = translate(locale, "email.sign_in.subject", code=code)
    return render_email("sign_in", locale, to=address, subject=subject, code=code)
