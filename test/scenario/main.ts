import { readFileSync } from 'node:fs';

import { runScenario } from './runScenario';
import { parseScenario } from './scenarioEvents';

async function printSnapshots(scenarioPath: string | undefined): Promise<void> {
  if (scenarioPath === undefined) throw new Error('Usage: npm run scenario -- <file.jsonl>');
  const snapshots = await runScenario(parseScenario(readFileSync(scenarioPath, 'utf8')));
  for (const snapshot of snapshots) console.log(JSON.stringify(snapshot));
}

printSnapshots(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
