// Package apitest walks every operation and socket event of openapi.yaml. One catalog of valid calls serves the access
// table, the invalid-input test and the benchmark.
package apitest
