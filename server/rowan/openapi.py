"""`python -m rowan.openapi` prints the OpenAPI document that the app's client is generated from."""

import json

from rowan.main import create_api

if __name__ == "__main__":
    print(json.dumps(create_api().openapi(), indent=2))
