import type { Basemap } from '../../src/data/sightings/sightingServices';

export const BASEMAP_PROTOCOL = 'bundle';
export const BASEMAP_DIRECTORY_URL = `${BASEMAP_PROTOCOL}://map`;

const assetUrls = import.meta.glob<string>('../../assets/map/*.{pbf,pmtiles}', {
  eager: true,
  import: 'default',
  query: '?url',
});

/** The files of assets/map, each named by its URL under BASEMAP_DIRECTORY_URL. */
export const basemapFiles = new Map<string, File>();

/** Holds the files in memory, so that the map works offline as it does on a phone. */
export const previewBasemap: Basemap = {
  async prepareFiles() {
    await Promise.all(
      Object.entries(assetUrls).map(async ([path, assetUrl]) => {
        const url = `${BASEMAP_DIRECTORY_URL}/${path.split('/').at(-1)}`;
        if (basemapFiles.has(url)) return;
        basemapFiles.set(url, new File([await (await fetch(assetUrl)).arrayBuffer()], url));
      }),
    );
    return BASEMAP_DIRECTORY_URL;
  },
};
