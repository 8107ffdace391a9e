# One machine with every process. Put a TLS proxy in front of port 8000; see docs/deployment.md.
name: tidemark

x-server: &server
  build: .
  restart: unless-stopped
  stop_grace_period: 30s
  env_file:
    - path: .env
      required: false
  environment:
    DATABASE_URL: postgresql://tidemark:${POSTGRES_PASSWORD:?set POSTGRES_PASSWORD in .env}@postgres/tidemark
    REDIS_URL: redis://redis
    SOURCES_FILE: /config/sources.toml
  volumes:
    - ./config:/config:ro
  depends_on:
    migrate:
      condition: service_completed_successfully
    redis:
      condition: service_healthy

services:
  migrate:
    <<: *server
    command: migrate
    restart: 'no'
    depends_on:
      postgres:
        condition: service_healthy

  api:
    <<: *server
    command: api --host 0.0.0.0
    ports:
      - 127.0.0.1:8000:8000
    ulimits:
      nofile: 65536
    healthcheck:
      test:
        - CMD
        - python
        - -c
        - import urllib.request; urllib.request.urlopen("http://127.0.0.1:8000/readyz")
      interval: 15s

  ingest:
    <<: *server
    command: ingest

  push-worker:
    <<: *server
    command: worker --queue push --concurrency 2

  default-worker:
    <<: *server
    command: worker --queue default --concurrency 2

  fetch-worker:
    <<: *server
    command: worker --queue fetch --concurrency 4

  scheduler:
    <<: *server
    command: scheduler

  postgres:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: tidemark
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes:
      - postgres-data:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username tidemark
      interval: 5s
      retries: 12

  redis:
    image: redis:7
    restart: unless-stopped
    command: redis-server --save ''
    healthcheck:
      test: redis-cli ping
      interval: 5s

volumes:
  postgres-data:
