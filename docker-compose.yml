# Rispondo on one Linux host. PostgreSQL is external. See docs/deployment.md.

name: rispondo

x-service: &service
  restart: unless-stopped
  # Unlike the default driver, this one rotates its files.
  logging:
    driver: local

x-backend: &backend
  <<: *service
  build: backend
  env_file: ${ENV_FILE:-backend/.env}
  init: true
  cap_drop: [ALL]

x-application: &application
  <<: *backend
  volumes:
    - audio:/var/lib/rispondo/audio
    - /etc/rispondo/credentials:/etc/rispondo/credentials:ro
    - /opt/rispondo/speech-model:/opt/rispondo/speech-model:ro
  depends_on:
    migrations:
      condition: service_completed_successfully

x-http-application: &http-application
  <<: *application
  # Gunicorn gives requests 30 s to finish.
  stop_grace_period: 35s
  healthcheck:
    test: python -c "from urllib.request import urlopen; urlopen('http://127.0.0.1:8000/health')"
    timeout: 5s
    start_period: 30s

services:
  migrations:
    <<: *backend
    command: alembic upgrade head
    restart: 'no'

  api:
    <<: *http-application
    command: gunicorn app.wsgi:app

  # The same application, reserved for the gateway, so that no app traffic can delay a call.
  telephony:
    <<: *http-application
    command: gunicorn app.wsgi:app
    ports:
      - 127.0.0.1:8001:8000

  realtime:
    <<: *http-application
    # Sockets never finish by themselves, and the app reconnects.
    command: >-
      gunicorn app.realtime:app --worker-class gevent --worker-connections 10000
      --workers 1 --graceful-timeout 1
    ulimits:
      nofile: 16384

  transcription-worker:
    <<: *application
    command: celery --app app.worker:celery worker --queues transcription --concurrency 2
    stop_grace_period: 2m

  push-worker:
    <<: *application
    command: celery --app app.worker:celery worker --queues push --concurrency 4

  maintenance-worker:
    <<: *application
    # The purge and the store polling can each take minutes; the third process requeues jobs.
    command: celery --app app.worker:celery worker --queues maintenance --concurrency 3

  beat:
    <<: *application
    # This scheduler keeps no state file that a crash could corrupt.
    command: celery --app app.worker:celery beat --scheduler celery.beat:Scheduler

  metrics:
    <<: *application
    command: gunicorn app.exporter:app --workers 1
    ports:
      - 127.0.0.1:9180:8000

  gateway:
    <<: *backend
    command: python -m gateway
    # RTP uses thousands of ports, and the trunk filter needs the true source address.
    network_mode: host
    volumes:
      - spool:/var/lib/rispondo/spool
    depends_on: [telephony]
    # The longest greeting, the longest recording and one upload.
    stop_grace_period: 5m

  redis:
    <<: *service
    image: redis:7.2-alpine
    # PostgreSQL holds every job, so Redis may lose or evict any key.
    command: redis-server --save "" --maxmemory 256mb --maxmemory-policy allkeys-lru

  proxy:
    <<: *service
    image: nginx:stable-alpine
    # IPv4 only: Docker relays IPv6 clients from its own address, which would merge their limits.
    ports:
      - 0.0.0.0:443:443
    volumes:
      - ./nginx/nginx.conf:/etc/nginx/nginx.conf:ro
      - /etc/rispondo/tls:/etc/rispondo/tls:ro
    ulimits:
      nofile: 32768

volumes:
  audio:
  spool:
