package verse

import (
	"fmt"
	"time"
)

const secondsPerDay = 24 * 60 * 60

// Reference identifies a verse.
type Reference struct {
	Surah int `json:"surah"`
	Ayah  int `json:"ayah"`
}

func (r Reference) String() string {
	return fmt.Sprintf("%d:%d", r.Surah, r.Ayah)
}

// GetDailyReference returns the verse of date, which is the same in every masjid.
func GetDailyReference(date time.Time) Reference {
	return Rotation[int(date.Unix()/secondsPerDay)%len(Rotation)]
}

// Rotation lists the daily verses in the order in which they repeat.
var Rotation = []Reference{
	{1, 1}, {1, 5}, {2, 42}, {2, 43}, {2, 110}, {2, 115}, {2, 147}, {2, 152}, {2, 153}, {2, 163},
	{2, 172}, {2, 186}, {2, 238}, {2, 261}, {2, 263}, {2, 269}, {2, 274}, {2, 277}, {3, 2}, {3, 5},
	{3, 31}, {3, 92}, {3, 132}, {3, 139}, {3, 160}, {3, 189}, {4, 86}, {4, 106}, {4, 110}, {5, 9},
	{5, 120}, {6, 103}, {6, 160}, {7, 55}, {7, 56}, {7, 199}, {7, 204}, {7, 205}, {9, 51}, {9, 119},
	{10, 25}, {11, 114}, {11, 115}, {12, 2}, {13, 29}, {14, 40}, {15, 9}, {16, 18}, {16, 19}, {16, 78},
	{16, 90}, {16, 97}, {16, 128}, {17, 35}, {17, 37}, {17, 53}, {17, 70}, {17, 80}, {18, 46}, {18, 109},
	{19, 96}, {20, 8}, {20, 14}, {20, 114}, {21, 33}, {21, 107}, {22, 77}, {23, 118}, {24, 56}, {25, 61},
	{25, 62}, {28, 70}, {29, 69}, {30, 22}, {31, 17}, {31, 18}, {31, 22}, {33, 3}, {33, 21}, {33, 56},
	{35, 3}, {35, 15}, {36, 40}, {36, 82}, {37, 182}, {38, 29}, {39, 53}, {39, 62}, {41, 33}, {41, 34},
	{42, 19}, {42, 43}, {45, 36}, {49, 10}, {49, 13}, {49, 18}, {51, 55}, {51, 56}, {54, 17}, {55, 9},
	{55, 13}, {55, 60}, {55, 78}, {57, 1}, {57, 3}, {59, 18}, {59, 22}, {59, 24}, {64, 11}, {64, 13},
	{67, 12}, {67, 13}, {68, 4}, {73, 8}, {93, 4}, {93, 5}, {94, 6}, {97, 1}, {97, 3}, {108, 1},
}

// surahNames has the surahs of the Rotation.
var surahNames = map[int]struct{ latin, arabic string }{
	1:   {"Al-Fatiha", "الفاتحة"},
	2:   {"Al-Baqara", "البقرة"},
	3:   {"Aal-i-Imran", "آل عمران"},
	4:   {"An-Nisa", "النساء"},
	5:   {"Al-Ma’ida", "المائدة"},
	6:   {"Al-An’am", "الأنعام"},
	7:   {"Al-A’raf", "الأعراف"},
	9:   {"At-Tawba", "التوبة"},
	10:  {"Yunus", "يونس"},
	11:  {"Hud", "هود"},
	12:  {"Yusuf", "يوسف"},
	13:  {"Ar-Ra’d", "الرعد"},
	14:  {"Ibrahim", "إبراهيم"},
	15:  {"Al-Hijr", "الحجر"},
	16:  {"An-Nahl", "النحل"},
	17:  {"Al-Isra", "الإسراء"},
	18:  {"Al-Kahf", "الكهف"},
	19:  {"Maryam", "مريم"},
	20:  {"Ta-Ha", "طه"},
	21:  {"Al-Anbiya", "الأنبياء"},
	22:  {"Al-Hajj", "الحج"},
	23:  {"Al-Mu’minun", "المؤمنون"},
	24:  {"An-Nur", "النور"},
	25:  {"Al-Furqan", "الفرقان"},
	28:  {"Al-Qasas", "القصص"},
	29:  {"Al-Ankabut", "العنكبوت"},
	30:  {"Ar-Rum", "الروم"},
	31:  {"Luqman", "لقمان"},
	33:  {"Al-Ahzab", "الأحزاب"},
	35:  {"Fatir", "فاطر"},
	36:  {"Ya-Sin", "يس"},
	37:  {"As-Saffat", "الصافات"},
	38:  {"Sad", "ص"},
	39:  {"Az-Zumar", "الزمر"},
	41:  {"Fussilat", "فصلت"},
	42:  {"Ash-Shura", "الشورى"},
	45:  {"Al-Jathiya", "الجاثية"},
	49:  {"Al-Hujurat", "الحجرات"},
	51:  {"Adh-Dhariyat", "الذاريات"},
	54:  {"Al-Qamar", "القمر"},
	55:  {"Ar-Rahman", "الرحمن"},
	57:  {"Al-Hadid", "الحديد"},
	59:  {"Al-Hashr", "الحشر"},
	64:  {"At-Taghabun", "التغابن"},
	67:  {"Al-Mulk", "الملك"},
	68:  {"Al-Qalam", "القلم"},
	73:  {"Al-Muzzammil", "المزمل"},
	93:  {"Ad-Duha", "الضحى"},
	94:  {"Ash-Sharh", "الشرح"},
	97:  {"Al-Qadr", "القدر"},
	108: {"Al-Kawthar", "الكوثر"},
}
