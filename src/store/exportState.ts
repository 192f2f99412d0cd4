export type ExportState =
  | { status: 'idle' }
  | { status: 'writing'; tripId: string; progressRatio: number }
  | { status: 'sharing'; tripId: string }
  | { status: 'failed'; tripId: string; cause: string };

export const INITIAL_EXPORT_STATE: ExportState = { status: 'idle' };
