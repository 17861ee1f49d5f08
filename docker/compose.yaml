# One server with PostgreSQL, Redis and a TLS proxy. docs/hosting.md explains the steps.
name: sassafras

x-service: &service
  restart: unless-stopped
  logging:
    driver: local

services:
  proxy:
    <<: *service
    image: caddy:2-alpine
    ports: ["80:80", "443:443"]
    environment:
      DOMAIN: ${DOMAIN:?set DOMAIN in .env}
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data

  server:
    <<: *service
    build:
      context: ../server
      dockerfile: ../docker/server.Dockerfile
    # Passes on any optional variable that the host adds.
    env_file: .env
    environment:
      DATABASE_URL: postgres://sassafras:${POSTGRES_PASSWORD:?set POSTGRES_PASSWORD in .env}@postgres/sassafras
      REDIS_URL: redis://redis
      JWT_SECRET: ${JWT_SECRET:?set JWT_SECRET in .env}
      SMTP_URL: ${SMTP_URL:?set SMTP_URL in .env}
      MAIL_FROM: ${MAIL_FROM:?set MAIL_FROM in .env}
      TRUSTED_PROXIES: &subnet 172.29.84.0/24
    volumes:
      - data:/data
    depends_on:
      postgres: { condition: service_healthy }
      redis: { condition: service_started }
    # Running requests get 10 seconds to finish.
    stop_grace_period: 20s

  postgres:
    <<: *service
    image: postgres:15-alpine
    # Terse errors leave out the row values, which include emails and phone numbers.
    command: [postgres, -c, log_error_verbosity=terse]
    environment:
      POSTGRES_USER: sassafras
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set POSTGRES_PASSWORD in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host, 127.0.0.1, --username, sassafras]
      interval: 5s
      start_period: 60s

  redis:
    <<: *service
    image: redis:7-alpine
    # The queue is rebuilt from PostgreSQL, so Redis saves nothing.
    command: [redis-server, --save, ""]

networks:
  default:
    ipam:
      config:
        - subnet: *subnet

volumes:
  certificates:
  data:
  database:
