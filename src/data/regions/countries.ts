export interface HealthService {
  /** The authority's own name or abbreviation, which is the same in every language. */
  name: string;
  /** URLs by ISO 639-1 language code. The first entry is the default. */
  urls: Record<string, string>;
}

export interface CountryFacts {
  /** The number that reaches an ambulance, formatted for display. Null where sources disagree. */
  emergencyNumber: string | null;
  /** A confirmed national line for urgent medical advice, formatted for display. */
  nonEmergencyNumber?: string;
  /** Set where `nonEmergencyNumber` does not answer in every part of the country. */
  hasPartialCoverage?: true;
  healthService: HealthService;
}

const THL = { name: 'THL', urls: { fi: 'https://thl.fi' } };
const ISS = { name: 'ISS', urls: { it: 'https://www.epicentro.iss.it/zecche/' } };
const PAHO = { name: 'OPS/PAHO', urls: { es: 'https://www.paho.org/es' } };

const countries = {
  DE: {
    emergencyNumber: '112',
    nonEmergencyNumber: '116 117',
    healthService: {
      name: 'RKI',
      urls: { de: 'https://www.rki.de/SharedDocs/FAQs/DE/Zecken/Zecken.html' },
    },
  },
  AT: {
    emergencyNumber: '144',
    nonEmergencyNumber: '1450',
    healthService: { name: 'Gesundheit.gv.at', urls: { de: 'https://www.gesundheit.gv.at' } },
  },
  CH: {
    emergencyNumber: '144',
    healthService: {
      name: 'BAG/OFSP',
      urls: {
        de: 'https://www.bag.admin.ch/de/faq-zeckenuebertragene-krankheiten',
        fr: 'https://www.bag.admin.ch',
        it: 'https://www.bag.admin.ch',
        en: 'https://www.bag.admin.ch',
      },
    },
  },
  LI: {
    emergencyNumber: '144',
    healthService: { name: 'llv.li', urls: { de: 'https://www.llv.li' } },
  },
  FR: {
    emergencyNumber: '15',
    healthService: {
      name: 'Santé publique France',
      urls: {
        fr: 'https://www.santepubliquefrance.fr/maladies-et-traumatismes/maladies-a-transmission-vectorielle/borreliose-de-lyme/documents/depliant-flyer/maladie-de-lyme-et-prevention-des-piqures-de-tiques',
      },
    },
  },
  MC: {
    emergencyNumber: '112',
    healthService: { name: 'gouv.mc', urls: { fr: 'https://www.gouv.mc' } },
  },
  NL: {
    emergencyNumber: '112',
    healthService: {
      name: 'RIVM',
      urls: { nl: 'https://www.rivm.nl/tekenbeten-en-lyme', en: 'https://www.rivm.nl/en' },
    },
  },
  BE: {
    emergencyNumber: '112',
    nonEmergencyNumber: '1733',
    healthService: {
      name: 'Sciensano',
      urls: {
        nl: 'https://www.sciensano.be',
        fr: 'https://www.tiquesnet.be',
        en: 'https://www.sciensano.be',
      },
    },
  },
  LU: {
    emergencyNumber: '112',
    healthService: {
      name: 'Santé et Sécurité sociale',
      urls: { fr: 'https://santesecu.public.lu' },
    },
  },
  GB: {
    emergencyNumber: '999',
    nonEmergencyNumber: '111',
    hasPartialCoverage: true,
    healthService: { name: 'NHS', urls: { en: 'https://www.nhs.uk/conditions/lyme-disease/' } },
  },
  IE: {
    emergencyNumber: '112',
    healthService: { name: 'HSE', urls: { en: 'https://www2.hse.ie/conditions/lyme-disease/' } },
  },
  SE: {
    emergencyNumber: '112',
    nonEmergencyNumber: '1177',
    healthService: { name: '1177', urls: { sv: 'https://www.1177.se' } },
  },
  FI: {
    emergencyNumber: '112',
    nonEmergencyNumber: '116 117',
    hasPartialCoverage: true,
    healthService: THL,
  },
  AX: { emergencyNumber: '112', healthService: THL },
  NO: {
    emergencyNumber: '113',
    nonEmergencyNumber: '116 117',
    healthService: { name: 'Helsenorge', urls: { no: 'https://www.helsenorge.no' } },
  },
  DK: {
    emergencyNumber: '112',
    nonEmergencyNumber: '1813',
    hasPartialCoverage: true,
    healthService: { name: 'Sundhedsstyrelsen', urls: { da: 'https://www.sst.dk' } },
  },
  IS: {
    emergencyNumber: '112',
    healthService: { name: 'Heilsuvera', urls: { is: 'https://www.heilsuvera.is' } },
  },
  EE: {
    emergencyNumber: '112',
    nonEmergencyNumber: '1220',
    healthService: { name: 'Terviseamet', urls: { et: 'https://www.terviseamet.ee' } },
  },
  LV: {
    emergencyNumber: '113',
    healthService: { name: 'SPKC', urls: { lv: 'https://www.spkc.gov.lv' } },
  },
  LT: {
    emergencyNumber: '112',
    healthService: { name: 'NVSC', urls: { lt: 'https://nvsc.lrv.lt' } },
  },
  PL: {
    emergencyNumber: '112',
    healthService: { name: 'Pacjent.gov.pl', urls: { pl: 'https://pacjent.gov.pl' } },
  },
  CZ: {
    emergencyNumber: '155',
    healthService: { name: 'NZIP', urls: { cs: 'https://www.nzip.cz' } },
  },
  SK: {
    emergencyNumber: '155',
    healthService: { name: 'ÚVZ SR', urls: { sk: 'https://www.uvzsr.sk' } },
  },
  HU: {
    emergencyNumber: '112',
    healthService: { name: 'NNGYK', urls: { hu: 'https://nngyk.gov.hu' } },
  },
  SI: { emergencyNumber: '112', healthService: { name: 'NIJZ', urls: { sl: 'https://nijz.si' } } },
  IT: { emergencyNumber: '112', healthService: ISS },
  SM: { emergencyNumber: '118', healthService: ISS },
  VA: { emergencyNumber: '118', healthService: ISS },
  MT: {
    emergencyNumber: '112',
    healthService: { name: 'health.gov.mt', urls: { en: 'https://health.gov.mt' } },
  },
  ES: {
    emergencyNumber: '112',
    healthService: { name: 'Ministerio de Sanidad', urls: { es: 'https://www.sanidad.gob.es' } },
  },
  PT: {
    emergencyNumber: '112',
    nonEmergencyNumber: '808 24 24 24',
    healthService: { name: 'SNS 24', urls: { pt: 'https://www.sns24.gov.pt' } },
  },
  AD: {
    emergencyNumber: '116',
    healthService: { name: 'Govern d’Andorra', urls: { ca: 'https://www.govern.ad' } },
  },
  HR: {
    emergencyNumber: '112',
    healthService: { name: 'HZJZ', urls: { hr: 'https://www.hzjz.hr' } },
  },
  BA: {
    emergencyNumber: '124',
    healthService: { name: 'ECDC', urls: { en: 'https://www.ecdc.europa.eu' } },
  },
  RS: {
    emergencyNumber: '194',
    healthService: { name: 'Batut', urls: { sr: 'https://www.batut.org.rs' } },
  },
  ME: {
    emergencyNumber: '124',
    healthService: { name: 'IJZCG', urls: { sr: 'https://www.ijzcg.me' } },
  },
  XK: {
    emergencyNumber: '194',
    healthService: { name: 'Ministria e Shëndetësisë', urls: { sq: 'https://msh.rks-gov.net' } },
  },
  MK: { emergencyNumber: '194', healthService: { name: 'iph.mk', urls: { mk: 'https://iph.mk' } } },
  AL: {
    emergencyNumber: '112',
    healthService: { name: 'ISHP', urls: { sq: 'https://www.ishp.gov.al' } },
  },
  BG: {
    emergencyNumber: '112',
    healthService: { name: 'mh.government.bg', urls: { bg: 'https://www.mh.government.bg' } },
  },
  RO: {
    emergencyNumber: '112',
    healthService: { name: 'INSP', urls: { ro: 'https://insp.gov.ro' } },
  },
  GR: {
    emergencyNumber: '112',
    healthService: { name: 'EODY', urls: { el: 'https://eody.gov.gr' } },
  },
  CY: {
    emergencyNumber: '112',
    healthService: { name: 'gov.cy', urls: { el: 'https://www.gov.cy' } },
  },
  TR: {
    emergencyNumber: '112',
    healthService: { name: 'Sağlık Bakanlığı', urls: { tr: 'https://www.saglik.gov.tr' } },
  },
  JP: {
    emergencyNumber: '119',
    nonEmergencyNumber: '#7119',
    hasPartialCoverage: true,
    healthService: { name: 'MHLW', urls: { ja: 'https://www.mhlw.go.jp' } },
  },
  KR: {
    emergencyNumber: '119',
    nonEmergencyNumber: '1339',
    healthService: { name: 'KDCA', urls: { ko: 'https://www.kdca.go.kr' } },
  },
  US: {
    emergencyNumber: '911',
    healthService: {
      name: 'CDC',
      urls: {
        en: 'https://www.cdc.gov/ticks/after-a-tick-bite/index.html',
        es: 'https://medlineplus.gov/spanish/',
      },
    },
  },
  CA: {
    emergencyNumber: '911',
    nonEmergencyNumber: '811',
    hasPartialCoverage: true,
    healthService: {
      name: 'Canada.ca',
      urls: {
        en: 'https://www.canada.ca/en/public-health/services/diseases/ticks-tick-borne-diseases.html',
        fr: 'https://www.canada.ca/fr/sante-publique/services/maladies/tiques-maladies-transmises-tiques.html',
      },
    },
  },
  MX: {
    emergencyNumber: '911',
    healthService: { name: 'Secretaría de Salud', urls: { es: 'https://www.gob.mx/salud' } },
  },
  GT: { emergencyNumber: null, healthService: PAHO },
  HN: { emergencyNumber: null, healthService: PAHO },
  SV: { emergencyNumber: '911', healthService: PAHO },
  NI: { emergencyNumber: '128', healthService: PAHO },
  CR: {
    emergencyNumber: '911',
    healthService: {
      name: 'Ministerio de Salud',
      urls: { es: 'https://www.ministeriodesalud.go.cr' },
    },
  },
  PA: {
    emergencyNumber: '911',
    healthService: { name: 'MINSA', urls: { es: 'https://www.minsa.gob.pa' } },
  },
  CO: {
    emergencyNumber: '123',
    healthService: { name: 'Minsalud', urls: { es: 'https://www.minsalud.gov.co' } },
  },
  VE: { emergencyNumber: '911', healthService: PAHO },
  EC: { emergencyNumber: '911', healthService: PAHO },
  BR: {
    emergencyNumber: '192',
    healthService: {
      name: 'Ministério da Saúde',
      urls: { pt: 'https://www.gov.br/saude/pt-br/assuntos/saude-de-a-a-z/f/febre-maculosa' },
    },
  },
  AR: {
    emergencyNumber: '107',
    healthService: {
      name: 'Ministerio de Salud',
      urls: { es: 'https://www.argentina.gob.ar/salud' },
    },
  },
  UY: { emergencyNumber: '911', healthService: PAHO },
  PY: { emergencyNumber: '911', healthService: PAHO },
  BO: { emergencyNumber: '118', healthService: PAHO },
  PE: {
    emergencyNumber: '106',
    healthService: { name: 'MINSA', urls: { es: 'https://www.gob.pe/minsa' } },
  },
  CL: {
    emergencyNumber: '131',
    healthService: { name: 'MINSAL', urls: { es: 'https://www.minsal.cl' } },
  },
  AU: {
    emergencyNumber: '000',
    nonEmergencyNumber: '1800 022 222',
    healthService: {
      name: 'healthdirect',
      urls: { en: 'https://www.healthdirect.gov.au/tick-bites' },
    },
  },
  NZ: {
    emergencyNumber: '111',
    nonEmergencyNumber: '0800 611 116',
    healthService: {
      name: 'Health New Zealand',
      urls: {
        en: 'https://info.health.nz/keeping-healthy/environmental-health/pests-and-insects/ticks',
      },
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
