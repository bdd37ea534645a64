# Two servers on PostgreSQL and SeaweedFS, behind Caddy, which gets its own certificate.
# Set FLEET_DOMAIN, DATABASE_PASSWORD (letters and digits) and S3_SECRET in deploy/.env, and run
# `docker compose up -d` here. `docker compose logs fleet-a` then shows the setup link.
# It opens no JT/T 808 or Teltonika port. See docs/scaling.md.
x-server: &server
  build: { context: .., dockerfile: deploy/Dockerfile }
  restart: unless-stopped
  depends_on:
    postgres: { condition: service_healthy }
    bucket: { condition: service_completed_successfully }

x-settings: &settings
  FLEET_PUBLIC_URL: https://${FLEET_DOMAIN:?}
  FLEET_BEHIND_TLS_PROXY: 'true'
  # Only Caddy publishes ports, so the rest of the traffic never leaves this host.
  FLEET_PRIVATE_BACKEND: 'true'
  FLEET_DATABASE_URL: postgres://fleet:${DATABASE_PASSWORD:?}@postgres/fleet
  FLEET_S3_URL: http://files:8333/fleet
  FLEET_S3_ACCESS_KEY_ID: fleet
  FLEET_S3_SECRET_ACCESS_KEY: ${S3_SECRET:?}

services:
  fleet-a:
    <<: *server
    environment: { <<: *settings, FLEET_PEER_URL: 'http://fleet-a:8080' }
  fleet-b:
    <<: *server
    environment: { <<: *settings, FLEET_PEER_URL: 'http://fleet-b:8080' }

  caddy:
    image: caddy:2
    restart: unless-stopped
    ports: ['80:80', '443:443']
    environment: { FLEET_DOMAIN: '${FLEET_DOMAIN}' }
    volumes: ['./Caddyfile:/etc/caddy/Caddyfile:ro', 'certificates:/data']

  postgres:
    image: postgres:17
    restart: unless-stopped
    environment: { POSTGRES_USER: fleet, POSTGRES_PASSWORD: '${DATABASE_PASSWORD}' }
    volumes: ['database:/var/lib/postgresql/data']
    healthcheck: { test: pg_isready -h 127.0.0.1 -U fleet, interval: 2s, retries: 30 }

  files:
    image: chrislusf/seaweedfs:4.18
    restart: unless-stopped
    command: server -dir=/data -s3 -volume.max=0
    environment: { AWS_ACCESS_KEY_ID: fleet, AWS_SECRET_ACCESS_KEY: '${S3_SECRET}' }
    volumes: ['files:/data']

  bucket:
    image: chrislusf/seaweedfs:4.18
    depends_on: [files]
    # The shell exits with 0 even when the store is not up yet.
    entrypoint:
      - sh
      - -c
      - |
        ask() { echo "$$1" | weed shell -master files:9333; }
        until ask s3.bucket.list | grep -qw fleet; do ask 's3.bucket.create -name fleet'; sleep 1; done

volumes: { certificates: {}, database: {}, files: {} }
