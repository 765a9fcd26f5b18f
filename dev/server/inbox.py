"""A web page and a JSON list of the messages in an SmtpSink."""

from pathlib import Path

from fastapi import FastAPI
from fastapi.responses import HTMLResponse
from jinja2 import Template

from dev.server.loopback_server import LoopbackServer
from dev.server.smtp_sink import SmtpSink

PAGE_MESSAGE_COUNT = 50

_page_source = Path(__file__).with_name("inbox.html").read_text(encoding="utf-8")
_page: Template = Template(_page_source, autoescape=True)


def create_inbox_server(sink: SmtpSink, port: int | None = None) -> LoopbackServer:
    app = FastAPI(openapi_url=None)

    @app.get("/", response_class=HTMLResponse)
    def show_inbox() -> str:
        return _page.render(emails=sink.messages[::-1][:PAGE_MESSAGE_COUNT])

    @app.get("/messages")
    def list_messages(to: str | None = None) -> list[dict[str, str]]:
        emails = sink.messages if to is None else sink.get_messages_to(to)
        return [
            {"to": email.to, "subject": email.subject, "text": email.text, "html": email.html}
            for email in reversed(emails)
        ]

    return LoopbackServer(app, port)
