package onboarding

import "hudur.app/server/internal/locale"

type language struct{ Code, NativeName string }

var languages = []language{
	{"en", "English"}, {"ar", "العربية"}, {"ur", "اردو"}, {"bs", "Bosanski"}, {"da", "Dansk"}, {"de", "Deutsch"},
	{"fr", "Français"}, {"nl", "Nederlands"}, {"so", "Soomaali"}, {"sv", "Svenska"}, {"tr", "Türkçe"},
}

// IsTranslated reports whether the pages exist in this language.
func (l language) IsTranslated() bool {
	return locale.Translate(l.Code, "document.language", nil) == l.Code
}
