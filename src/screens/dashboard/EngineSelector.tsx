import type { ReactElement } from 'react';

import { SegmentedControl, type SegmentOption } from '../../components/SegmentedControl';
import { SEVERITY_APPEARANCE } from '../../components/severityAppearance';
import { formatEngineName } from '../../domain/engine/engineState';
import { getFaultSeverity } from '../../domain/faults/fault';
import { useServices } from '../../hooks/useServices';
import { useStoreFields, useStoreValue } from '../../hooks/useStoreValue';

/** With more engines than this, the full names no longer fit a phone. */
const MAXIMUM_NAMED_ENGINE_COUNT = 3;

/** Renders nothing unless the module reports more than one engine. */
export function EngineSelector(): ReactElement | null {
  const { engine } = useServices();
  const engineInstances = useStoreValue('engine', (state) => state.engineInstances);
  const selectedInstance = useStoreValue('engine', (state) => state.selectedInstance);
  const severities = useStoreFields('faults', ({ currentFaults }) =>
    engineInstances.map((instance) => {
      const mostUrgentFault = currentFaults.find((fault) => fault.engineInstance === instance);
      return mostUrgentFault && getFaultSeverity(mostUrgentFault);
    }),
  );
  if (engineInstances.length < 2) return null;

  const options = engineInstances.map((instance, index): SegmentOption<number> => {
    const name = formatEngineName(instance);
    const severity = severities[index];
    return {
      value: instance,
      label: engineInstances.length > MAXIMUM_NAMED_ENGINE_COUNT ? String(instance + 1) : name,
      spokenLabel: severity ? `${name}, has a fault` : name,
      badge: severity && SEVERITY_APPEARANCE[severity],
    };
  });
  return (
    <SegmentedControl
      label="Engine"
      options={options}
      selectedValue={selectedInstance}
      onSelect={(instance) => engine.selectEngine(instance)}
    />
  );
}
