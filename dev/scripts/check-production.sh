#!/bin/bash
# Runs the commands of docs/deployment.md under the production settings, from a copy of server/
# without dev/. It creates a database beside DATABASE_URL's, starts its own Redis, and removes both.
set -euo pipefail
cd "$(dirname "$0")/../.."

PATH="$PWD/server/.venv/bin:$PATH"
work_directory=$(mktemp -d)
process_ids=()
database_name="tributary_production_check_$$"
public_host=partners.example.com

build_database_url() {
  sed -E "s#^([^/]*//[^/]*)/[^?]*#\1/$1#" <<<"${DATABASE_URL:-postgres:///tributary_dev}"
}

find_free_port() {
  python -c 'import socket; print(socket.create_server(("127.0.0.1", 0)).getsockname()[1])'
}

read_json_key() {
  python -c 'import json, sys; print(json.load(sys.stdin)[sys.argv[1]])' "$1"
}

clean_up() {
  local exit_code=$? index
  for ((index = ${#process_ids[@]} - 1; index >= 0; index--)); do
    kill "${process_ids[index]}" 2>/dev/null && wait "${process_ids[index]}" || true
  done
  if ((exit_code != 0)); then
    tail -n 20 "$work_directory"/*.log >&2 || true
  fi
  psql -q "$(build_database_url postgres)" -c "DROP DATABASE IF EXISTS $database_name WITH (FORCE)"
  rm -rf "$work_directory"
}
trap clean_up EXIT

api_port=$(find_free_port)
redis_port=$(find_free_port)
test_email=$(read_json_key operatorEmail <dev/testLogins.json)
test_password=$(read_json_key password <dev/testLogins.json)
# `env -i` drops the caller's variables, except those with which libpq finds PostgreSQL.
production_env=(
  env -i "PATH=$PATH" "HOME=$HOME"
  "DATABASE_URL=$(build_database_url "$database_name")"
  "EMAIL_URL=dummymail://"
  "DEFAULT_FROM_EMAIL=partners@example.com"
  "JWT_SIGNING_KEY=$(openssl rand -hex 32)"
  "LANDING_URL=https://broker.example/"
  "PUBLIC_URL=https://$public_host"
  "REDIS_URL=redis://127.0.0.1:$redis_port/0"
  "SECRET_KEY=$(openssl rand -hex 32)"
  "TRUSTED_PROXY_COUNT=1"
)
for name in ${!PG@}; do production_env+=("$name=${!name}"); done

start_process() {
  local name=$1
  shift
  "${production_env[@]}" "$@" >"$work_directory/$name.log" 2>&1 &
  process_ids+=($!)
}

assert_equal() {
  local description=$1 expected=$2 actual=$3
  if [[ $actual != "$expected" ]]; then
    echo "FAIL $description: expected '$expected', got '$actual'" >&2
    exit 1
  fi
  echo "ok   $description"
}

wait_for_output() {
  local description=$1 expected=$2 deadline=$((SECONDS + 90))
  shift 2
  until [[ $("$@") == "$expected" ]] || ((SECONDS > deadline)); do sleep 0.5; done
  assert_equal "$description" "$expected" "$("$@")"
}

# Sends a request as the HTTPS proxy would.
send_request() {
  curl --silent --max-time 20 -H "Host: $public_host" -H 'X-Forwarded-Proto: https' \
    -H 'X-Forwarded-For: 192.0.2.1' -H 'Content-Type: application/json' \
    "http://127.0.0.1:$api_port$1" "${@:2}"
}

get_status() {
  send_request "$@" --output /dev/null --write-out '%{http_code}'
}

get_plain_http_status() {
  curl --silent --output /dev/null --write-out '%{http_code}' \
    "http://127.0.0.1:$api_port$1" "${@:2}" || true
}

run_sql() {
  psql -qAt -v ON_ERROR_STOP=1 "$(build_database_url "$database_name")" -c "$1"
}

tar -c --exclude .venv --exclude '.*_cache' --exclude media --exclude staticfiles \
  --exclude tests server | tar -x -C "$work_directory"
cd "$work_directory/server"
psql -q "$(build_database_url postgres)" -c "CREATE DATABASE $database_name"
start_process redis redis-server --bind 127.0.0.1 --port "$redis_port" --save ''

api_command=(python -m uvicorn config.asgi:application --host 127.0.0.1 --port "$api_port")
worker_command=(python -m celery --app config --quiet worker --concurrency 4)
beat_command=(python -m celery --app config --quiet beat)

assert_refusal() {
  local description=$1 output
  shift
  output=$("${production_env[@]}" SECRET_KEY= timeout 60 "$@" 2>&1) || output+=" (exit $?)"
  assert_equal "$description refuses to start without SECRET_KEY" \
    'Cannot start: set SECRET_KEY in the environment. See docs/deployment.md. (exit 1)' "$output"
}
assert_refusal 'the API' "${api_command[@]}"
assert_refusal 'the worker' "${worker_command[@]}"
assert_refusal 'beat' "${beat_command[@]}"

"${production_env[@]}" python manage.py check --deploy --fail-level WARNING
"${production_env[@]}" python manage.py migrate --verbosity 0
"${production_env[@]}" python manage.py collectstatic --no-input --verbosity 0

start_process api "${api_command[@]}"
wait_for_output 'a plain HTTP probe finds the API ready' 204 get_plain_http_status /ready
assert_equal 'other plain HTTP requests are redirected' 301 \
  "$(get_plain_http_status /me -H "Host: $public_host")"

access_token=$(
  send_request /auth/register -d '{"email": "ada@example.com", "password": "a-secret-passphrase"}' |
    read_json_key accessToken
)
assert_equal 'a new partner signs up' 200 "$(
  get_status /me -X PUT -H "Authorization: Bearer $access_token" \
    -d '{"displayName": "Ada", "country": "NG", "audience": "creator", "riskDisclosureVersion": 1}'
)"
assert_equal 'a test login is refused' 422 \
  "$(get_status /auth/login -d "{\"email\": \"$test_email\", \"password\": \"$test_password\"}")"
assert_equal 'the only user is the new one' 1 "$(run_sql 'SELECT count(*) FROM accounts_user')"
assert_equal 'the dev routes are absent' 404 "$(get_status /dev/faults -X DELETE)"

static_paths=$(send_request /admin/login/ | grep -oE '/static/[[:alnum:]_./-]+' | sort -u)
assert_equal "the admin's static files are served" 200 \
  "$(for path in $static_paths; do get_status "$path" && echo; done | sort -u)"

run_sql "INSERT INTO payout (external_id, partner_id, amount, currency, status, account_id_last4)
  SELECT 'check', id, 10, 'USD', 'pending', '0000' FROM partner;
  UPDATE payout SET status = 'credited'"
count_status_changes() { run_sql 'SELECT count(*) FROM status_change'; }
assert_equal 'a SQL update is recorded while no worker runs' 1 "$(count_status_changes)"
start_process worker "${worker_command[@]}"
start_process beat "${beat_command[@]}"
wait_for_output 'beat and the worker process it' 0 count_status_changes

registered_tasks=$("${production_env[@]}" python -m celery --app config inspect registered --timeout 10)
for task in $(run_sql "SELECT task FROM django_celery_beat_periodictask WHERE task LIKE 'apps.%'"); do
  assert_equal "the worker knows $task" 1 "$(grep -c "$task" <<<"$registered_tasks")"
done

api_log="$work_directory/api.log"
assert_equal 'the sign-up is logged as JSON with a request id' 36 \
  "$(grep 'POST /auth/register' "$api_log" | read_json_key request_id | tr -d '\n' | wc -c | xargs)"
assert_equal 'no log holds a password or token' '' \
  "$(grep -lF -e a-secret-passphrase -e "$access_token" "$work_directory"/*.log || true)"
