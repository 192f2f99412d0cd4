import * as z from 'zod/mini';

function defineEvent<Type extends string, Fields extends z.core.$ZodShape>(
  type: Type,
  fields: Fields,
) {
  return z.object({ type: z.literal(type), atMs: z.number().check(z.gte(0)), ...fields });
}

const optionalMeasurement = z._default(z.nullable(z.number()), null);

const eventSchema = z.discriminatedUnion('type', [
  defineEvent('bleNotification', { text: z.string() }),
  defineEvent('fix', {
    lat: z.number(),
    lon: z.number(),
    speedMs: optionalMeasurement,
    headingDeg: optionalMeasurement,
    accuracyM: optionalMeasurement,
  }),
  defineEvent('connectModule', {}),
  defineEvent('selectEngine', { engineInstance: z.int() }),
  defineEvent('acknowledgeFaults', {}),
  defineEvent('changeSettings', { settings: z.record(z.string(), z.unknown()) }),
  defineEvent('startTrip', {}),
  defineEvent('stopTrip', {}),
  defineEvent('armAnchorWatch', { lat: z.number(), lon: z.number(), radiusM: z.number() }),
  defineEvent('silenceAnchorAlarm', {}),
  defineEvent('disarmAnchorWatch', {}),
  defineEvent('suspendTimers', {}),
  defineEvent('resumeTimers', {}),
  defineEvent('restartApp', {}),
  defineEvent('snapshot', {}),
]);

export type ScenarioEvent = z.infer<typeof eventSchema>;

function parseEvent(line: string, previousAtMs: number): ScenarioEvent {
  const result = eventSchema.safeParse(JSON.parse(line));
  if (!result.success) {
    const fieldNames = result.error.issues.map((issue) => issue.path.join('.') || 'event');
    throw new Error(`missing or invalid field: ${fieldNames.join(', ')}`);
  }
  if (result.data.atMs < previousAtMs) {
    throw new Error(`atMs=${result.data.atMs} is less than the previous atMs=${previousAtMs}`);
  }
  return result.data;
}

/** Parses JSON Lines, skipping blank lines. Throws an error that names the first malformed line. */
export function parseScenario(text: string): ScenarioEvent[] {
  const events: ScenarioEvent[] = [];
  text.split('\n').forEach((line, index) => {
    if (line.trim() === '') return;
    try {
      events.push(parseEvent(line.trim(), events.at(-1)?.atMs ?? 0));
    } catch (error) {
      throw new Error(`Malformed scenario event on line ${index + 1}: ${(error as Error).message}`);
    }
  });
  return events;
}
