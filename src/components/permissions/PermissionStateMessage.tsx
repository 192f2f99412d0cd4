import type { ReactElement } from 'react';

import type { PermissionProblem } from '../../store/permissionState';
import { StateMessage } from '../StateMessage';
import { usePermissionMessage } from './usePermissionMessage';

export function PermissionStateMessage({ problem }: { problem: PermissionProblem }): ReactElement {
  return <StateMessage {...usePermissionMessage(problem)} />;
}
