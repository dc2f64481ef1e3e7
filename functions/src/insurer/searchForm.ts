import type { CheerioAPI } from 'cheerio';
import type { Element } from 'domhandler';
import moment from 'moment';
import {
  CALENDAR_DATE_FORMAT,
  type CalendarDate,
} from '../../../domain/calendarDate';
import type { HtmlPage } from './htmlPage';
import { getInputDescription, getInputLabels } from './inputLabels';
import { SourceChangedError } from './insurerErrors';
import type { PageRequest } from './insurerSession';
import { BIRTH_DATE_FORMAT, FORM_LABELS } from './insurerSite';
import { containsPhrase } from './phrases';
import {
  createUnreadablePageError,
  findCaptchaElements,
} from './unreadablePage';

const MAX_CONTROL_COUNT = 2000;
const CONTROL_SELECTOR = 'input, select, textarea, button';
const SUBMIT_SELECTOR = ':enabled:is([type=submit], button:not([type]))';
const DATE_PLACEHOLDER = /DD[-./]MM[-./]YYYY|YYYY[-./]MM[-./]DD/;

export interface ReferralQuery {
  referralNumber: string;
  birthDate: CalendarDate;
}

interface Form {
  element: Element;
  controls: Element[];
}

interface SearchForm extends Form {
  numberInput: Element;
  dateInput: Element;
}

function listForms($: CheerioAPI): Form[] {
  // cheerio serialises a select element in time quadratic in its option count.
  if ($(`option, ${CONTROL_SELECTOR}`).length > MAX_CONTROL_COUNT) {
    throw new SourceChangedError(
      `search form: control and option count exceeds ${MAX_CONTROL_COUNT}`,
    );
  }
  const forms: Form[] = [];
  for (const element of $<Element, string>(`form, ${CONTROL_SELECTOR}`)) {
    const form = forms.at(-1);
    if (element.name === 'form') {
      forms.push({ element, controls: [] });
    } else if (
      // A form that opens between table rows is parsed as empty, but owns the controls after it.
      form &&
      (form.element.children.length === 0 || $.contains(form.element, element))
    ) {
      form.controls.push(element);
    }
  }
  return forms;
}

function findSearchForm(
  page: HtmlPage,
  labels: Map<Element, string>,
): SearchForm {
  const findInputs = (controls: Element[], phrases: string[]): Element[] =>
    controls.filter(control =>
      containsPhrase(labels.get(control) ?? '', phrases),
    );

  for (const field of ['referralNumber', 'birthDate'] as const) {
    if (findInputs([...labels.keys()], FORM_LABELS[field]).length === 0) {
      throw createUnreadablePageError(
        page,
        `search form: label=${field} is missing`,
      );
    }
  }
  const [searchForm, ...otherForms] = listForms(page.$).flatMap(form => {
    const [numberInput, secondNumberInput] = findInputs(
      form.controls,
      FORM_LABELS.referralNumber,
    );
    const [dateInput, secondDateInput] = findInputs(
      form.controls,
      FORM_LABELS.birthDate,
    );
    const isAmbiguous =
      secondNumberInput || secondDateInput || numberInput === dateInput;
    return numberInput && dateInput && !isAmbiguous
      ? [{ ...form, numberInput, dateInput }]
      : [];
  });
  if (!searchForm || otherForms.length > 0) {
    throw new SourceChangedError(
      'search form: expected one form with one referralNumber input and one birthDate input',
    );
  }
  return searchForm;
}

function getDateFormat($: CheerioAPI, dateInput: Element, label = ''): string {
  if (dateInput.attribs.type?.toLowerCase() === 'date') {
    return CALENDAR_DATE_FORMAT;
  }
  // Polish format hints write the year as RRRR.
  const hint = `${label} ${getInputDescription($, dateInput)}`
    .toUpperCase()
    .replaceAll('RRRR', 'YYYY');
  return DATE_PLACEHOLDER.exec(hint)?.[0] ?? BIRTH_DATE_FORMAT;
}

/** Returns the fields that a browser would submit for the untouched form, with its search button. */
function getDefaultFields($: CheerioAPI, { controls }: Form): URLSearchParams {
  const fields = new URLSearchParams();
  for (const { name, value } of controls.flatMap(control =>
    $(control).serializeArray(),
  )) {
    fields.append(name, value);
  }
  const buttons = $(controls).filter(SUBMIT_SELECTOR).toArray();
  const searchButton = buttons.find(button =>
    containsPhrase(
      `${$(button).text()} ${button.attribs.value ?? ''}`,
      FORM_LABELS.submit,
    ),
  );
  const { name, value = '' } = (searchButton ?? buttons[0])?.attribs ?? {};
  if (name) {
    fields.append(name, value);
  }
  return fields;
}

/** Fills the search form of `page`, which was loaded from `pageUrl`, with `query`. */
export function createSearchRequest(
  page: HtmlPage,
  pageUrl: URL,
  query: ReferralQuery,
): PageRequest {
  const { $ } = page;
  const labels = getInputLabels($);
  const form = findSearchForm(page, labels);
  if (
    findCaptchaElements(page).some(element => $.contains(form.element, element))
  ) {
    throw new SourceChangedError('search form: requires a CAPTCHA');
  }

  const fields = getDefaultFields($, form);
  const dateFormat = getDateFormat(
    $,
    form.dateInput,
    labels.get(form.dateInput),
  );
  fields.set(form.numberInput.attribs.name ?? '', query.referralNumber);
  fields.set(
    form.dateInput.attribs.name ?? '',
    moment.utc(query.birthDate).format(dateFormat),
  );

  const { action, method } = form.element.attribs;
  const baseUrl =
    URL.parse($('base[href]').attr('href') ?? '', pageUrl.href) ?? pageUrl;
  const url = URL.parse(action || pageUrl.href, baseUrl.href);
  if (!url) {
    throw new SourceChangedError('search form: action is not a URL');
  }
  if (method?.toLowerCase() === 'post') {
    return { url, body: fields };
  }
  url.search = fields.toString();
  return { url };
}
