# Wayword on one host: Caddy for TLS, two server processes and PostgreSQL. From the repository root:
#   docker compose --env-file .env --file infra/compose/compose.yaml up --build --detach
name: wayword

services:
  proxy:
    image: caddy:2
    restart: unless-stopped
    ports: ['80:80', '443:443']
    environment:
      PUBLIC_URL: ${PUBLIC_URL:?Set PUBLIC_URL in .env}
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
    depends_on: [server]

  server:
    build: ../..
    restart: unless-stopped
    stop_grace_period: 30s
    deploy:
      replicas: 2
    env_file: ../../.env
    environment:
      DATABASE_URL: postgres://wayword:${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}@database/wayword
      HOST: 0.0.0.0
      PORT: 3000
      TRUST_PROXY: 'true'
    volumes:
      - media:/wayword/.data/media
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:17
    restart: unless-stopped
    shm_size: 256mb
    environment:
      POSTGRES_USER: wayword
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=wayword]
      interval: 5s
      retries: 12

volumes:
  certificates:
  database:
  media:
