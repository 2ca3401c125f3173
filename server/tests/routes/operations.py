"""The operations of the OpenAPI file, and the requests that the tests send to them."""

import json
import re
from dataclasses import dataclass, field
from urllib.parse import quote

from dev.databases import SERVER_DIRECTORY
from tests.routes.expectations import EXPECTATIONS

OPENAPI = json.loads((SERVER_DIRECTORY / "openapi.json").read_text(encoding="utf-8"))


def encode_url_part(value):
    return quote(str(value), safe="", errors="surrogatepass")


def fill_placeholders(template, values):
    text = re.sub(r"\{(\w+)}", lambda match: str(values[match[1]]), json.dumps(template))
    return json.loads(text)


@dataclass(frozen=True)
class Request:
    operation: "Operation"
    path_values: dict
    body: object
    query: dict = field(default_factory=dict)

    def send(self, client, token):
        path_values = {name: encode_url_part(value) for name, value in self.path_values.items()}
        query = "&".join(f"{name}={encode_url_part(value)}" for name, value in self.query.items())
        url = f"{self.operation.path.format_map(path_values)}?{query}"
        headers = {"Authorization": f"Bearer {token}"} if token else {}
        if file := self.operation.expectation.file:
            fields = {
                name: str(value).encode(errors="surrogatepass")
                for name, value in (self.body or {}).items()
            }
            options = {"files": {"file": file}, "data": fields}
        elif self.body is not None:
            # Unlike the client's encoder, this one writes NaN and lone surrogates.
            options = {"content": json.dumps(self.body)}
            headers["Content-Type"] = "application/json"
        else:
            options = {}
        return client.request(self.operation.method, url, headers=headers, **options)


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: dict

    @property
    def id(self):
        return self.definition["operationId"]

    @property
    def expectation(self):
        return EXPECTATIONS[self.id]

    @property
    def success_status(self):
        return int(min(self.definition["responses"]))

    @property
    def body_schema(self):
        contents = self.definition.get("requestBody", {}).get("content", {})
        return next((content["schema"] for content in contents.values()), None)

    def get_parameter_schemas(self, location):
        parameters = self.definition.get("parameters", [])
        return {item["name"]: item["schema"] for item in parameters if item["in"] == location}

    def build_request(self, values):
        """Return the request that succeeds on the sample with these `values`."""
        path_values = values | fill_placeholders(self.expectation.path_values, values)
        return Request(
            self,
            {name: path_values[name] for name in self.get_parameter_schemas("path")},
            fill_placeholders(self.expectation.body, values),
        )


OPERATIONS = [
    Operation(method.upper(), path, definition)
    for path, definitions in OPENAPI["paths"].items()
    for method, definition in definitions.items()
]
