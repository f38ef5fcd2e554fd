from django.db import connection


def release_database_connection() -> None:
    """Returns this thread's connection to the pool; Django takes another at the next query.

    Call it before slow work that needs no database, so that such requests cannot drain the pool.
    """
    if not connection.in_atomic_block:
        connection.close()
