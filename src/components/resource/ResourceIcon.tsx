import { IconBox } from '../common/IconBox';
import { getResourceType } from './resourceTypes';

export function ResourceIcon({ mime }: { mime: string | undefined }) {
  const { icon, tone } = getResourceType(mime);
  return <IconBox icon={icon} tone={tone} />;
}
