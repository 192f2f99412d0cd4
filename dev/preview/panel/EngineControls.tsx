import type { ReactElement } from 'react';

import { FAULT_CATALOG, MODULE_FAULT_CODES } from '../../../src/domain/faults/faultCatalog';
import type { Simulator } from '../../simulator/Simulator';
import { Checkbox } from './Checkbox';

const BITS_PER_STATUS_WORD = 16;

/** The coolant range reaches past 150 °C, where the app rejects the frame. */
const SLIDERS = [
  { field: 'rpm', label: 'RPM', min: 0, max: 10_000, step: 50 },
  { field: 'coolantC', label: 'Coolant, °C', min: 0, max: 160, step: 1 },
  { field: 'voltage', label: 'Voltage, V', min: 8, max: 32, step: 0.1 },
  { field: 'trimPct', label: 'Trim, %', min: 0, max: 100, step: 1 },
] as const;

export function EngineControls({ simulator }: { simulator: Simulator }): ReactElement {
  const values = simulator.getEngineValues();
  return (
    <fieldset>
      <legend>Engine 1</legend>
      {SLIDERS.map(({ field, label, ...range }) => (
        <label key={field} className="slider">
          {label}
          <input
            type="range"
            {...range}
            value={values[field] ?? 0}
            onChange={(event) => simulator.setEngineValues({ [field]: event.target.valueAsNumber })}
          />
          <span aria-hidden>{values[field]?.toFixed(range.step < 1 ? 1 : 0)}</span>
        </label>
      ))}
      <details>
        <summary>Status bits</summary>
        {MODULE_FAULT_CODES.map((code, index) => {
          const field = index < BITS_PER_STATUS_WORD ? 'statusWord1' : 'statusWord2';
          const statusWord = values[field] ?? 0;
          const mask = 1 << (index % BITS_PER_STATUS_WORD);
          return (
            <Checkbox
              key={code}
              label={`${code} ${FAULT_CATALOG[code].title}`}
              isChecked={(statusWord & mask) !== 0}
              onChange={() => simulator.setEngineValues({ [field]: statusWord ^ mask })}
            />
          );
        })}
      </details>
    </fieldset>
  );
}
