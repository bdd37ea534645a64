# Build from the repository's root: docker build -f deploy/Dockerfile .
FROM node:22-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm run build && npm pack --pack-destination /tmp

FROM node:22-bookworm-slim
COPY --from=build /tmp/fleet-telematics-*.tgz /tmp/
RUN npm install --global /tmp/fleet-telematics-*.tgz && npm cache clean --force \
  && install -d -o node -m 700 /data
USER node
ENV FLEET_DATA_DIR=/data FLEET_HOST=0.0.0.0
VOLUME /data
EXPOSE 8080
ENTRYPOINT ["fleet"]
CMD ["serve"]
