# `npm run test:production` runs the commands of this file, without containers.
name: ringwell

x-server: &server
  build:
    context: ../server
    dockerfile: ../deploy/Dockerfile
  env_file: .env
  environment:
    DATABASE_URL: postgresql://ringwell:${POSTGRES_PASSWORD:?}@postgres/ringwell
    REDIS_URL: redis://redis
    TRUSTED_PROXY_COUNT: 1
    GUNICORN_CMD_ARGS: --bind 0.0.0.0:8000
  volumes:
    - files:/var/lib/ringwell/files
  restart: unless-stopped
  depends_on:
    migrate: { condition: service_completed_successfully }
    redis: { condition: service_healthy }

services:
  migrate:
    <<: *server
    command: flask db upgrade
    restart: 'no'
    depends_on:
      postgres: { condition: service_healthy }

  api:
    <<: *server
    # The keep-alive outlasts nginx's, so that nginx never reuses a connection that is closing.
    command: >-
      gunicorn ringwell.wsgi:app --worker-class gthread --workers 2 --threads 8
      --keep-alive 75 --no-control-socket
    healthcheck:
      test:
        - CMD
        - python
        - -c
        - import urllib.request; urllib.request.urlopen('http://localhost:8000/health')

  realtime:
    <<: *server
    command: >-
      gunicorn ringwell.realtime:app --worker-class gevent --workers 2
      --worker-connections 4000 --graceful-timeout 5 --no-control-socket
    ulimits:
      nofile: 16384

  worker:
    <<: *server
    command: >-
      celery --app ringwell.wsgi:celery worker --queues default
      --concurrency 2 --without-gossip --without-mingle

  # Payments, the model server, mail and reports, kept apart so that they never delay an alert.
  slow-worker:
    <<: *server
    command: >-
      celery --app ringwell.wsgi:celery worker --queues gateways,reports --hostname slow@%h
      --concurrency 2 --without-gossip --without-mingle

  # Run exactly one.
  beat:
    <<: *server
    command: celery --app ringwell.wsgi:celery beat --scheduler celery.beat:Scheduler

  postgres:
    image: postgres:15
    # Error details and statements can quote personal data.
    command: postgres -c shared_buffers=1GB -c max_connections=200 -c log_error_verbosity=terse
    shm_size: 256mb
    environment:
      POSTGRES_USER: ringwell
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - postgres:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host, localhost, --username, ringwell]
      interval: 5s
    restart: unless-stopped

  # Holds nothing that must survive a restart.
  redis:
    image: redis:7
    command: redis-server --save ''
    healthcheck:
      test: [CMD, redis-cli, ping]
      interval: 5s
    restart: unless-stopped

  nginx:
    image: nginx:stable
    ports:
      - 443:443
    volumes:
      - ./nginx.conf:/etc/nginx/nginx.conf:ro
      - ${TLS_DIRECTORY:?}:/etc/nginx/tls:ro
    depends_on:
      # nginx resolves the upstream addresses when it starts.
      api: { condition: service_healthy, restart: true }
      realtime: { condition: service_started, restart: true }
    ulimits:
      nofile: 32768
    restart: unless-stopped

volumes:
  files:
  postgres:
