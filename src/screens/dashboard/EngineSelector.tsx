import type { ReactElement } from 'react';

import { SegmentedControl, type SegmentOption } from '../../components/SegmentedControl';
import { formatEngineName } from '../../domain/engine/engineState';
import { useServices } from '../../hooks/useServices';
import { useStoreFields, useStoreValue } from '../../hooks/useStoreValue';

/** With more engines than this, the full names no longer fit a phone. */
const MAXIMUM_NAMED_ENGINE_COUNT = 3;

/** Renders nothing unless the module reports more than one engine. */
export function EngineSelector(): ReactElement | null {
  const { engine } = useServices();
  const engineInstances = useStoreValue('engine', (state) => state.engineInstances);
  const selectedInstance = useStoreValue('engine', (state) => state.selectedInstance);
  const faultyInstances = useStoreFields('faults', ({ currentFaults }) =>
    currentFaults.map(({ engineInstance }) => engineInstance),
  );
  if (engineInstances.length < 2) return null;

  const options = engineInstances.map((instance): SegmentOption<number> => {
    const name = formatEngineName(instance);
    const hasFault = faultyInstances.includes(instance);
    return {
      value: instance,
      label: engineInstances.length > MAXIMUM_NAMED_ENGINE_COUNT ? String(instance + 1) : name,
      spokenLabel: hasFault ? `${name}, has a fault` : name,
      icon: hasFault ? 'alert' : undefined,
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
