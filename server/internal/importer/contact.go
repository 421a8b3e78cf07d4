package importer

import (
	"regexp"
	"strings"
)

var (
	contactPattern = regexp.MustCompile(`\S@\S|(\p{Nd}[ ().-]{0,2}){7}`)
	datePattern    = regexp.MustCompile(`\b(\d{4}([.-]\d\d?){2}|(\d\d?[.-]){2}\d{4}|20\d\d ?- ?20\d\d)\b`)
	// exponentPattern matches a number whose last digits a spreadsheet has dropped, such as 4.48E+11.
	exponentPattern = regexp.MustCompile(`(?i)^\d([.,]\d+)?e\+?\d+$`)
	// textMarkerPattern matches '0770 and ="0770", with which people keep a leading zero.
	textMarkerPattern = regexp.MustCompile(`^'(.*)$|^="(.*)"$`)
)

// isContact reports whether cell looks like an email address or a phone number.
func isContact(cell string) bool {
	return contactPattern.MatchString(cell) && !datePattern.MatchString(cell)
}

// readContact joins the readable lines of cells, and reports whether that is all of them.
func readContact(cells []string) (contact string, isComplete bool) {
	isComplete = true
	for line := range strings.SplitSeq(strings.Join(cells, "\n"), "\n") {
		joined := joinContacts(contact, textMarkerPattern.ReplaceAllString(line, "$1$2"))
		if isUnreadable(line) || exponentPattern.MatchString(line) || isTooLong(joined) {
			isComplete = false
		} else {
			contact = joined
		}
	}
	return contact, isComplete
}

// joinContacts appends addition unless contact contains it, or it is only punctuation.
func joinContacts(contact, addition string) string {
	if strings.Contains(foldContact(contact), foldContact(addition)) {
		return contact
	}
	return joinTexts([]string{contact, addition}, ", ")
}

func foldContact(contact string) string {
	return strings.Join(listWords(contact), "")
}

// areContactsCompatible reports whether one folded contact contains the other, as it does an empty one.
func areContactsCompatible(a, b string) bool {
	return strings.Contains(a, b) || strings.Contains(b, a)
}
