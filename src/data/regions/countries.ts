export interface CountryFacts {
  /** The number that reaches an ambulance, formatted for display. Null where sources disagree. */
  emergencyNumber: string | null;
  /** A confirmed national line for urgent medical advice, formatted for display. */
  nonEmergencyNumber?: string;
  /** Set where `nonEmergencyNumber` does not answer in every area or at all hours. */
  hasPartialCoverage?: true;
  /** The health service's pages by ISO 639-1 language code. The first entry is the default. */
  healthServiceUrls: Record<string, string>;
}

const THL_URLS = {
  fi: 'https://thl.fi',
  en: 'https://thl.fi/en/-/thl-has-published-instructions-on-what-to-do-when-a-tick-attaches-to-the-skin-1',
};
const ISS_URLS = { it: 'https://www.epicentro.iss.it/zecche/' };
const PAHO_URLS = { es: 'https://www.paho.org/es' };

const countries = {
  DE: {
    emergencyNumber: '112',
    nonEmergencyNumber: '116 117',
    healthServiceUrls: { de: 'https://www.rki.de/SharedDocs/FAQs/DE/Zecken/Zecken.html' },
  },
  AT: {
    emergencyNumber: '144',
    nonEmergencyNumber: '1450',
    healthServiceUrls: {
      de: 'https://www.ages.at/themen/ages-schwerpunkte/vektoruebertragene-krankheiten/zecken/',
    },
  },
  CH: {
    emergencyNumber: '144',
    healthServiceUrls: {
      de: 'https://www.bag.admin.ch/de/faq-zeckenuebertragene-krankheiten',
      fr: 'https://www.bag.admin.ch/fr/maladies-transmises-par-les-tiques',
      it: 'https://www.bag.admin.ch',
      en: 'https://www.bag.admin.ch',
    },
  },
  LI: {
    emergencyNumber: '144',
    healthServiceUrls: { de: 'https://www.llv.li' },
  },
  FR: {
    emergencyNumber: '15',
    healthServiceUrls: {
      fr: 'https://www.santepubliquefrance.fr/maladies-et-traumatismes/maladies-a-transmission-vectorielle/borreliose-de-lyme/documents/depliant-flyer/maladie-de-lyme-et-prevention-des-piqures-de-tiques',
    },
  },
  MC: {
    emergencyNumber: '112',
    healthServiceUrls: { fr: 'https://www.gouv.mc' },
  },
  NL: {
    emergencyNumber: '112',
    healthServiceUrls: {
      nl: 'https://www.rivm.nl/tekenbeten-en-lyme',
      en: 'https://www.rivm.nl/en/tick-bites',
    },
  },
  BE: {
    emergencyNumber: '112',
    nonEmergencyNumber: '1733',
    healthServiceUrls: {
      nl: 'https://www.sciensano.be/nl/projecten/tekennet',
      fr: 'https://www.tiquesnet.be',
      en: 'https://www.sciensano.be/en/health-topics/lyme-disease/prevention',
    },
  },
  LU: {
    emergencyNumber: '112',
    healthServiceUrls: { fr: 'https://santesecu.public.lu' },
  },
  GB: {
    emergencyNumber: '999',
    nonEmergencyNumber: '111',
    hasPartialCoverage: true,
    healthServiceUrls: { en: 'https://www.nhs.uk/conditions/lyme-disease/' },
  },
  IE: {
    emergencyNumber: '112',
    healthServiceUrls: { en: 'https://www2.hse.ie/conditions/lyme-disease/' },
  },
  SE: {
    emergencyNumber: '112',
    nonEmergencyNumber: '1177',
    healthServiceUrls: { sv: 'https://www.1177.se' },
  },
  FI: {
    emergencyNumber: '112',
    nonEmergencyNumber: '116 117',
    hasPartialCoverage: true,
    healthServiceUrls: THL_URLS,
  },
  AX: { emergencyNumber: '112', healthServiceUrls: THL_URLS },
  NO: {
    emergencyNumber: '113',
    nonEmergencyNumber: '116 117',
    healthServiceUrls: { no: 'https://www.helsenorge.no' },
  },
  DK: {
    emergencyNumber: '112',
    nonEmergencyNumber: '1813',
    hasPartialCoverage: true,
    healthServiceUrls: { da: 'https://www.sst.dk' },
  },
  IS: {
    emergencyNumber: '112',
    nonEmergencyNumber: '1700',
    healthServiceUrls: { is: 'https://www.heilsuvera.is' },
  },
  EE: {
    emergencyNumber: '112',
    nonEmergencyNumber: '1220',
    healthServiceUrls: { et: 'https://www.terviseamet.ee' },
  },
  LV: {
    emergencyNumber: '113',
    nonEmergencyNumber: '66016001',
    hasPartialCoverage: true,
    healthServiceUrls: { lv: 'https://www.spkc.gov.lv' },
  },
  LT: {
    emergencyNumber: '112',
    healthServiceUrls: { lt: 'https://nvsc.lrv.lt' },
  },
  PL: {
    emergencyNumber: '112',
    healthServiceUrls: { pl: 'https://pacjent.gov.pl/profilaktyka_chorob_odkleszczowych' },
  },
  CZ: {
    emergencyNumber: '155',
    healthServiceUrls: { cs: 'https://www.nzip.cz' },
  },
  SK: {
    emergencyNumber: '155',
    healthServiceUrls: { sk: 'https://www.uvzsr.sk' },
  },
  HU: {
    emergencyNumber: '112',
    healthServiceUrls: { hu: 'https://nngyk.gov.hu' },
  },
  SI: { emergencyNumber: '112', healthServiceUrls: { sl: 'https://nijz.si' } },
  IT: { emergencyNumber: '112', healthServiceUrls: ISS_URLS },
  SM: { emergencyNumber: '118', healthServiceUrls: ISS_URLS },
  VA: { emergencyNumber: '118', healthServiceUrls: ISS_URLS },
  MT: {
    emergencyNumber: '112',
    healthServiceUrls: { en: 'https://health.gov.mt' },
  },
  ES: {
    emergencyNumber: '112',
    healthServiceUrls: { es: 'https://www.sanidad.gob.es' },
  },
  PT: {
    emergencyNumber: '112',
    nonEmergencyNumber: '808 24 24 24',
    healthServiceUrls: { pt: 'https://www.sns24.gov.pt' },
  },
  AD: {
    emergencyNumber: '116',
    healthServiceUrls: { ca: 'https://www.govern.ad' },
  },
  HR: {
    emergencyNumber: '112',
    healthServiceUrls: { hr: 'https://www.hzjz.hr' },
  },
  BA: {
    emergencyNumber: '124',
    healthServiceUrls: { en: 'https://www.ecdc.europa.eu' },
  },
  RS: {
    emergencyNumber: '194',
    healthServiceUrls: { sr: 'https://www.batut.org.rs' },
  },
  ME: {
    emergencyNumber: '124',
    healthServiceUrls: { sr: 'https://www.ijzcg.me' },
  },
  XK: {
    emergencyNumber: '194',
    healthServiceUrls: { sq: 'https://msh.rks-gov.net' },
  },
  MK: { emergencyNumber: '194', healthServiceUrls: { mk: 'https://iph.mk' } },
  AL: {
    emergencyNumber: '112',
    healthServiceUrls: { sq: 'https://www.ishp.gov.al' },
  },
  BG: {
    emergencyNumber: '112',
    healthServiceUrls: { bg: 'https://www.mh.government.bg' },
  },
  RO: {
    emergencyNumber: '112',
    healthServiceUrls: { ro: 'https://insp.gov.ro' },
  },
  GR: {
    emergencyNumber: '112',
    healthServiceUrls: { el: 'https://eody.gov.gr' },
  },
  CY: {
    emergencyNumber: '112',
    healthServiceUrls: { el: 'https://www.gov.cy' },
  },
  TR: {
    emergencyNumber: '112',
    healthServiceUrls: { tr: 'https://www.saglik.gov.tr' },
  },
  JP: {
    emergencyNumber: '119',
    nonEmergencyNumber: '#7119',
    hasPartialCoverage: true,
    healthServiceUrls: { ja: 'https://www.mhlw.go.jp' },
  },
  KR: {
    emergencyNumber: '119',
    nonEmergencyNumber: '1339',
    healthServiceUrls: { ko: 'https://www.kdca.go.kr' },
  },
  US: {
    emergencyNumber: '911',
    healthServiceUrls: {
      en: 'https://www.cdc.gov/ticks/after-a-tick-bite/index.html',
      es: 'https://medlineplus.gov/spanish/',
    },
  },
  CA: {
    emergencyNumber: '911',
    nonEmergencyNumber: '811',
    hasPartialCoverage: true,
    healthServiceUrls: {
      en: 'https://www.canada.ca/en/public-health/services/diseases/ticks-tick-borne-diseases.html',
      fr: 'https://www.canada.ca/fr/sante-publique/services/maladies/tiques-maladies-transmises-tiques.html',
    },
  },
  MX: {
    emergencyNumber: '911',
    healthServiceUrls: { es: 'https://www.gob.mx/salud' },
  },
  GT: { emergencyNumber: null, healthServiceUrls: PAHO_URLS },
  HN: { emergencyNumber: null, healthServiceUrls: PAHO_URLS },
  SV: { emergencyNumber: '911', healthServiceUrls: PAHO_URLS },
  NI: { emergencyNumber: '128', healthServiceUrls: PAHO_URLS },
  CR: {
    emergencyNumber: '911',
    healthServiceUrls: { es: 'https://www.ministeriodesalud.go.cr' },
  },
  PA: {
    emergencyNumber: '911',
    healthServiceUrls: { es: 'https://www.minsa.gob.pa' },
  },
  CO: {
    emergencyNumber: '123',
    healthServiceUrls: { es: 'https://www.minsalud.gov.co' },
  },
  VE: { emergencyNumber: '911', healthServiceUrls: PAHO_URLS },
  EC: { emergencyNumber: '911', healthServiceUrls: PAHO_URLS },
  BR: {
    emergencyNumber: '192',
    healthServiceUrls: {
      pt: 'https://www.gov.br/saude/pt-br/assuntos/saude-de-a-a-z/f/febre-maculosa',
    },
  },
  AR: {
    emergencyNumber: '107',
    healthServiceUrls: { es: 'https://www.argentina.gob.ar/salud' },
  },
  UY: { emergencyNumber: '911', healthServiceUrls: PAHO_URLS },
  PY: { emergencyNumber: '911', healthServiceUrls: PAHO_URLS },
  BO: { emergencyNumber: '118', healthServiceUrls: PAHO_URLS },
  PE: {
    emergencyNumber: '106',
    healthServiceUrls: { es: 'https://www.gob.pe/minsa' },
  },
  CL: {
    emergencyNumber: '131',
    healthServiceUrls: { es: 'https://www.minsal.cl' },
  },
  AU: {
    emergencyNumber: '000',
    nonEmergencyNumber: '1800 022 222',
    healthServiceUrls: { en: 'https://www.healthdirect.gov.au/tick-bites' },
  },
  NZ: {
    emergencyNumber: '111',
    nonEmergencyNumber: '0800 611 116',
    healthServiceUrls: {
      en: 'https://info.health.nz/keeping-healthy/environmental-health/pests-and-insects/ticks',
    },
  },
} satisfies Record<string, CountryFacts>;

/** An ISO 3166-1 alpha-2 code of a country that the guide covers. */
export type CountryCode = keyof typeof countries;

export const COUNTRIES: Record<CountryCode, CountryFacts> = countries;

export const COUNTRY_CODES = Object.keys(countries) as [CountryCode, ...CountryCode[]];

export function isCountryCode(code: string): code is CountryCode {
  return (COUNTRY_CODES as string[]).includes(code);
}

/** Returns the page in `language` if the health service has one, and otherwise its default page. */
export function getHealthServiceUrl(country: CountryCode, language: string): string {
  const urls = COUNTRIES[country].healthServiceUrls;
  return urls[language] ?? (Object.values(urls)[0] as string);
}

/** Builds a tel: URL from a displayed number. An unescaped `#` would start a URL fragment. */
export function getPhoneUrl(phoneNumber: string): string {
  return `tel:${encodeURIComponent(phoneNumber.replaceAll(' ', ''))}`;
}
