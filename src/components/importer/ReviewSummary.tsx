import { useTranslation } from 'react-i18next';

import type {
  ImportDuplicatePolicy,
  ImportSummary,
} from '../../services/generated';
import { vImportDuplicatePolicy } from '../../services/generated/valibot.gen';
import { RowGroup } from '../common/Card';
import { IconBox } from '../common/IconBox';
import { StatTile } from '../common/StatTile';
import { Columns } from '../layout/Columns';
import { OptionRow } from './OptionRow';

interface ReviewSummaryProps {
  summary: ImportSummary;
  hasDuplicates: boolean;
  policy?: ImportDuplicatePolicy;
  onSelectPolicy: (policy: ImportDuplicatePolicy) => void;
}

export function ReviewSummary({
  summary,
  hasDuplicates,
  policy = 'ask',
  onSelectPolicy,
}: ReviewSummaryProps) {
  const { t } = useTranslation();
  return (
    <>
      <Columns>
        <StatTile
          icon="account-plus-outline"
          tone="success"
          value={summary.newLearnerCount}
          label={t('importer.outcomes.added')}
        />
        <StatTile
          icon="account-check-outline"
          tone="info"
          value={summary.duplicateRowCount}
          label={t('importer.outcomes.existing')}
        />
        <StatTile
          icon="minus-circle-outline"
          tone="neutral"
          value={summary.skippedRowCount}
          label={t('importer.outcomes.skipped')}
        />
      </Columns>
      {hasDuplicates && (
        <RowGroup>
          <OptionRow
            title={t('importer.policy.title')}
            subtitle={t(`importer.policy.labels.${policy}`)}
            leading={<IconBox icon="account-multiple-outline" tone="warning" />}
            options={vImportDuplicatePolicy.options.map(value => ({
              value,
              label: t(`importer.policy.labels.${value}`),
              description: t(`importer.policy.hints.${value}`),
            }))}
            value={policy}
            onSelect={onSelectPolicy}
          />
        </RowGroup>
      )}
    </>
  );
}
