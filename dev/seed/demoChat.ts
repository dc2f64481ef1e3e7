import { addDays, type CalendarDate } from '../../domain/calendarDate';
import { TEST_LOGINS } from '../testLogins';
import type { MemberSeed, MessageSeed } from './seedChat';
import { getWarsawTimestamp } from './seedTime';

export const AUTHOR_IDS = {
  henryk: TEST_LOGINS.family.uid,
  krystyna: TEST_LOGINS.companion.uid,
  basia: 'demo-basia',
  marian: 'demo-marian',
  zofia: 'demo-zofia',
  tadeusz: 'demo-tadeusz',
  ela: 'demo-ela',
  formerMember: 'demo-former-member',
};

export const DEMO_MEMBERS: MemberSeed[] = [
  { userId: AUTHOR_IDS.henryk, nickname: 'Henryk' },
  { userId: AUTHOR_IDS.krystyna, nickname: 'Krystyna' },
  { userId: AUTHOR_IDS.basia, nickname: 'Basia z Gliwic' },
  { userId: AUTHOR_IDS.marian, nickname: 'Marian 52' },
  { userId: AUTHOR_IDS.zofia, nickname: 'Zofia' },
  { userId: AUTHOR_IDS.tadeusz, nickname: 'Tadeusz z Łodzi' },
  { userId: AUTHOR_IDS.ela, nickname: 'Ela' },
];

type MessageRow = [
  hour: number,
  minute: number,
  author: keyof typeof AUTHOR_IDS,
  body: string,
  state?: 'hidden',
];

const MESSAGES_BY_DAY: MessageRow[][] = [
  [
    [
      10,
      12,
      'basia',
      'Dzień dobry! Wczoraj przyszło potwierdzenie, po dziesięciu miesiącach czekania. Jest tu już ktoś?',
    ],
    [
      10,
      47,
      'marian',
      'Dzień dobry, melduję się. To będzie mój trzeci Ciechocinek, a drugi raz w Jodle.',
    ],
    [
      11,
      3,
      'zofia',
      'A ja jadę pierwszy raz w życiu i trochę się denerwuję. Co trzeba zabrać?',
    ],
    [
      11,
      20,
      'marian',
      'Klapki, strój na basen, czepek i wygodny dres. No i leki na całe trzy tygodnie.',
    ],
    [11, 21, 'marian', 'I własny kubek, bo w pokojach są tylko małe szklanki.'],
    [
      17,
      35,
      'formerMember',
      'Mnie niestety wypadła w tym czasie operacja zaćmy i oddaję skierowanie. Udanego pobytu!',
    ],
    [18, 2, 'basia', 'Szkoda. Dużo zdrowia!'],
  ],
  [
    [
      9,
      15,
      'henryk',
      'Witam wszystkich. Czy ktoś wybiera się pociągiem z Katowic?',
    ],
    [
      9,
      41,
      'krystyna',
      'Ja! Chcę jechać porannym do Aleksandrowa Kujawskiego, a dalej autobusem.',
    ],
    [
      9,
      58,
      'basia',
      'To i ja się dołączę. We troje możemy wziąć z dworca taksówkę, z walizkami będzie lżej.',
    ],
    [10, 6, 'henryk', 'Bardzo dobry pomysł.'],
    [
      14,
      30,
      'ela',
      'Sprzedam materace magnetyczne, dla kuracjuszy rabat. Zaliczka przelewem.',
      'hidden',
    ],
    [
      19,
      24,
      'tadeusz',
      'Dobry wieczór. Przyjeżdżamy z żoną samochodem. Jak tam jest z parkingiem?',
    ],
    [
      19,
      50,
      'marian',
      'Jest za budynkiem, płatny. Miejsc mało, więc lepiej wcześniej zadzwonić do recepcji.',
    ],
  ],
  [
    [
      8,
      40,
      'zofia',
      'Czy ktoś z Państwa chodzi z kijkami? Szukam towarzystwa na spacery wokół tężni.',
    ],
    [9, 5, 'krystyna', 'Chętnie, Pani Zofio, byle nie za szybko!'],
    [
      16,
      18,
      'tadeusz',
      'A my szukamy drugiej pary do brydża. Karty przywiozę.',
    ],
    [16, 44, 'henryk', 'Na mnie proszę liczyć. Brakuje już tylko czwartego.'],
    [
      18,
      27,
      'basia',
      'To pierwszego dnia po kolacji spotkajmy się wszyscy w kawiarni na parterze. Upiekę sernik!',
    ],
  ],
];

/** Returns a conversation that ends on the day before `today`, so that no message is in the future. */
export function createDemoMessages(today: CalendarDate): MessageSeed[] {
  return MESSAGES_BY_DAY.flatMap((rows, dayIndex) => {
    const date = addDays(today, dayIndex - MESSAGES_BY_DAY.length);
    return rows.map(([hour, minute, author, body, state]) => ({
      userId: AUTHOR_IDS[author],
      body,
      createdAt: getWarsawTimestamp(date, hour, minute),
      hidden: state === 'hidden',
    }));
  });
}
