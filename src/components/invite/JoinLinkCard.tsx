import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useClass } from '../../hooks/useClasses';
import { useJoinLinkMutations } from '../../hooks/useInvites';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { JoinLink } from '../../services/generated';
import { useMembership } from '../../store/AccountContext';
import { useDates } from '../../store/DatesContext';
import { usePlatform } from '../../store/ServicesContext';
import { createThemedStyles } from '../../store/ThemeContext';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { CardHeader } from '../common/CardHeader';
import { IconBox } from '../common/IconBox';
import { Columns } from '../layout/Columns';

export function JoinLinkCard({ link }: { link: JoinLink }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dates = useDates();
  const { files } = usePlatform();
  const { masjidName } = useMembership();
  const { revokeJoinLink } = useJoinLinkMutations();
  const { runAction, isBusy } = useAction();
  const isOnline = useIsOnline();
  const isClassArchived = useClass(link.classId)?.isArchived;

  // The URL stays outside the translation, whose direction marks would become part of it.
  const sharedText = `${t('invite.links.shareText', { masjidName })}\n${link.url}`;
  const handleRevoke = () =>
    runAction({
      confirmation: {
        icon: 'link-variant-off',
        title: t('invite.links.revokeTitle'),
        message: t('invite.links.revokeMessage'),
        confirmLabel: t('invite.revoke.action'),
        isDestructive: true,
      },
      sendRequest: () => revokeJoinLink({ path: { joinLinkId: link.id } }),
      successMessage: t('invite.links.revoked'),
    });

  return (
    <View style={styles.card}>
      <CardHeader
        title={link.className ?? t('invite.links.anyClass')}
        subtitle={t('invite.links.createdOn', {
          date: dates.formatInstant(link.createdAt),
        })}
        leading={<IconBox icon="link-variant" />}
        pill={
          isClassArchived
            ? { label: t('classes.archivedClass'), tone: 'neutral' }
            : undefined
        }
      />
      <View style={styles.code}>
        <AppText variant="bodyStrong" align="center" selectable>
          {t('invite.links.code', {
            code: link.code.replace(/(.{4})(?=.)/g, '$1 '),
          })}
        </AppText>
      </View>
      <Columns>
        <Button
          isCompact
          variant="dangerSecondary"
          label={t('invite.revoke.action')}
          isDisabled={isBusy || !isOnline}
          onPress={handleRevoke}
        />
        <Button
          isCompact
          variant="secondary"
          icon="share-variant-outline"
          label={t('invite.links.share')}
          isDisabled={isClassArchived}
          onPress={() =>
            runAction({ sendRequest: () => files.shareText(sharedText) })
          }
        />
      </Columns>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { padding: spacing.lg, gap: spacing.md },
  code: {
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
}));
