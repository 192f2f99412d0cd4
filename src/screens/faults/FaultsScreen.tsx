import type { ReactElement } from 'react';
import { SectionList } from 'react-native';

import { Screen } from '../../components/Screen';
import { useContentStyle } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { StateMessage } from '../../components/StateMessage';
import { type Fault, isFaultOpen } from '../../domain/faults/fault';
import { useStoreValue } from '../../hooks/useStoreValue';
import { FaultCard } from './FaultCard';

function NoFaultsMessage(): ReactElement {
  const isConnected = useStoreValue('module', (state) => state.monitoringStatus === 'connected');
  return (
    <StateMessage
      icon="check-circle-outline"
      tone={isConnected ? 'success' : 'secondary'}
      title="No faults"
      body={
        isConnected
          ? 'Telltale is watching the engine, and any warning will be listed here.'
          : 'Engine warnings are listed here while a module is connected.'
      }
    />
  );
}

export function FaultsScreen(): ReactElement {
  const { currentFaults, pastFaults } = useStoreValue('faults', (state) => state);
  const openFaults = currentFaults.filter(isFaultOpen);
  // Cleared faults that still sound lead their section, because they wait for a tap.
  const clearedFaults = [...currentFaults.filter((fault) => !isFaultOpen(fault)), ...pastFaults];
  const sections = [
    { key: 'active', title: `Active · ${openFaults.length}`, data: openFaults },
    { key: 'cleared', title: 'Cleared', data: clearedFaults },
  ].filter(({ data }) => data.length > 0);

  return (
    <Screen title="Faults" hasBackButton>
      <SectionList<Fault, { title: string }>
        sections={sections}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <FaultCard fault={item} />}
        renderSectionHeader={({ section }) => <SectionHeader title={section.title} />}
        stickySectionHeadersEnabled={false}
        ListEmptyComponent={NoFaultsMessage}
        contentContainerStyle={useContentStyle()}
      />
    </Screen>
  );
}
