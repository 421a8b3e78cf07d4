import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/layout/Screen';
import { getMemberRowProps } from '../../components/office/memberFormat';
import {
  MemberList,
  MemberSearchField,
} from '../../components/office/MemberSearch';
import type { ScreenProps } from '../../types/navigation';

/** The first step of recording a report that a guardian phoned in. */
export function AbsenceLearnerPickerScreen({
  navigation,
}: ScreenProps<'AbsenceLearnerPicker'>) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  return (
    <Screen
      hasCloseButton
      title={t('absence.form.record')}
      headerAccessory={
        <MemberSearchField value={search} onChangeText={setSearch} />
      }
    >
      <MemberList
        group="learners"
        search={search}
        renderItem={learner => (
          <ListRow
            {...getMemberRowProps(t, learner)}
            onPress={() =>
              navigation.replace('AbsenceReportEditor', {
                learnerId: learner.id,
              })
            }
          />
        )}
      />
    </Screen>
  );
}
