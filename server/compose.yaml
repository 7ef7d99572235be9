# Settings come from .env in this directory; see ../docs/operations.md.
name: pullsheet

x-server: &server
  build: .
  env_file: .env
  environment:
    DATABASE_URL: postgresql://pullsheet:${POSTGRES_PASSWORD:?}@postgres/pullsheet
    REDIS_URL: redis://redis:6379/0
    # The host's proxy reaches the published port through this gateway.
    FORWARDED_ALLOW_IPS: 172.28.0.1
  volumes:
    - media:/var/lib/pullsheet/media
  restart: unless-stopped
  depends_on:
    migrate:
      condition: service_completed_successfully
    redis:
      condition: service_started

services:
  migrate:
    <<: *server
    command: alembic upgrade head
    restart: "no"
    depends_on:
      postgres:
        condition: service_healthy

  api:
    <<: *server
    ports:
      - 127.0.0.1:8000:8000
    healthcheck:
      test:
        - CMD
        - python
        - -c
        - import urllib.request; urllib.request.urlopen("http://127.0.0.1:8000/ready")
      interval: 10s

  worker:
    <<: *server
    command: celery --app pullsheet.worker worker --concurrency 2

  scheduler:
    <<: *server
    command: celery --app pullsheet.worker beat --schedule /tmp/schedule

  postgres:
    image: postgres:15
    environment:
      POSTGRES_USER: pullsheet
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username pullsheet
      interval: 5s
    restart: unless-stopped

  redis:
    image: redis:7
    command: redis-server --save ""
    restart: unless-stopped

networks:
  default:
    ipam:
      config:
        - subnet: 172.28.0.0/24
          gateway: 172.28.0.1

volumes:
  database:
  media:
