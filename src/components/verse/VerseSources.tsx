import { useTranslation } from 'react-i18next';

import type { DailyVerse, VerseCredit } from '../../services/generated';
import {
  findTranslation,
  formatVerseCredit,
} from '../../services/verse/dailyVerse';
import { usePlatform } from '../../store/ServicesContext';
import { useToast } from '../../store/ToastContext';
import { RowGroup } from '../common/Card';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';

/** Credits each imported part of `verse`, with the link that its licence may require. */
export function VerseSources({ verse }: { verse: DailyVerse }) {
  const { t, i18n } = useTranslation();
  const { arabic, recitation } = verse;
  const translation = findTranslation(verse, i18n.language);
  return (
    <RowGroup>
      {arabic && <SourceRow title={t('verse.text')} credit={arabic.credit} />}
      {translation && (
        <SourceRow title={t('verse.translation')} credit={translation.credit} />
      )}
      {recitation && (
        <SourceRow title={t('verse.recitation')} credit={recitation.credit} />
      )}
    </RowGroup>
  );
}

function SourceRow({ title, credit }: { title: string; credit: VerseCredit }) {
  const { t } = useTranslation();
  const { links } = usePlatform();
  const showToast = useToast();
  const subtitle = formatVerseCredit(credit);
  if (!credit.url) {
    return <ListRow title={title} subtitle={subtitle} />;
  }
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={<Icon name="open-in-new" color="textMuted" size={20} />}
      onPress={() => {
        links
          .openUrl(credit.url)
          .catch(() => showToast(t('verse.linkFailed'), 'danger'));
      }}
    />
  );
}
