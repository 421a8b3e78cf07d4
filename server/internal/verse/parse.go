package verse

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"unicode/utf8"
)

const (
	maxSurah = 114
	maxAyah  = 286
)

var (
	quranEncHeader = []string{"id", "sura", "aya", "translation", "footnotes"}
	// forbiddenCharacters are the signs of a damaged file, or of a translation passed as the Arabic text.
	forbiddenCharacters = map[Kind]*regexp.Regexp{
		KindText:        regexp.MustCompile(`[^ \x{0600}-\x{06FF}\x{08A0}-\x{08FF}]`),
		KindTranslation: regexp.MustCompile(`[\x00\x{FFFD}]`),
	}
)

// ParseTanzil parses lines of sura|aya|text. Other lines that start with # are the notice.
func ParseTanzil(text string, kind Kind) (Source, error) {
	parser := newEntryParser(kind)
	var noticeLines []string
	for index, line := range strings.Split(text, "\n") {
		line = strings.TrimSuffix(line, "\r")
		fields := strings.SplitN(line, "|", 3)
		switch {
		case strings.TrimSpace(line) == "":
			continue
		case len(fields) < 3 && strings.HasPrefix(line, "#"):
			noticeLines = append(noticeLines, line)
		case len(fields) < 3:
			return Source{}, fmt.Errorf("line %d: expected sura|aya|text", index+1)
		case strings.Contains(line, "\r"):
			return Source{}, fmt.Errorf("line %d: lines must end with LF or CRLF, not CR", index+1)
		default:
			if err := parser.addEntry(fields[0], fields[1], fields[2], ""); err != nil {
				return Source{}, fmt.Errorf("line %d: %w", index+1, err)
			}
		}
	}
	return Source{Entries: parser.entries, Notice: strings.Join(noticeLines, "\n")}, nil
}

// ParseQuranEnc parses QuranEnc's CSV. Records above the header are the notice.
func ParseQuranEnc(text string) (Source, error) {
	reader := csv.NewReader(strings.NewReader(text))
	notice, err := readQuranEncNotice(reader)
	if err != nil {
		return Source{}, err
	}
	reader.FieldsPerRecord = len(quranEncHeader)
	parser := newEntryParser(KindTranslation)
	for {
		record, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return Source{Entries: parser.entries, Notice: notice}, nil
		}
		if err != nil {
			return Source{}, err
		}
		if strings.Join(record, "") == "" {
			continue
		}
		if err := parser.addEntry(record[1], record[2], record[3], record[4]); err != nil {
			lineNumber, _ := reader.FieldPos(0)
			return Source{}, fmt.Errorf("line %d: %w", lineNumber, err)
		}
	}
}

// readQuranEncNotice consumes the records up to and including the header.
func readQuranEncNotice(reader *csv.Reader) (string, error) {
	reader.FieldsPerRecord = -1
	var noticeLines []string
	for {
		record, err := reader.Read()
		if err != nil {
			return "", fmt.Errorf("expected the header %s, as in QuranEnc's unedited download: %w", strings.Join(quranEncHeader, ","), err)
		}
		if slices.Equal(record, quranEncHeader) {
			return strings.Join(noticeLines, "\n"), nil
		}
		noticeLines = append(noticeLines, record[0])
	}
}

// entryParser checks and collects entries. It never alters their text.
type entryParser struct {
	kind    Kind
	entries []Entry
	isAdded map[Reference]bool
}

func newEntryParser(kind Kind) *entryParser {
	return &entryParser{kind: kind, isAdded: map[Reference]bool{}}
}

func (p *entryParser) addEntry(surah, ayah, content, footnotes string) error {
	reference, err := parseReference(surah, ayah)
	if err != nil {
		return err
	}
	forbiddenCharacter := forbiddenCharacters[p.kind].FindString(content + footnotes)
	switch {
	case p.isAdded[reference]:
		return fmt.Errorf("verse %s is repeated", reference)
	case strings.TrimSpace(content) == "":
		return fmt.Errorf("verse %s has no text", reference)
	case !utf8.ValidString(content) || !utf8.ValidString(footnotes):
		return fmt.Errorf("verse %s is not valid UTF-8", reference)
	case forbiddenCharacter != "":
		return fmt.Errorf("verse %s has the unexpected character %+q", reference, forbiddenCharacter)
	}
	p.isAdded[reference] = true
	p.entries = append(p.entries, Entry{Reference: reference, Content: content, Footnotes: footnotes})
	return nil
}

func parseReference(surahText, ayahText string) (Reference, error) {
	surah, err := strconv.Atoi(surahText)
	if err != nil || surah < 1 || surah > maxSurah {
		return Reference{}, fmt.Errorf("sura %.20q is not a number from 1 to %d", surahText, maxSurah)
	}
	ayah, err := strconv.Atoi(ayahText)
	if err != nil || ayah < 1 || ayah > maxAyah {
		return Reference{}, fmt.Errorf("aya %.20q is not a number from 1 to %d", ayahText, maxAyah)
	}
	return Reference{Surah: surah, Ayah: ayah}, nil
}
