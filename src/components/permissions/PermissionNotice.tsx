import type { ReactElement } from 'react';

import type { PermissionProblem } from '../../store/permissionState';
import type { Message } from '../Message';
import { Notice } from '../Notice';
import { usePermissionMessage } from './usePermissionMessage';

/** The optional fields replace the general message with what the problem means on this screen. */
interface PermissionNoticeProps extends Partial<
  Pick<Message, 'title' | 'body' | 'tone' | 'action'>
> {
  problem: PermissionProblem;
}

export function PermissionNotice({ problem, ...overrides }: PermissionNoticeProps): ReactElement {
  return <Notice {...usePermissionMessage(problem)} {...overrides} />;
}
