"""Writes the OpenAPI document to standard output: `python -m lunchbell.openapi`."""

import json

from lunchbell.app import create_api

if __name__ == "__main__":
    print(json.dumps(create_api().openapi(), indent=2))
