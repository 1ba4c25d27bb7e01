/** Metro's id of the asset. */
declare const assetId: number;
export default assetId;
