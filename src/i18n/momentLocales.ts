import 'moment/locale/ar';

import moment from 'moment';

// Counts use ASCII digits in every language, so dates do too.
moment.updateLocale('ar', { postformat: (text: string) => text });
// Each import and update also selects its locale. English must come last: API dates use the default.
moment.updateLocale('en', { week: { dow: 1, doy: 4 } });
