import type { RegionId } from './regions';

/** The date on which the lists were last compared with their sources. */
export const RISK_AREAS_COMPILED = '2027-01-10';

export const RISK_AREA_IDS = {
  germanSpeaking: ['germany', 'austria', 'switzerland'],
  france: ['franceLyme', 'franceTbe', 'franceSouth'],
  lowCountries: ['netherlands', 'belgium'],
  britainIreland: ['britainLyme', 'britainTbe'],
  nordics: ['sweden', 'finland', 'norway'],
  baltics: ['balticStates'],
  centralEurope: ['poland', 'czechia', 'slovakia'],
  italy: ['italyNortheast', 'italySouth'],
  iberia: ['iberiaInterior', 'spainSouthwest'],
  southeastEurope: ['anatolia', 'balkans'],
  japanKorea: ['japanWest', 'hokkaido', 'korea'],
  usNortheast: ['usAtlantic', 'usUpperMidwest'],
  usSouth: ['usSouthCentral'],
  usWest: ['california', 'arizona', 'usMountains'],
  canada: ['novaScotia', 'canadaSouth'],
  centralAmerica: ['mexicoNorth', 'colombia'],
  southAmerica: ['brazil'],
  australia: ['australiaEast', 'australiaSouth'],
  newZealand: ['northIsland'],
  general: [],
} as const satisfies Record<RegionId, readonly string[]>;
