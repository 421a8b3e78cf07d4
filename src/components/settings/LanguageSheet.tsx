import { useTranslation } from 'react-i18next';

import { useObservable } from '../../hooks/useObservable';
import { LANGUAGE_CODES, languages } from '../../i18n/languages';
import { useServices } from '../../store/ServicesContext';
import { OptionSheet } from '../common/OptionSheet';

const options = LANGUAGE_CODES.map(code => ({
  value: code,
  label: languages[code].nativeName,
}));

export function useLanguageName(): string {
  return languages[useObservable(useServices().language)].nativeName;
}

export function LanguageSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { language } = useServices();
  const selectedCode = useObservable(language);
  return (
    <OptionSheet
      title={t('settings.language')}
      options={options}
      value={selectedCode}
      onSelect={code => void language.save(code)}
      onClose={onClose}
    />
  );
}
