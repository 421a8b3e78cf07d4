import { RowGroup } from '../common/Card';
import type { IconName } from '../common/Icon';
import { IconBox } from '../common/IconBox';
import { ListRow } from '../common/ListRow';

interface IntroCardProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Says what the form below it is for. */
export function IntroCard({ icon, title, message }: IntroCardProps) {
  return (
    <RowGroup>
      <ListRow
        title={title}
        subtitle={message}
        leading={<IconBox icon={icon} />}
      />
    </RowGroup>
  );
}
