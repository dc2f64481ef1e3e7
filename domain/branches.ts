/** A voivodeship branch of the insurer. */
interface Branch {
  code: string;
  name: string;
  typicalWaitMonths: number;
}

/** The month, as `YYYY-MM`, of the NFZ statement that the typical waits come from. */
export const TYPICAL_WAIT_MONTH = '2026-01';
export const NATIONAL_TYPICAL_WAIT_MONTHS = 9;

export const BRANCHES: readonly Branch[] = [
  { code: '01', name: 'Dolnośląski', typicalWaitMonths: 10 },
  { code: '02', name: 'Kujawsko-Pomorski', typicalWaitMonths: 4 },
  { code: '03', name: 'Lubelski', typicalWaitMonths: 5 },
  { code: '04', name: 'Lubuski', typicalWaitMonths: 9 },
  { code: '05', name: 'Łódzki', typicalWaitMonths: 8 },
  { code: '06', name: 'Małopolski', typicalWaitMonths: 9 },
  { code: '07', name: 'Mazowiecki', typicalWaitMonths: 9 },
  { code: '08', name: 'Opolski', typicalWaitMonths: 7 },
  { code: '09', name: 'Podkarpacki', typicalWaitMonths: 5 },
  { code: '10', name: 'Podlaski', typicalWaitMonths: 3 },
  { code: '11', name: 'Pomorski', typicalWaitMonths: 8 },
  { code: '12', name: 'Śląski', typicalWaitMonths: 11 },
  { code: '13', name: 'Świętokrzyski', typicalWaitMonths: 8 },
  { code: '14', name: 'Warmińsko-Mazurski', typicalWaitMonths: 3 },
  { code: '15', name: 'Wielkopolski', typicalWaitMonths: 7 },
  { code: '16', name: 'Zachodniopomorski', typicalWaitMonths: 9 },
];

export function findBranch(code: string | null): Branch | null {
  return BRANCHES.find(branch => branch.code === code) ?? null;
}
