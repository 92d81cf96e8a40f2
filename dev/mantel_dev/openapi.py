"""Prints the API's OpenAPI document."""

import json

from mantel_dev.asgi import app

if __name__ == "__main__":
    print(json.dumps(app.openapi(), indent=2))
