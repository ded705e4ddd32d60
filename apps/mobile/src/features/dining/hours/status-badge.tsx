import type { OpenStatus } from '@campus-helper/core/hours/open-status';
import { Badge } from '../../../ui/badge';
import { formatStatus, getStatusTone } from './hours-text';

export function StatusBadge({ status }: { status: OpenStatus }) {
  return <Badge label={formatStatus(status)} tone={getStatusTone(status)} />;
}
