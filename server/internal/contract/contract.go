// Package contract holds the JSON models generated from openapi.yaml.
package contract

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml
