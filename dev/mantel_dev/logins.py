"""The demo logins, which the app's dev entry also reads."""

import json

from mantel_dev.settings import DEV_DIRECTORY

_logins = json.loads((DEV_DIRECTORY / "demoLogins.json").read_text(encoding="utf-8"))

PASSWORD: str = _logins["password"]
DEMO_EMAILS: dict[str, str] = _logins["emails"]
