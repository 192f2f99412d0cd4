import { nanoid } from 'nanoid/non-secure';

import { deletePinRow, readPins, upsertPin } from '../database/pinRepository';
import type { Coordinate } from '../domain/navigation/geodesy';
import { type Pin, type PinFields, pinFieldsSchema } from '../domain/pins/pin';
import type { ServiceContext } from './runtime/ServiceContext';
import { excludeKnownIds } from './storage/excludeKnownIds';

export class PinService {
  constructor(private readonly context: ServiceContext) {}

  async loadPins(): Promise<void> {
    const storedPins = await this.context.database.runTask(readPins);
    this.context.stores.pins.setState(({ pins }) => ({
      pins: [...excludeKnownIds(storedPins, pins), ...pins],
    }));
  }

  /** A new, unnamed pin. It is not stored until `savePin`. */
  createDraftPin({ lat, lon }: Coordinate): Pin {
    const createdAtMs = this.context.clock.getTimeMs();
    return { id: nanoid(), name: '', note: '', icon: 'generic', lat, lon, createdAtMs };
  }

  /** Adds or updates `pin` with the trimmed `fields`. Throws if they are invalid. */
  savePin(pin: Pin, fields: PinFields): void {
    const savedPin = { ...pin, ...pinFieldsSchema.parse(fields) };
    this.context.stores.pins.setState(({ pins }) => ({
      pins: pins.some(({ id }) => id === pin.id)
        ? pins.map((other) => (other.id === pin.id ? savedPin : other))
        : [...pins, savedPin],
    }));
    this.context.enqueueTransaction(`pin:${pin.id}`, (connection) =>
      upsertPin(connection, savedPin),
    );
  }

  deletePin(pinId: string): void {
    this.context.stores.pins.setState(({ pins }) => ({
      pins: pins.filter(({ id }) => id !== pinId),
    }));
    this.context.enqueueTransaction(`pin:${pinId}`, (connection) =>
      deletePinRow(connection, pinId),
    );
  }
}
