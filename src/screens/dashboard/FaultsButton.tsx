import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { SEVERITY_APPEARANCE } from '../../components/severityAppearance';
import { getFaultSeverity } from '../../domain/faults/fault';
import { useStoreValue } from '../../hooks/useStoreValue';

export function FaultsButton(): ReactElement {
  const faultCount = useStoreValue('faults', ({ currentFaults }) => currentFaults.length);
  const tone = useStoreValue('faults', ({ currentFaults: [fault] }) =>
    fault ? SEVERITY_APPEARANCE[getFaultSeverity(fault)].tone : 'secondary',
  );
  return (
    <IconButton
      icon={faultCount > 0 ? 'bell-ring' : 'bell-outline'}
      label={faultCount > 0 ? `Faults, ${faultCount} active` : 'Faults'}
      tone={tone}
      onPress={() => router.navigate('/faults')}
    />
  );
}
