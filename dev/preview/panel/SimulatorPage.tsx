import './panel.css';

import { type ReactElement, useEffect, useReducer, useState } from 'react';

import { type ScenarioName, SCENARIOS } from '../../simulator/scenarios';
import type { LaunchOptions } from '../launchOptions';
import type { SimulatedPhone } from '../phone/startPhone';
import { EngineControls } from './EngineControls';
import { PhoneControls } from './PhoneControls';

const REFRESH_INTERVAL_MS = 250;
const SCENARIO_NAMES = Object.keys(SCENARIOS) as ScenarioName[];

/** The app in a phone-sized iframe, which gives it a viewport of its own, beside the controls. */
export function SimulatorPage(): ReactElement {
  const [launch, setLaunch] = useState<{ id: number; options: LaunchOptions }>({
    id: 0,
    options: { scenario: 'cruise' },
  });
  const [phone, setPhone] = useState<SimulatedPhone>();

  // The controls read the simulator and the fakes directly, and those emit no change events.
  const [, refreshControls] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timerId = setInterval(refreshControls, REFRESH_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, []);

  function launchPhone(options: LaunchOptions): void {
    setPhone(undefined);
    setLaunch({ id: launch.id + 1, options });
  }

  const { scenario } = launch.options;
  return (
    <div className="simulator-page">
      <div className="phone">
        <iframe
          key={launch.id}
          title="Telltale"
          name={JSON.stringify(launch.options)}
          // Browsers refuse to nest a page with the URL of its parent.
          src="/?phone"
          width={390}
          height={844}
          onLoad={(event) => void event.currentTarget.contentWindow?.phoneStartup?.then(setPhone)}
        />
        {phone?.adapters.appLifecycle.isForeground() === false && (
          <div className="lock-screen">Locked</div>
        )}
      </div>
      <aside className="panel" onChange={refreshControls}>
        <h1>Simulator</h1>
        <p>
          This panel is not part of the app. The boat and the coastline are invented. Click anywhere
          once, or the browser keeps the alarm silent.
        </p>
        <fieldset>
          <legend>Scenario (erases the app’s data)</legend>
          <div className="buttons">
            {SCENARIO_NAMES.map((name) => (
              <button
                key={name}
                aria-pressed={name === scenario}
                onClick={() => launchPhone({ scenario: name })}
              >
                {SCENARIOS[name].title}
              </button>
            ))}
          </div>
        </fieldset>
        <div className="buttons">
          <button
            onClick={() =>
              launchPhone({
                scenario,
                isRestart: true,
                permissions: phone?.adapters.permissions.snapshot,
              })
            }
          >
            Restart the app with its data
          </button>
        </div>
        {phone && <EngineControls simulator={phone.simulator} />}
        {phone && <PhoneControls phone={phone} />}
      </aside>
    </div>
  );
}
