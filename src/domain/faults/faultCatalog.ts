export type FaultSeverity = 'info' | 'warning' | 'critical';

interface FaultDefinition {
  severity: FaultSeverity;
  title: string;
  advice: string;
}

function defineFault(severity: FaultSeverity, title: string, advice: string): FaultDefinition {
  return { severity, title, advice };
}

/** In bit order: bits 0–15 of status word 1, then bits 0–7 of status word 2. */
// prettier-ignore
const MODULE_FAULTS = {
  'ENG-01': defineFault('warning', 'Check engine', 'Ease off and have the engine’s own codes read.'),
  'ENG-02': defineFault('critical', 'Engine over temperature', 'Slow down and check that cooling water is flowing.'),
  'ENG-03': defineFault('critical', 'Low oil pressure', 'Stop the engine as soon as it is safe and check the oil.'),
  'ENG-04': defineFault('warning', 'Low oil level', 'Check the dipstick and top up the oil.'),
  'ENG-05': defineFault('warning', 'Low fuel pressure', 'Check the fuel level, the filter and the primer bulb.'),
  'ENG-06': defineFault('warning', 'Low system voltage', 'Switch off what you can and check the battery terminals.'),
  'ENG-07': defineFault('critical', 'Low coolant level', 'Stop the engine and let it cool before you open the cap.'),
  'ENG-08': defineFault('critical', 'No cooling water flow', 'Stop the engine and check the intake and the impeller.'),
  'ENG-09': defineFault('warning', 'Water in fuel', 'Drain the fuel filter’s water separator.'),
  'ENG-10': defineFault('warning', 'Battery not charging', 'Check the alternator belt and its wiring.'),
  'ENG-11': defineFault('info', 'Preheating', 'Wait for the glow plugs before you start the engine.'),
  'ENG-12': defineFault('warning', 'High boost pressure', 'Ease off the throttle and have the turbo checked.'),
  'ENG-13': defineFault('warning', 'Rev limit exceeded', 'Ease off the throttle and check the propeller.'),
  'ENG-14': defineFault('warning', 'Exhaust recirculation fault', 'Have the EGR system checked in port.'),
  'ENG-15': defineFault('warning', 'Throttle sensor fault', 'Expect uneven throttle and take care when docking.'),
  'ENG-16': defineFault('critical', 'Emergency stop', 'Check that everyone is aboard and the kill cord is in place.'),
  'ENG-17': defineFault('warning', 'Engine warning, level 1', 'Look at the engine’s own display for the cause.'),
  'ENG-18': defineFault('warning', 'Engine warning, level 2', 'Slow down and look at the engine’s own display.'),
  'ENG-19': defineFault('warning', 'Power reduced', 'The engine is protecting itself, so head for port gently.'),
  'ENG-20': defineFault('info', 'Maintenance needed', 'Book the engine’s next service.'),
  'ENG-21': defineFault('warning', 'Engine communication error', 'Check the engine’s network cable and its plugs.'),
  'ENG-22': defineFault('info', 'Secondary throttle in use', 'Check which helm station has control.'),
  'ENG-23': defineFault('info', 'Not in neutral', 'Shift into neutral to start the engine.'),
  'ENG-24': defineFault('warning', 'Engine shutting down', 'Steer clear of hazards and get the anchor ready.'),
};

// prettier-ignore
const THRESHOLD_FAULTS = {
  'COOLANT-HIGH': defineFault('critical', 'Engine overheating', 'Slow down and check that cooling water is flowing.'),
  'VOLT-LOW': defineFault('warning', 'Battery voltage low', 'Switch off what you can and check that the engine is charging.'),
  'VOLT-HIGH': defineFault('warning', 'Battery voltage high', 'Have the voltage regulator checked before it harms the battery.'),
  'DATA-RANGE': defineFault('warning', 'A sensor is sending impossible readings', 'Overheat protection may be off, so watch the engine’s own gauges.'),
};

export type ModuleFaultCode = keyof typeof MODULE_FAULTS;
export type FaultCode = ModuleFaultCode | keyof typeof THRESHOLD_FAULTS;

export const MODULE_FAULT_CODES = Object.keys(MODULE_FAULTS) as ModuleFaultCode[];

export const FAULT_CATALOG: Record<FaultCode, FaultDefinition> = {
  ...MODULE_FAULTS,
  ...THRESHOLD_FAULTS,
};

export function getFaultSource(code: FaultCode): 'module' | 'threshold' {
  return code in MODULE_FAULTS ? 'module' : 'threshold';
}
