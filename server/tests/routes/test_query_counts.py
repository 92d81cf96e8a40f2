from sqlalchemy import event

from benchmarks.samples import SAMPLES


def test_query_count_of_every_route_is_independent_of_its_rows(
    services, create_context, send_sample
):
    statements = []

    def record_statement(_connection, statement, *_arguments):
        statements.append(statement)

    def count_queries(context, route):
        sample = SAMPLES[route](context)
        headers = context.build_headers(sample.caller)
        statements.clear()
        send_sample(route, sample, headers).raise_for_status()
        return len(statements)

    contexts = [create_context(), create_context(classroom_count=4, classroom_size=30)]
    event.listen(services.database.engine, "before_execute", record_statement)
    try:
        small_counts, large_counts = (
            {route: count_queries(context, route) for route in SAMPLES} for context in contexts
        )
    finally:
        event.remove(services.database.engine, "before_execute", record_statement)

    assert small_counts["GET /me"] == 2
    assert large_counts == small_counts
