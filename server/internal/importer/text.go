package importer

import (
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"
)

const (
	// invisibleRunes omits the joiners U+200C and U+200D, which are part of Urdu spelling.
	invisibleRunes  = "\u00AD\u200B\u2060\uFEFF"
	apostropheRunes = "'‘’ʼʻʿʾ`´"
	tatweel         = 'ـ'
)

// letterReplacer maps the letters that NFKD leaves, as fold_name does in the database.
var letterReplacer = strings.NewReplacer(
	"ø", "o", "ı", "i", "đ", "d", "ð", "d", "ł", "l", "æ", "ae",
	"ٱ", "ا", "ة", "ه", "ہ", "ه", "ھ", "ه", "ى", "ي", "ی", "ي", "ک", "ك",
)

// cleanCell removes invisible characters and extra white space, and keeps line breaks. It cuts an
// overlong cell to a length that still exceeds maxTextLength.
func cleanCell(cell string) string {
	lines := strings.Split(norm.NFC.String(strings.Map(cleanRune, cell)), "\n")
	for index, line := range lines {
		lines[index] = collapseSpaces(line)
	}
	if cell = joinTexts(lines, "\n"); isTooLong(cell) {
		return string([]rune(cell)[:maxTextLength]) + "…"
	}
	return cell
}

func cleanRune(r rune) rune {
	switch {
	case unicode.Is(unicode.Bidi_Control, r) || strings.ContainsRune(invisibleRunes, r):
		return -1
	case unicode.IsControl(r) && r != '\n':
		return ' '
	default:
		return r
	}
}

// foldText returns a key that ignores letter case, accents, apostrophes, hyphens and the script of digits.
func foldText(text string) string {
	// The first pass removes ´ before NFKD turns it into a space and a mark.
	text = cases.Fold().String(norm.NFKD.String(strings.Map(foldRune, text)))
	return collapseSpaces(letterReplacer.Replace(strings.Map(foldRune, text)))
}

func foldRune(r rune) rune {
	switch {
	case unicode.Is(unicode.Mn, r) || r == tatweel || strings.ContainsRune(apostropheRunes, r):
		return -1
	case unicode.Is(unicode.Dash, r):
		return ' '
	case unicode.IsDigit(r) && unicode.Is(unicode.Arabic, r):
		return '0' + r%16 // The low four bits of these code points are the digit's value.
	default:
		return r
	}
}

// listWords returns the folded runs of letters and digits in text.
func listWords(text string) []string {
	return strings.FieldsFunc(foldText(text), func(r rune) bool { return !unicode.IsLetter(r) && !unicode.IsDigit(r) })
}

func collapseSpaces(text string) string {
	return strings.Join(strings.Fields(text), " ")
}

func listTexts(cells []string) []string {
	return slices.DeleteFunc(slices.Clone(cells), func(cell string) bool { return cell == "" })
}

func joinTexts(cells []string, separator string) string {
	return strings.Join(listTexts(cells), separator)
}

func hasText(cell string) bool {
	return cell != ""
}

func hasDigit(text string) bool {
	return strings.ContainsFunc(text, unicode.IsDigit)
}

func isTooLong(text string) bool {
	return utf8.RuneCountInString(text) > maxTextLength
}
