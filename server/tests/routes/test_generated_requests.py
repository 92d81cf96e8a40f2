import json

import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from benchmarks.samples import SAMPLES

EXTREME_VALUES = ["a\x00b", "\ud800", "", 10**30, -1, 1e308, None, [], "0001-01-01", "9999-12-31"]


def replace_each_value(value, replacement):
    """Yield copies of a JSON `value`, each with one nested value replaced."""
    yield replacement
    if isinstance(value, dict):
        for key, child in value.items():
            yield from (value | {key: copy} for copy in replace_each_value(child, replacement))
    elif isinstance(value, list) and value:
        yield from ([copy, *value[1:]] for copy in replace_each_value(value[0], replacement))


@pytest.fixture(scope="module")
def schema(app):
    return schemathesis.openapi.from_dict(app.openapi())


@pytest.mark.parametrize("route", SAMPLES)
def test_generated_requests_cause_no_server_error(route, schema, live_url, create_context):
    method, path = route.split()
    context = create_context()
    headers = context.build_headers(SAMPLES[route](context).caller)
    strategies = [
        schema[path][method].as_strategy(generation_mode=mode)
        for mode in schemathesis.GenerationMode
    ]

    @settings(max_examples=20, suppress_health_check=list(HealthCheck))
    @given(st.one_of(strategies))
    def check_status(case):
        assert case.call(base_url=live_url, headers=headers).status_code < 500

    check_status()


@pytest.mark.parametrize("extreme_value", EXTREME_VALUES, ids=ascii)
def test_extreme_value_in_any_body_field_causes_no_server_error(
    extreme_value, create_context, anonymous_client
):
    context = create_context()

    for route, build_sample in SAMPLES.items():
        sample = build_sample(context)
        headers = context.build_headers(sample.caller) | {"Content-Type": "application/json"}
        for body in replace_each_value(sample.json, extreme_value):
            response = anonymous_client.request(
                route.split()[0], sample.url, content=json.dumps(body), headers=headers
            )
            assert response.status_code < 500, (route, body)
