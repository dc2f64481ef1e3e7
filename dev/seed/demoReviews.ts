import { addDays, type CalendarDate } from '../../domain/calendarDate';
import type { ReviewSeed } from './seedReviews';
import { getWarsawTimestamp } from './seedTime';

const NEWEST_REVIEW_AGE_DAYS = 4;
const REVIEW_INTERVAL_DAYS = 13;
const DEFAULT_STAY_OFFSET_DAYS = -24;

type ReviewRow = [
  nickname: string,
  rating: number,
  body: string,
  /** Days from writing the review to the start of its stay. */
  stayOffsetDays?: number,
];

// Newest first. The texts name no season, because the stay months move with the current date.
const REVIEW_ROWS: ReviewRow[] = [
  [
    'Halina z Radomia',
    5,
    'Przyjechałam o kuli, a wyjeżdżałam bez niej. Rehabilitanci pilnują każdego ćwiczenia i cierpliwie tłumaczą, co robić dalej w domu. Do tężni dziesięć minut spacerem.',
  ],
  [
    'Zbyszek',
    4,
    'Trzy zabiegi dziennie, wszystkie w jednym budynku. Obiady smaczne, kolacje skromne i już o 17.30.',
  ],
  [
    'Danuta 49',
    3,
    'Zabiegi dobre, ale na cztery piętra jest jedna winda i przed posiłkami stoi się w kolejce. Kto ma kłopot ze schodami, niech od razu prosi o parter.',
  ],
  [
    'Wiesia',
    5,
    'Dopiero się wybieram, ale pani w recepcji wszystko mi wyjaśniła przez telefon i zapisała prośbę o pokój z mężem.',
    60,
  ],
  [
    'Jurek z Płocka',
    5,
    'Basen solankowy to najlepsze, co mogło spotkać mój kręgosłup.',
  ],
  [
    'Teresa',
    4,
    'Pokój dwuosobowy po remoncie, z balkonem, czajnikiem i małą lodówką. Prysznic bez progu, z uchwytem. Za telewizor płaci się osobno.',
  ],
  [
    'Kazimierz',
    2,
    'Dostałem pokój nad kawiarnią, muzyka grała do 22 prawie codziennie. O zamianę prosiłem trzy razy, bez skutku. Do samych zabiegów nie mam uwag.',
  ],
  [
    'Grażynka',
    5,
    'Jechałam sama i pełna obaw, a wróciłam z trzema przyjaciółkami. Lekarka przyjęła mnie pierwszego dnia, przeczytała wszystkie wyniki i dobrała zabiegi tak, żeby nie obciążać serca.\n\nPo południu zawsze coś się działo: koncert, pogadanka z dietetyczką albo wycieczka do Torunia. Trzy tygodnie minęły nie wiadomo kiedy.',
  ],
  [
    'Andrzej K.',
    4,
    'Czysto, spokojnie, personel uprzejmy. Parking mały i płatny, warto rezerwować.',
  ],
  [
    'Irena',
    5,
    'Mam cukrzycę i dieta była naprawdę dopilnowana: pięć posiłków, dużo warzyw, ciemne pieczywo.',
  ],
  [
    'Rysiek',
    3,
    'Pierwszy zabieg o 6.50, następny dopiero po obiedzie. Trudno cokolwiek zaplanować. Borowina za to bardzo pomogła na kolana.',
  ],
  [
    'Bożena z Opola',
    5,
    'Pielęgniarki dyżurują całą dobę. Kiedy w nocy skoczyło mi ciśnienie, pomoc była po dwóch minutach. Dziękuję!',
  ],
  [
    'Stefan',
    4,
    'Teren płaski, wszędzie ławki, blisko apteka i sklep. Dobre miejsce dla słabiej chodzących.',
  ],
  [
    'Lucyna',
    4,
    'Zupy jak w domu, śniadania trochę monotonne. Stolik przydzielają na cały turnus.',
  ],
  [
    'Janek i Marysia',
    5,
    'Byliśmy we dwoje i bez problemu dostaliśmy wspólny pokój. Nawet zabiegi ułożono nam o podobnych porach.',
  ],
  [
    'Władysław',
    1,
    'Trzyosobowy pokój w starym skrzydle, łazienka na korytarzu, a basen przez dwa tygodnie nieczynny. Po roku czekania liczyłem na więcej.',
  ],
  [
    'Ula',
    5,
    'Poranna gimnastyka w parku i masaże na medal. Wróciłabym choćby jutro.',
  ],
  [
    'Mirek z Kielc',
    4,
    'Internet działa tylko w holu. Jest za to biblioteka, bilard i wypożyczalnia rowerów, więc nudy nie było.',
  ],
  [
    'Jadwiga',
    5,
    'Po inhalacjach i codziennych spacerach przy tężniach pierwszy raz od dawna przesypiam noce bez kaszlu.',
  ],
  [
    'Czesław',
    3,
    'Budynek pamięta dawne czasy, materace do wymiany. Obsługa nadrabia życzliwością.',
  ],
  [
    'Renata',
    4,
    'Warto zabrać szlafrok i drugi ręcznik na zabiegi. Pralka i żelazko są na każdym piętrze.',
  ],
  [
    'Edward 47',
    5,
    'Pół roku po wymianie biodra znów wchodzę po schodach bez poręczy. Fachowa rehabilitacja.',
  ],
  [
    'Alicja',
    4,
    'W dniu przyjazdu długa kolejka do recepcji, potem wszystko szło już sprawnie i punktualnie.',
  ],
  ['Leszek', 5, 'To moje piąte sanatorium i jak dotąd najlepsze. Polecam.'],
];

export function createDemoReviews(today: CalendarDate): ReviewSeed[] {
  return REVIEW_ROWS.map(([nickname, rating, body, stayOffsetDays], index) => {
    const ageDays = NEWEST_REVIEW_AGE_DAYS + index * REVIEW_INTERVAL_DAYS;
    const date = addDays(today, -ageDays);
    return {
      userId: `demo-reviewer-${index}`,
      referralId: `demo-reviewer-referral-${index}`,
      nickname,
      rating,
      body,
      stayStart: addDays(date, stayOffsetDays ?? DEFAULT_STAY_OFFSET_DAYS),
      createdAt: getWarsawTimestamp(date, 18, 0),
    };
  });
}
