import { areSettingsValid, type Settings } from '../domain/settings/settings';
import type { ServiceContext } from './runtime/ServiceContext';

export class SettingsService {
  constructor(private readonly context: ServiceContext) {}

  /** Returns false, and changes nothing, if the result would be out of range or unordered. */
  changeSettings(changes: Partial<Settings>): boolean {
    const { settings } = this.context.stores;
    const isValid = areSettingsValid({ ...settings.getState(), ...changes });
    if (isValid) settings.setState(changes);
    return isValid;
  }
}
