import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useMembers } from '../../hooks/useMembers';
import type { MemberGroup, MemberSummary } from '../../services/generated';
import { TextField, type TextFieldProps } from '../common/TextField';
import { GroupedList } from '../layout/GroupedList';
import { QueryContent } from '../layout/QueryContent';

const MAX_SEARCH_LENGTH = 200;

/** The search field of a `MemberList`, for a screen's header. */
export function MemberSearchField(
  props: Pick<TextFieldProps, 'value' | 'onChangeText'>,
) {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <TextField
        {...props}
        label={t('member.search.label')}
        icon="magnify"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
      />
    </View>
  );
}

interface MemberListProps {
  group: MemberGroup;
  search: string;
  excludedId?: string;
  header?: ReactNode;
  renderItem: (member: MemberSummary) => ReactElement;
}

export function MemberList({
  group,
  search,
  excludedId,
  ...listProps
}: MemberListProps) {
  const { t } = useTranslation();
  const query = useMembers(group, search);
  const emptyReason = search ? 'search' : group;
  return (
    <QueryContent query={query}>
      {items => (
        <GroupedList
          {...listProps}
          sections={[{ items: items.filter(({ id }) => id !== excludedId) }]}
          getKey={({ id }) => id}
          emptyState={{
            icon: search ? 'account-search-outline' : 'account-group-outline',
            title: t(`member.empty.${emptyReason}.title`),
            message: t(`member.empty.${emptyReason}.message`),
          }}
          onRefresh={query.refetch}
          onEndReached={query.loadNextPage}
        />
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
