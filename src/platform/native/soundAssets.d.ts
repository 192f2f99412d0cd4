declare module '*.wav' {
  /** Metro's id for the bundled file. */
  const assetId: number;
  export default assetId;
}
