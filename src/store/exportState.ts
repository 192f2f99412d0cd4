export type ExportState =
  | { status: 'idle' }
  | { status: 'writing'; progressRatio: number }
  | { status: 'sharing' }
  | { status: 'failed'; cause: string };

export const INITIAL_EXPORT_STATE: ExportState = { status: 'idle' };
