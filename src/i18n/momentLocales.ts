import 'moment/locale/ar';
import 'moment/locale/bs';
import 'moment/locale/da';
import 'moment/locale/de';
import 'moment/locale/fr';
import 'moment/locale/nl';
import 'moment/locale/sv';
import 'moment/locale/tr';
import 'moment/locale/ur';

import moment from 'moment';

const MONDAY_WEEK = { dow: 1, doy: 4 };

// Counts use ASCII digits in every language, so dates do too.
moment.updateLocale('ar', { postformat: (text: string) => text });

// moment has no Somali locale.
moment.defineLocale('so', {
  months:
    'Janaayo Febraayo Maarso Abriil Maajo Juun Luulyo Agoosto Sebteembar Oktoobar Nofeembar Diseembar'.split(
      ' ',
    ),
  monthsShort: 'Jan Feb Mar Abr Maj Jun Lul Ago Seb Okt Nof Dis'.split(' '),
  weekdays: 'Axad Isniin Talaado Arbaco Khamiis Jimco Sabti'.split(' '),
  weekdaysShort: 'Axd Isn Tal Arb Kha Jim Sab'.split(' '),
  weekdaysMin: 'Ax Is Ta Ar Kh Ji Sa'.split(' '),
  week: MONDAY_WEEK,
});

// Each import and update also selects its locale. English must come last: API dates use the default.
moment.updateLocale('en', { week: MONDAY_WEEK });
