import type { Tone } from '../../constants/theme';
import { RowGroup } from '../common/Card';
import type { IconName } from '../common/Icon';
import { IconBox } from '../common/IconBox';
import { ListRow } from '../common/ListRow';

interface IntroCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

/** Says what the form below it is for. */
export function IntroCard({ icon, tone, title, message }: IntroCardProps) {
  return (
    <RowGroup>
      <ListRow
        title={title}
        subtitle={message}
        leading={<IconBox icon={icon} tone={tone} />}
      />
    </RowGroup>
  );
}
