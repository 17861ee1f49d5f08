# The build context is the server/ directory.
FROM golang:1.26-alpine AS build
WORKDIR /source
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -ldflags="-s -w" -o /sassafras ./cmd/sassafras

# Alpine supplies the CA certificates, wget for the health check, and tar for publishing and backups.
FROM alpine:3
RUN adduser -D -u 10001 sassafras && install -d -o sassafras -g sassafras /data
COPY --from=build /sassafras /usr/local/bin/sassafras
USER sassafras
ENV DATA_DIRECTORY=/data LISTEN_ADDRESS=0.0.0.0:8080
EXPOSE 8080
HEALTHCHECK --start-period=60s CMD ["wget", "-q", "-O", "/dev/null", "http://127.0.0.1:8080/health"]
CMD ["sassafras", "serve"]
