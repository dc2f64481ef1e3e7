import { findBranch } from '../../domain/branches';
import type { CalendarDate } from '../../domain/calendarDate';
import type { InsurerRecord, InsurerStatus } from '../../domain/referral';

// The wording is not imported from the parser, so that a mistake in its labels fails the tests.
const STATUS_TEXTS: Record<InsurerStatus, string> = {
  registered: 'Skierowanie zarejestrowane',
  medicalReview: 'Ocena celowości',
  queued: 'Niepotwierdzone z powodu braku miejsc – lista oczekujących',
  assigned: 'Skierowanie potwierdzone',
  rejected: 'Odmowa potwierdzenia',
  returned: 'Zwrot skierowania',
  completed: 'Skierowanie zrealizowane',
};
const TYPE_TEXTS = {
  inpatient: 'Uzdrowiskowe leczenie sanatoryjne dorosłych',
  outpatient: 'Uzdrowiskowe leczenie ambulatoryjne dorosłych',
};

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

function formatDate(date: CalendarDate | null): string | undefined {
  return date?.split('-').reverse().join('.');
}

function renderPage(content: string): string {
  return `<!doctype html>
<html lang="pl">
<head><meta charset="utf-8"><title>Skierowania na leczenie uzdrowiskowe</title></head>
<body>
<h1>Skierowania na leczenie uzdrowiskowe</h1>
${content}
<footer>Strona testowa aplikacji Turnus. To nie jest serwis NFZ.</footer>
</body>
</html>`;
}

export function renderMessagePage(message: string): string {
  return renderPage(`<p role="alert">${message}</p>`);
}

export function renderFormPage(token: string): string {
  return renderPage(`<form method="post" action="/wyszukaj">
<input type="hidden" name="token" value="${token}">
<p><label for="numer">Numer skierowania</label> <input id="numer" name="numer"></p>
<p><label for="data">Data urodzenia</label> <input id="data" name="dataUrodzenia" type="date"></p>
<button>Wyszukaj</button>
</form>`);
}

export function renderResultPage(
  referralNumber: string,
  record: InsurerRecord,
): string {
  const branch = findBranch(record.branchCode);
  const rows = Object.entries({
    'Numer skierowania': referralNumber,
    'Status skierowania': STATUS_TEXTS[record.status],
    'Pozycja w kolejce': record.queuePosition?.toLocaleString('pl'),
    'Rodzaj leczenia': record.referralType && TYPE_TEXTS[record.referralType],
    'Oddział NFZ': branch
      ? `${branch.name} Oddział Wojewódzki`
      : record.branchCode,
    'Zakład lecznictwa uzdrowiskowego': record.facilityName,
    'Miejscowość uzdrowiskowa': record.facilityTown,
    'Data rozpoczęcia': formatDate(record.stayStart),
    'Data zakończenia': formatDate(record.stayEnd),
  }).map(
    ([label, value]) =>
      `<tr><th>${label}</th><td>${escapeHtml(value ?? '–')}</td></tr>`,
  );
  return renderPage(`<table>\n${rows.join('\n')}\n</table>`);
}
