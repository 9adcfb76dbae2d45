/** The start of the SHA-256 of assets/map, written by tools/basemap. It names Android's copy. */
export const BASEMAP_VERSION = '0';
