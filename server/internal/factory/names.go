package factory

// The lengths of the two lists are coprime, so the first 43 × 47 combinations are distinct.
var (
	givenNames = []string{
		"Adam", "Aisha", "Bilal", "Elif", "Hamza", "Hana", "Ibrahim", "Maryam", "Omar", "Safiya", "Yusuf", "Zainab",
		"Idris", "Layla", "Musa", "Nura", "Sami", "Ruqayya", "Tariq", "Yasmin", "Emir", "Sumayya", "Ilyas", "Hafsa",
		"Anas", "Asma", "Dawud", "Iman", "Khalid", "Lejla", "Mahdi", "Naima", "Rayyan", "Salma", "Talha", "Zahra",
		"Ayub", "Hodan", "Kerem", "Meryem", "Nuh", "Sara", "Zakariya",
	}
	familyNames = []string{
		"Nielsen", "Khan", "Ahmed", "Yilmaz", "Warsame", "Hodžić", "Saleh", "Hassan", "Rahman", "Ali", "Malik", "Osman",
		"Abdi", "Aydın", "Begić", "Butt", "Chaudhry", "Çelik", "Darwish", "El-Amin", "Farah", "Haddad", "Hussain", "Iqbal",
		"Jama", "Jensen", "Karim", "Kaya", "Mahmoud", "Mansour", "Mirza", "Nasser", "Noor", "Öztürk", "Qureshi", "Rashid",
		"Sabri", "Şahin", "Shah", "Sharif", "Siddiqui", "Sørensen", "Suleiman", "Tahir", "Usman", "Yasin", "Zaman",
	}
)

// GetLearnerName returns the invented name at index.
func GetLearnerName(index int) string {
	return givenNames[index%len(givenNames)] + " " + familyNames[index%len(familyNames)]
}
