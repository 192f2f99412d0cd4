import type { Pin } from '../domain/pins/pin';

export interface PinState {
  /** The oldest first. */
  pins: Pin[];
}

export const INITIAL_PIN_STATE: PinState = { pins: [] };
