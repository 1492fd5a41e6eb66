import { useTranslation } from 'react-i18next';

import { useShowDialog } from '@/components/modals/DialogHost';
import { ListRow } from '@/components/ui/ListRow';
import { LANGUAGES } from '@/core/profile';
import { LANGUAGE_NAMES } from '@/i18n/loadLanguage';
import { chooseLanguage } from '@/state/profile';

import { useReportFailure } from '../shared/useReportFailure';

export const LanguageRow = () => {
  const { t, i18n } = useTranslation();
  const showDialog = useShowDialog();
  const reportFailure = useReportFailure();
  const items = LANGUAGES.map((language) => ({
    label: LANGUAGE_NAMES[language],
    isChecked: language === i18n.language,
    onSelect: () => reportFailure(chooseLanguage(language), t('profile.languageFailed')),
  }));
  return (
    <ListRow
      icon="language"
      title={t('profile.language')}
      subtitle={items.find((item) => item.isChecked)?.label}
      onPress={() => showDialog({ title: t('profile.language'), items })}
    />
  );
};
