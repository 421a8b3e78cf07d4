package mail

import (
	netmail "net/mail"
	"strings"
	"unicode"
)

const maxAddressBytes = 254

// NormalizeAddress returns the form in which an address is stored and compared. Text that is pasted
// in a right-to-left language can carry direction marks.
func NormalizeAddress(text string) string {
	return strings.ToLower(strings.TrimFunc(text, func(character rune) bool {
		return unicode.In(character, unicode.White_Space, unicode.Bidi_Control)
	}))
}

// ParseAddress normalises text, and reports whether it is one address with no display name.
func ParseAddress(text string) (address string, isValid bool) {
	address = NormalizeAddress(text)
	parsed, err := netmail.ParseAddress(address)
	_, domain, _ := strings.Cut(address, "@")
	return address, err == nil && parsed.Address == address && strings.Contains(domain, ".") && len(address) <= maxAddressBytes
}
