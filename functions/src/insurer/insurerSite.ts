import type { InsurerStatus } from '../../../domain/referral';

// Everything here except INSURER_URL is unverified against the live site: see docs/insurer.md.
// Text is compared as whole words, ignoring case, diacritics and punctuation.

export const INSURER_URL = 'https://skierowania.nfz.gov.pl/';

/** A moment format. Applies unless the input's type or placeholder specifies another. */
export const BIRTH_DATE_FORMAT = 'YYYY-MM-DD';

export const FORM_LABELS = {
  referralNumber: ['numer skierowania', 'nr skierowania'],
  birthDate: ['data urodzenia', 'datę urodzenia'],
  submit: ['wyszukaj', 'szukaj', 'sprawdź'],
};

export const RESULT_LABELS = {
  status: [
    'status',
    'status skierowania',
    'stan skierowania',
    'aktualny status',
  ],
  queuePosition: [
    'pozycja w kolejce',
    'miejsce w kolejce',
    'numer w kolejce',
    'pozycja na liście oczekujących',
    'miejsce na liście oczekujących',
  ],
  referralType: [
    'rodzaj leczenia',
    'tryb leczenia',
    'rodzaj świadczenia',
    'rodzaj skierowania',
  ],
  branch: [
    'oddział',
    'oddział NFZ',
    'oddział wojewódzki',
    'oddział wojewódzki NFZ',
    'OW NFZ',
  ],
  facilityName: [
    'sanatorium',
    'nazwa sanatorium',
    'nazwa zakładu',
    'zakład lecznictwa uzdrowiskowego',
    'świadczeniodawca',
    'miejsce leczenia',
  ],
  facilityTown: ['miejscowość', 'miejscowość uzdrowiskowa', 'uzdrowisko'],
  facilityAddress: [
    'adres sanatorium',
    'adres zakładu',
    'adres świadczeniodawcy',
  ],
  /** The facility's address only when it directly follows the facility's name. */
  unqualifiedAddress: ['adres'],
  stayStart: [
    'data rozpoczęcia',
    'data rozpoczęcia leczenia',
    'planowana data rozpoczęcia',
    'początek turnusu',
    'termin od',
  ],
  stayEnd: [
    'data zakończenia',
    'data zakończenia leczenia',
    'planowana data zakończenia',
    'koniec turnusu',
    'termin do',
  ],
  stayRange: ['termin', 'termin leczenia', 'termin pobytu', 'termin turnusu'],
};
export type ResultField = keyof typeof RESULT_LABELS;

export const STATUS_PHRASES: Record<InsurerStatus, string[]> = {
  registered: ['zarejestrowane'],
  medicalReview: [
    'ocena celowości',
    'w trakcie oceny celowości',
    'uzupełnienie dokumentacji',
  ],
  queued: [
    'niepotwierdzone z powodu braku miejsc',
    'lista oczekujących',
    'na liście oczekujących',
    'oczekuje w kolejce',
    'w kolejce',
  ],
  assigned: ['potwierdzone'],
  rejected: ['odmowa potwierdzenia'],
  returned: ['zwrot', 'zwrócone', 'rezygnacja'],
  completed: ['zrealizowane'],
};

export const NOT_FOUND_PHRASES = [
  'nie znaleziono skierowania',
  'nie odnaleziono skierowania',
  'brak skierowania',
];

/** The only words that may accompany a status or not-found phrase. Any other could reverse its meaning. */
export const NEUTRAL_WORDS = `
  skierowanie skierowania twoje zostało jest przez pacjenta NFZ OW oddział oddziale
  wojewódzki wojewódzkim systemie dnia dniu od r w o i dla błąd uwaga niestety
  podanym podanej podanych danych numerze dacie urodzenia parametrach kryteriów`;

export const REFERRAL_TYPE_PHRASES = {
  inpatient: [
    'stacjonarne',
    'stacjonarny',
    'sanatoryjne',
    'szpitalne',
    'w sanatorium',
    'w szpitalu',
  ],
  outpatient: ['ambulatoryjne', 'ambulatoryjny'],
};

/** A value without digits that starts with one of these is empty. */
export const EMPTY_VALUE_PHRASES = [
  'brak',
  'nie dotyczy',
  'nie przydzielono',
  'nie ustalono',
  'nie wyznaczono',
  'do ustalenia',
  'do uzgodnienia',
];
export const MAINTENANCE_PHRASES = [
  'przerwa techniczna',
  'prace serwisowe',
  'prace konserwacyjne',
  'chwilowo niedostępny',
];
