from dev.server.control_routes import sign_in_without_code
from rowan.context import AppContext


def seed_demo_data(context: AppContext) -> None:
    for email in ("anna@example.com", "olga@example.com"):
        sign_in_without_code(context, email)
