package importer

import (
	"regexp"
	"slices"
	"strings"

	"hudur.app/server/internal/api"
)

// maxHeaderRowCount is how many rows are searched for the header.
const maxHeaderRowCount = 20

// The vocabulary of headings in the app's languages. An asterisk stands for the rest of a word.
var (
	nameWords = compileWords(`name|names|fullname|studentname|*navn|navne|*namn|naam|nom|noms|isim|ismi|ime|magac*`,
		`öğrenci* adı|اسم|الاسم|الأسماء|نام`)
	fullNameWords = compileWords(`(ad|adı|isim) (ve )?soy*|ime (i )?prezime|prezime (i )?ime|nom (et )?prénom*|prénom (et )?nom`,
		`name (and )?surname|first (name )?(and )?last name|for (og )?efternavn|vor (und )?nachname|name vorname`)
	firstNameWords = compileWords(`(first|given|middle) ?name*|forename*|fornavn*|mellemnavn*|förnamn|vorname*|voornaam|prénom*`,
		`magaca koowaad|الاسم الأول|پہلا نام`)
	lastNameWords = compileWords(`(last|family|second) ?name|surname|efternavn|efternamn|nachname|familienname|achternaam`,
		`tussenvoegsel|nom de famille|soyad*|soyisim|prezime|magaca dambe|اسم العائلة|الاسم الأخير|اللقب|(خاندانی|آخری) نام`)
	classWords = compileWords(`class|classes|classname|classe|group|groupe|course|halaqa*|hold|holdnavn|klas|klass|klasse|gruppe|grupp`,
		`groep|sınıf*|grup|razred|grupa|fasal*|(ال)?(صف|فصل|حلقة|مجموعة)|جماعت|کلاس`)
	contactWords = compileWords(`*phone*|*telefo*|tel|tlf*|*mobil*|mob|mobiel*|cell|gsm|handy*|portable|whatsapp|e?mail*|courriel`,
		`e posta?|contact*|*kontakt*|iletişim|(ال)?(هاتف|جوال|موبايل|تواصل|بريد)|فون|موبائل|رابطہ|ای میل`)
	guardianWords = compileWords(`mother*|father*|mums?|moms?|dads?|parent*|guardian*|carer*|mors?|fars?|foræld*|værge*|föräld*|vårdnad*`,
		`mutter|vater|eltern*|moeder|vader|ouder*|mère|père|anne|baba|veli*|majk*|oca|otac|roditelj*|hooy*|aabb*|waalid*`,
		`الأب|الأم|ولي|والد*|سرپرست`)
	unrelatedWords = compileWords(`teacher*|lærer*|lärar*|lehrer*|öğretmen*|المعلم*|استاد|school*|skole*|doctor*|user|login|id`)

	// These words also occur inside names, so they count only as a whole cell.
	learnerHeading = compileCell(`learners?|students?|pupils?|child|children|elev|elever|barn|schüler*|kind|leerling*|élèves?|enfant`,
		`öğrenci|ad|adı|učenik|arday*|الطالب|الطالبة|الطلاب|التلميذ|طالب علم`)
	totalLabel = compileCell(`(grand |sub)?total( .*)?`, `(totalt|totaal|sum|summe|gesamt|i alt|antal|toplam|ukupno|wadarta|المجموع|الإجمالي)( .*\d.*)?`)
)

func compileWords(alternatives ...string) *regexp.Regexp {
	return regexp.MustCompile(`(^| )` + joinAlternatives(alternatives) + `( |$)`)
}

func compileCell(alternatives ...string) *regexp.Regexp {
	return regexp.MustCompile(`^` + joinAlternatives(alternatives) + `$`)
}

func joinAlternatives(alternatives []string) string {
	return `(` + strings.ReplaceAll(foldText(strings.Join(alternatives, "|")), "*", `\S*`) + `)`
}

func foldHeading(cell string) string {
	return strings.Join(listWords(cell), " ")
}

// classifyHeading returns the field that a column with the heading cell holds.
func classifyHeading(cell string) api.ImportField {
	heading := foldHeading(cell)
	nameField := classifyNameHeading(heading)
	switch {
	case unrelatedWords.MatchString(heading):
		return api.ImportFieldIgnored
	case contactWords.MatchString(heading) && nameField == api.ImportFieldIgnored:
		return api.ImportFieldContact
	case contactWords.MatchString(heading) || guardianWords.MatchString(heading):
		return api.ImportFieldIgnored
	case classWords.MatchString(heading):
		return api.ImportFieldClass
	default:
		return nameField
	}
}

func classifyNameHeading(heading string) api.ImportField {
	switch {
	case fullNameWords.MatchString(heading):
		return api.ImportFieldName
	case firstNameWords.MatchString(heading):
		return api.ImportFieldFirstName
	case lastNameWords.MatchString(heading):
		return api.ImportFieldLastName
	case nameWords.MatchString(heading) || learnerHeading.MatchString(heading):
		return api.ImportFieldName
	default:
		return api.ImportFieldIgnored
	}
}

// findHeader returns the index of the first row that names the most fields, or -1 if there is none.
func findHeader(rows []tableRow) (headerIndex, fieldCount int) {
	headerIndex = -1
	for index, row := range rows[:min(len(rows), maxHeaderRowCount)] {
		if count := countHeadingFields(row.cells); count > fieldCount {
			headerIndex, fieldCount = index, count
		}
	}
	return headerIndex, fieldCount
}

// countHeadingFields returns 0 for cells that could be a learner's, such as "Aisha" and "Class A".
func countHeadingFields(cells []string) int {
	if slices.ContainsFunc(cells, isContact) {
		return 0
	}
	var fields []api.ImportField
	for _, cell := range cells {
		if field := classifyHeading(cell); field != api.ImportFieldIgnored && !slices.Contains(fields, field) {
			fields = append(fields, field)
		}
	}
	if len(fields) == 1 && !slices.Contains(nameFields, fields[0]) {
		return 0
	}
	return len(fields)
}
