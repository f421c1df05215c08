#!/usr/bin/env bash
# Runs a command beside a throwaway server of Debian's PostgreSQL, named by TEST_DATABASE_URL.
# pg_virtualenv turns fsync off unless told, which would flatter the benchmark.
exec pg_virtualenv -t -i '--encoding=UTF8 --locale=C.UTF-8' -o fsync=on -o max_connections=200 \
  bash -c 'TEST_DATABASE_URL="postgres://$PGUSER:$PGPASSWORD@127.0.0.1:$PGPORT/postgres" exec "$@"' \
  with-postgres "$@"
