import { useServices } from '../../hooks/useServices';
import { useStoreValue } from '../../hooks/useStoreValue';
import { canPromptFor, type PermissionProblem } from '../../store/permissionState';
import type { Message } from '../Message';
import { PERMISSION_TEXT } from './permissionText';

type PermissionMessage = Message & Required<Pick<Message, 'action'>>;

/** Explains `problem`, with an action that shows the system prompt or opens system settings. */
export function usePermissionMessage(problem: PermissionProblem): PermissionMessage {
  const { permissions } = useServices();
  const canPrompt = useStoreValue('permissions', (snapshot) => canPromptFor(problem, snapshot));
  const { promptLabel, ...text } = PERMISSION_TEXT[problem];
  return {
    ...text,
    tone: canPrompt ? 'accent' : 'warning',
    action: {
      label: canPrompt && promptLabel ? promptLabel : 'Open settings',
      onPress: () => void permissions.resolveProblem(problem),
    },
  };
}
