package onboarding

type language struct{ Code, NativeName string }

var languages = []language{
	{"en", "English"}, {"ar", "العربية"}, {"ur", "اردو"}, {"bs", "Bosanski"}, {"da", "Dansk"}, {"de", "Deutsch"},
	{"fr", "Français"}, {"nl", "Nederlands"}, {"so", "Soomaali"}, {"sv", "Svenska"}, {"tr", "Türkçe"},
}
