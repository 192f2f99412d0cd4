import type { ReactElement } from 'react';

import type { PermissionProblem } from '../../store/permissionState';
import { Notice, type NoticeProps } from '../Notice';
import { usePermissionMessage } from './usePermissionMessage';

/** The optional fields replace the general message with what the problem means on this screen. */
interface PermissionNoticeProps extends Partial<NoticeProps> {
  problem: PermissionProblem;
}

export function PermissionNotice({ problem, ...overrides }: PermissionNoticeProps): ReactElement {
  return <Notice {...usePermissionMessage(problem)} {...overrides} />;
}
