from django.db import connection


def execute_sql(statement, parameters=None):
    with connection.cursor() as cursor:
        cursor.execute(statement, parameters)
