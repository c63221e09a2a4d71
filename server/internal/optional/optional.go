// Package optional reads the pointers that represent optional fields.
package optional

// GetValueOrDefault returns *pointer, or defaultValue if pointer is nil.
func GetValueOrDefault[T any](pointer *T, defaultValue T) T {
	if pointer == nil {
		return defaultValue
	}
	return *pointer
}
