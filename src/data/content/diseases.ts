import type { DiseaseId } from './diseaseIds';
import type { Range } from './figures';
import type { SpeciesId } from './species';

/** How fast the first symptoms need a doctor. */
export type Urgency = 'soon' | 'sameDay' | 'immediate' | 'emergency';

export interface DiseaseSource {
  publisher: string;
  url: string;
}

export interface DiseaseFacts {
  /** A typical vector. Null for soft ticks, which no region lists as a species. */
  vectorId: SpeciesId | null;
  /** The widest published range. Null for alpha-gal syndrome, which has no incubation period. */
  incubationDays: Range | null;
  urgency: Urgency;
  vaccineId: 'none' | 'tbe';
  sources: DiseaseSource[];
}

export const DISEASES: Record<DiseaseId, DiseaseFacts> = {
  lyme: {
    vectorId: 'ixodes-ricinus',
    incubationDays: [3, 90],
    urgency: 'sameDay',
    vaccineId: 'none',
    sources: [
      { publisher: 'CDC', url: 'https://www.cdc.gov/lyme/signs-symptoms/index.html' },
      { publisher: 'NHS', url: 'https://www.nhs.uk/conditions/lyme-disease/' },
      {
        publisher: 'NHG',
        url: 'https://richtlijnen.nhg.org/behandelrichtlijnen/tekenbeet-en-erythema-migrans',
      },
    ],
  },
  tbe: {
    vectorId: 'ixodes-persulcatus',
    incubationDays: [2, 28],
    urgency: 'sameDay',
    vaccineId: 'tbe',
    sources: [
      { publisher: 'ECDC', url: 'https://www.ecdc.europa.eu/en/tick-borne-encephalitis' },
      { publisher: 'CDC', url: 'https://www.cdc.gov/tick-borne-encephalitis/data-maps/index.html' },
    ],
  },
  anaplasmosis: {
    vectorId: 'ixodes-scapularis',
    incubationDays: [5, 21],
    urgency: 'sameDay',
    vaccineId: 'none',
    sources: [
      { publisher: 'CDC', url: 'https://www.cdc.gov/anaplasmosis/about/index.html' },
      { publisher: 'PubMed Central', url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC4497906' },
    ],
  },
  babesiosis: {
    vectorId: 'ixodes-scapularis',
    incubationDays: [7, 63],
    urgency: 'sameDay',
    vaccineId: 'none',
    sources: [
      { publisher: 'CDC', url: 'https://www.cdc.gov/babesiosis/about/index.html' },
      { publisher: 'PubMed Central', url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC8468516' },
    ],
  },
  rmsf: {
    vectorId: 'dermacentor-variabilis',
    incubationDays: [2, 14],
    urgency: 'sameDay',
    vaccineId: 'none',
    sources: [
      {
        publisher: 'CDC',
        url: 'https://www.cdc.gov/rocky-mountain-spotted-fever/about/index.html',
      },
      { publisher: 'PubMed Central', url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC11521193' },
    ],
  },
  relapsingFever: {
    vectorId: null,
    incubationDays: [2, 42],
    urgency: 'sameDay',
    vaccineId: 'none',
    sources: [
      { publisher: 'CDC', url: 'https://www.cdc.gov/relapsing-fever/about/about-strf.html' },
      { publisher: 'PubMed Central', url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC7181924' },
    ],
  },
  sfts: {
    vectorId: 'haemaphysalis-longicornis',
    incubationDays: [5, 14],
    urgency: 'immediate',
    vaccineId: 'none',
    sources: [
      {
        publisher: 'KDCA',
        url: 'https://www.kdca.go.kr/board/board.es?mid=a30501000000&bid=0031&list_no=78955&act=view',
      },
      { publisher: 'PubMed Central', url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC5226827' },
    ],
  },
  japaneseSpottedFever: {
    vectorId: 'haemaphysalis-flava',
    incubationDays: [2, 10],
    urgency: 'immediate',
    vaccineId: 'none',
    sources: [
      {
        publisher: 'JIHS',
        url: 'https://id-info.jihs.go.jp/diseases/na/jsf/index.html',
      },
    ],
  },
  cchf: {
    vectorId: 'hyalomma-marginatum',
    incubationDays: [1, 14],
    urgency: 'emergency',
    vaccineId: 'none',
    sources: [
      {
        publisher: 'WHO',
        url: 'https://www.who.int/news-room/fact-sheets/detail/crimean-congo-haemorrhagic-fever',
      },
      {
        publisher: 'ECDC',
        url: 'https://ecdc.europa.eu/en/crimean-congo-haemorrhagic-fever/facts/factsheet',
      },
    ],
  },
  mediterraneanSpottedFever: {
    vectorId: 'rhipicephalus-sanguineus',
    incubationDays: [1, 16],
    urgency: 'sameDay',
    vaccineId: 'none',
    sources: [
      { publisher: 'ISS', url: 'https://www.epicentro.iss.it/zecche/rickettsiosi' },
      { publisher: 'PubMed Central', url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC5371374' },
    ],
  },
  ehrlichiosis: {
    vectorId: 'amblyomma-americanum',
    incubationDays: [5, 14],
    urgency: 'sameDay',
    vaccineId: 'none',
    sources: [{ publisher: 'CDC', url: 'https://www.cdc.gov/ehrlichiosis/about/index.html' }],
  },
  powassan: {
    vectorId: 'ixodes-scapularis',
    incubationDays: [7, 35],
    urgency: 'sameDay',
    vaccineId: 'none',
    sources: [{ publisher: 'CDC', url: 'https://www.cdc.gov/powassan/about/index.html' }],
  },
  tularaemia: {
    vectorId: 'dermacentor-andersoni',
    incubationDays: [1, 21],
    urgency: 'sameDay',
    vaccineId: 'none',
    sources: [{ publisher: 'CDC', url: 'https://www.cdc.gov/tularemia/about/index.html' }],
  },
  alphaGal: {
    vectorId: 'amblyomma-americanum',
    incubationDays: null,
    urgency: 'soon',
    vaccineId: 'none',
    sources: [{ publisher: 'CDC', url: 'https://www.cdc.gov/alpha-gal-syndrome/about/index.html' }],
  },
  tickParalysis: {
    vectorId: 'ixodes-holocyclus',
    incubationDays: [2, 7],
    urgency: 'emergency',
    vaccineId: 'none',
    sources: [
      { publisher: 'CDC', url: 'https://www.cdc.gov/mmwr/preview/mmwrhtml/00040975.htm' },
      { publisher: 'healthdirect', url: 'https://www.healthdirect.gov.au/tick-bites' },
    ],
  },
};
