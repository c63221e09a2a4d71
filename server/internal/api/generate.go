// Package api holds the types and the handler interface that are generated from openapi.yaml.
package api

//go:generate go tool -modfile=../../tools/generate/go.mod oapi-codegen -config codegen.yaml ../../openapi.yaml
