import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Footnote } from '../../components/Footnote';
import type { Message } from '../../components/Message';
import { Notice } from '../../components/Notice';
import { RowList } from '../../components/RowList';
import { SectionHeader } from '../../components/SectionHeader';
import { StateMessage } from '../../components/StateMessage';
import { useServices } from '../../hooks/useServices';
import { useSetting, useStoreValue } from '../../hooks/useStoreValue';
import type { DiscoveredModule } from '../../platform/ModuleLink';
import type { ScanState } from '../../store/scanState';
import { ModuleRow } from './ModuleRow';

const SEARCH_ADVICE = 'Switch the ignition on and move closer to the engine.';

function getEmptyMessage(
  scanStatus: ScanState['scanStatus'],
  hasModule: boolean,
  startScan: () => void,
): Message {
  const action = { label: 'Scan again', onPress: startScan };
  switch (scanStatus) {
    case 'idle':
    case 'scanning':
      return { icon: 'spinner', tone: 'accent', title: 'Looking for modules', body: SEARCH_ADVICE };
    case 'failed': {
      const body = 'Wait half a minute, or switch Bluetooth off and on, then scan again.';
      return { icon: 'alert', tone: 'warning', title: 'The scan didn’t work', body, action };
    }
    case 'finished': {
      const title = hasModule ? 'No other modules found' : 'No modules found';
      return { icon: 'magnify', tone: 'secondary', title, body: SEARCH_ADVICE, action };
    }
  }
}

/** Scans when it appears, and lists the modules other than the remembered one. */
export function NearbyModules(): ReactElement {
  const { module, scan } = useServices();
  const rememberedModuleId = useSetting('rememberedModuleId');
  const { scanStatus, discoveredModules } = useStoreValue('scan', (state) => state);
  const hasEngineData = useStoreValue(
    'engine',
    ({ engineInstances }) => engineInstances.length > 0,
  );
  const [replacement, setReplacement] = useState<DiscoveredModule | null>(null);
  useFocusEffect(
    useCallback(() => {
      scan.startScan();
      return () => scan.stopScan();
    }, [scan]),
  );

  function connectModule(discoveredModule: DiscoveredModule): void {
    setReplacement(null);
    scan.stopScan();
    module.connectModule(discoveredModule);
  }

  const hasModule = rememberedModuleId !== null;
  const otherModules = discoveredModules.filter(({ id }) => id !== rememberedModuleId);
  const emptyMessage = getEmptyMessage(scanStatus, hasModule, () => scan.startScan());
  if (otherModules.length === 0 && !hasModule) return <StateMessage {...emptyMessage} />;

  const isScanning = scanStatus === 'scanning';
  return (
    <>
      <SectionHeader title="Nearby modules">
        {isScanning && (
          <AppText variant="caption" tone="secondary">
            Scanning…
          </AppText>
        )}
      </SectionHeader>
      {otherModules.length === 0 ? (
        <Notice {...emptyMessage} />
      ) : (
        <>
          <RowList>
            {otherModules.map((other) => (
              <ModuleRow
                key={other.id}
                module={other}
                onPress={() => (hasEngineData ? setReplacement(other) : connectModule(other))}
              />
            ))}
          </RowList>
          <Footnote>Don’t see your module? {SEARCH_ADVICE}</Footnote>
          {!isScanning && <Button label="Scan again" onPress={() => scan.startScan()} />}
        </>
      )}
      {replacement && (
        <Dialog
          title={`Switch to ${replacement.name ?? 'this module'}?`}
          body="Telltale forgets the current module, stops watching its engine and clears its active faults."
          confirmButton={{ label: 'Switch module', onPress: () => connectModule(replacement) }}
          onCancel={() => setReplacement(null)}
        />
      )}
    </>
  );
}
