export interface AppState {
  /** False until the stored settings, anchor watch and permissions have been read. */
  isRestored: boolean;
  isForeground: boolean;
}

export const INITIAL_APP_STATE: AppState = { isRestored: false, isForeground: true };
