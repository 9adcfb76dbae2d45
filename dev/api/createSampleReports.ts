import type { DateTime } from 'luxon';
import type { StoredReport } from '../../server/reportStore';
import { REGION_IDS, REGIONS } from '../../src/data/regions/regions';
import type { Genus } from '../../src/data/sightings/contract/genera';
import { snapToCell, type Coordinates } from '../../src/data/sightings/contract/grid';
import { MAP_WINDOW_DAYS } from '../../src/data/sightings/contract/limits';
import { SAMPLE_TOWNS } from './sampleTowns';

const SEED = 20_270_110;
const KILOMETRES_PER_DEGREE = 111.2;
const MAX_SITES_PER_TOWN = 16;
const MAX_REPORTS_PER_SITE = 14;
const SITE_RADIUS_KM = 1.5;
const TOWN_RADIUS_KM = 22;
const UNKNOWN_GENUS_SHARE = 0.3;

/** The Park-Miller generator. Returns numbers between 0 and 1, exclusive. */
export function createRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => (state = (state * 48_271) % modulus) / modulus;
}

function getNearbyPosition(
  origin: Coordinates,
  radiusKm: number,
  random: () => number,
): Coordinates {
  const distance = (random() * radiusKm) / KILOMETRES_PER_DEGREE;
  const bearing = random() * 2 * Math.PI;
  const longitudeScale = Math.cos((origin.latitude * Math.PI) / 180);
  return {
    latitude: origin.latitude + distance * Math.cos(bearing),
    longitude: origin.longitude + (distance * Math.sin(bearing)) / longitudeScale,
  };
}

/** Invented reports in the map window, clustered at sites near real towns. Seeded, so repeatable. */
export function createSampleReports(now: DateTime<true>): StoredReport[] {
  const random = createRandom(SEED);
  /** An integer below `limit`. A higher `skew` favours low values. */
  const getRandomIndex = (limit: number, skew: number) => Math.floor(random() ** skew * limit);

  function createReport(site: Coordinates, genera: Genus[]): StoredReport {
    const { centre } = snapToCell(getNearbyPosition(site, SITE_RADIUS_KM, random));
    const time = now.toUTC().minus({ days: getRandomIndex(MAP_WINDOW_DAYS, 1) });
    return {
      cellCentreLat: centre.latitude,
      cellCentreLon: centre.longitude,
      date: time.toISODate(),
      genus: random() < UNKNOWN_GENUS_SHARE ? undefined : genera[getRandomIndex(genera.length, 3)],
      receivedAt: time.startOf('hour').toISO(),
    };
  }

  function createTownReports(town: Coordinates, genera: Genus[]): StoredReport[] {
    return Array.from({ length: 1 + getRandomIndex(MAX_SITES_PER_TOWN, 1) }, () => {
      const site = getNearbyPosition(town, TOWN_RADIUS_KM, random);
      const reportCount = 1 + getRandomIndex(MAX_REPORTS_PER_SITE, 3);
      return Array.from({ length: reportCount }, () => createReport(site, genera));
    }).flat();
  }

  return REGION_IDS.flatMap((regionId) =>
    Object.values(SAMPLE_TOWNS[regionId]).flatMap(([latitude, longitude]) =>
      createTownReports({ latitude, longitude }, REGIONS[regionId].establishedGenera),
    ),
  );
}
