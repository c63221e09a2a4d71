// Package shortcode generates and normalizes the codes that users read and type.
package shortcode

import (
	"crypto/rand"
	"math/big"
	"strings"
	"unicode"
)

const (
	// The alphabet omits 0, O, 1, I and L, which are easily confused.
	alphanumericAlphabet = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
	alphanumericLength   = 8
	numericAlphabet      = "0123456789"
	numericLength        = 6
)

// GenerateAlphanumericCode returns a random invite code or friend code.
func GenerateAlphanumericCode() string {
	return generateCode(alphanumericAlphabet, alphanumericLength)
}

// GenerateNumericCode returns a random sign-in code.
func GenerateNumericCode() string {
	return generateCode(numericAlphabet, numericLength)
}

// NormalizeInput converts a typed code to upper case and removes invisible characters and hyphens.
func NormalizeInput(input string) string {
	return strings.Map(func(character rune) rune {
		if IsInvisible(character) || unicode.Is(unicode.Dash, character) {
			return -1
		}
		return unicode.ToUpper(character)
	}, input)
}

// IsInvisible reports whether character is white space or a format character, such as the zero-width spaces and
// direction marks that text copied from a mail or a contact can contain.
func IsInvisible(character rune) bool {
	return unicode.In(character, unicode.White_Space, unicode.Cf)
}

func generateCode(alphabet string, length int) string {
	code := make([]byte, length)
	for index := range code {
		// rand.Reader never returns an error.
		alphabetIndex, _ := rand.Int(rand.Reader, big.NewInt(int64(len(alphabet))))
		code[index] = alphabet[alphabetIndex.Int64()]
	}
	return string(code)
}
