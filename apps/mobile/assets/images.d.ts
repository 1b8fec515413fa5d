declare module '*.png' {
  /** Metro's identifier of the bundled asset. */
  const assetId: number;
  export default assetId;
}
