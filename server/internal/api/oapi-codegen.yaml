package: api
output: server.gen.go
generate:
  fiber-v3-server: true
  strict-server: true
  embedded-spec: true
additional-imports:
  - package: sassafras/internal/contract
    alias: .
compatibility:
  always-prefix-enum-values: true
output-options:
  exclude-tags: [static]
  name-normalizer: ToCamelCaseWithInitialisms
