#!/usr/bin/env bash
# Runs a command beside a throwaway server of Debian's PostgreSQL, named by TEST_DATABASE_URL.
# With --quick first, it does not wait for the disk and checks passwords cheaply. That suits tests,
# which never stop it and connect thousands of times, but it would flatter the benchmark.
settings=(-o fsync=on)
auth=scram-sha-256
if [ "$1" = --quick ]; then
  shift
  settings=(-o fsync=off -o full_page_writes=off -o wal_level=minimal -o max_wal_senders=0)
  auth=md5
fi
exec pg_virtualenv -t -i "--encoding=UTF8 --locale=C.UTF-8 --auth-local=peer --auth-host=$auth" \
  -o password_encryption=$auth -o max_connections=200 "${settings[@]}" \
  bash -c 'TEST_DATABASE_URL="postgres://$PGUSER:$PGPASSWORD@127.0.0.1:$PGPORT/postgres" exec "$@"' \
  with-postgres "$@"
