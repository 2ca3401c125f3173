from sqlalchemy import event


def count_queries(server, send_request):
    """Return how many SQL statements `send_request()` causes."""
    statements = []

    def record_statement(connection, cursor, statement, *_):
        statements.append(statement)

    engine = server.runtime.engine.sync_engine
    event.listen(engine, "before_cursor_execute", record_statement)
    try:
        send_request()
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)
    return len(statements)
