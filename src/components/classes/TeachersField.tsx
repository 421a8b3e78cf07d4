import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useStaff } from '../../hooks/useMembers';
import { toggleValue } from '../../utils/selection';
import { RowGroup } from '../common/Card';
import { ChoiceRow } from '../common/ChoiceRow';
import { Section } from '../layout/Section';
import { SectionQuery } from '../layout/SectionQuery';
import { getStaffRowProps } from '../office/memberFormat';
import type { ClassFormControl } from './classFormSchema';

export function TeachersField({ control }: { control: ClassFormControl }) {
  const { t } = useTranslation();
  const query = useStaff();
  const { field } = useController({ control, name: 'teacherIds' });
  return (
    <Section title={t('classes.teachers')}>
      <SectionQuery query={query}>
        {({ items }) => (
          <RowGroup>
            {items.map(member => (
              <ChoiceRow
                key={member.id}
                {...getStaffRowProps(t, member)}
                role="checkbox"
                isChecked={field.value.includes(member.id)}
                onPress={() =>
                  field.onChange(toggleValue(field.value, member.id))
                }
              />
            ))}
          </RowGroup>
        )}
      </SectionQuery>
    </Section>
  );
}
