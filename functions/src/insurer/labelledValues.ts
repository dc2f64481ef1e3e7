import { parseStatus } from './fieldParsers';
import type { ContentNode } from './htmlPage';
import { FORM_LABELS, RESULT_LABELS } from './insurerSite';
import { containsPhrase, normalizeWords } from './phrases';

const MAX_FIELD_LABEL_LENGTH = 120;
const MAX_VALUE_LENGTH = 1000;
// Headings, list items and links are absent: titles and menus reuse the words of labels.
const LABEL_TAGS = /^(th|td|dt|div|span|label|b|strong)$/;
const KNOWN_LABELS = new Set(
  Object.values(RESULT_LABELS).flat().map(normalizeWords),
);

export interface LabelledValue {
  label: string;
  value: string;
}

function isLabel(text: string): boolean {
  return (
    text.length <= MAX_FIELD_LABEL_LENGTH &&
    KNOWN_LABELS.has(normalizeWords(text))
  );
}

function isWhitespace(node: ContentNode): boolean {
  return node.kind === 'text' && node.text === ' ';
}

function endsWithColon(node: ContentNode): boolean {
  return node.text.trimEnd().endsWith(':');
}

function getTableRows(table: ContentNode): ContentNode[][] {
  return table.children
    .flatMap(section => section.children)
    .filter(row => row.tagName === 'tr')
    .map(row => row.children.filter(cell => /^t[hd]$/.test(cell.tagName)))
    .filter(cells => cells.length > 1);
}

function isHeaderRow(cells: ContentNode[]): boolean {
  const labelFlags = cells.map(cell => isLabel(cell.text));
  if (cells.every(cell => cell.tagName === 'th')) {
    return labelFlags.includes(true);
  }
  return (
    cells.every(cell => cell.tagName === 'td') &&
    labelFlags.some((flag, index) => flag && labelFlags[index + 1])
  );
}

/** Returns null unless `table` has its labels in a header row. */
function readColumns(table: ContentNode): LabelledValue[] | null {
  const [headers, cells, ...otherRows] = getTableRows(table);
  if (!headers || !isHeaderRow(headers)) {
    return null;
  }
  // Several rows are a legend or a history, and none of them is known to be the current one.
  if (otherRows.length > 0 || cells?.length !== headers.length) {
    return [];
  }
  // A status column with no other referral data belongs to a legend.
  const knownHeaders = headers.filter(
    ({ text }) =>
      isLabel(text) || containsPhrase(text, FORM_LABELS.referralNumber),
  );
  if (knownHeaders.length < 2) {
    return [];
  }
  return headers.map((header, index) => ({
    label: header.text,
    value: cells[index]?.text ?? '',
  }));
}

/** True for a container of further labels, such as the body of a panel titled with a label. */
function isSection({ tagName, text }: ContentNode): boolean {
  if (tagName === 'td' || tagName === 'dd') {
    return false;
  }
  return text.length > MAX_VALUE_LENGTH || text.split(/[\n:]/).some(isLabel);
}

function isLabelNode({ tagName, text, hasRowSpan }: ContentNode): boolean {
  // A cell that spans rows heads a history or a group of fields, not one value.
  return LABEL_TAGS.test(tagName) && !hasRowSpan && isLabel(text);
}

/** Returns the siblings that continue the value `siblings[valueIndex]`: further `dd`s, or the steps of a stepper. */
function findContinuationNodes(
  siblings: ContentNode[],
  valueIndex: number,
): ContentNode[] {
  const { tagName = '', text = '' } = siblings[valueIndex] ?? {};
  const isStatus = parseStatus(text) !== null;
  let lastIndex = valueIndex;
  for (let index = valueIndex + 1; ; index += 1) {
    const node = siblings[index];
    if (node?.kind === 'text') {
      continue;
    }
    if (node?.tagName !== tagName || isLabel(node.text)) {
      return siblings.slice(valueIndex + 1, lastIndex + 1);
    }
    if (tagName === 'dd' || (isStatus && parseStatus(node.text) !== null)) {
      lastIndex = index;
    }
  }
}

/** Returns the siblings that hold the value of `siblings[labelIndex]`, or none if that is not a label. */
function findValueNodes(
  siblings: ContentNode[],
  labelIndex: number,
): ContentNode[] {
  const label = siblings[labelIndex];
  if (!label || !isLabelNode(label)) {
    return [];
  }
  const valueNodes: ContentNode[] = [];
  let hasContent = false;
  for (let index = labelIndex + 1; ; index += 1) {
    const node = siblings[index];
    if (!node || (node.kind === 'inline' && endsWithColon(node))) {
      return hasContent ? valueNodes : [];
    }
    if (hasContent && node.kind === 'block') {
      return valueNodes;
    }
    valueNodes.push(node);
    if (hasContent || isWhitespace(node) || node.tagName === 'br') {
      continue;
    }
    if (node.kind === 'block' || !endsWithColon(label)) {
      // Without a colon, bare text after the label continues a sentence.
      return node.kind === 'text' || isSection(node)
        ? []
        : [...valueNodes, ...findContinuationNodes(siblings, index)];
    }
    hasContent = true;
  }
}

/** Appends to `pairs` those that the markup delimits, and returns the remaining text. */
function collectElementPairs(
  parent: ContentNode,
  pairs: LabelledValue[],
): string {
  if (parent.children.length === 0) {
    return parent.text;
  }
  const columns = parent.tagName === 'table' ? readColumns(parent) : null;
  if (columns) {
    columns.forEach(pair => pairs.push(pair));
    return '\n';
  }

  let remainingText = '';
  let lastConsumedIndex = -1;
  let isInsideSentence = false;
  parent.children.forEach((node, index, siblings) => {
    if (index <= lastConsumedIndex) {
      return;
    }
    const valueNodes = isInsideSentence ? [] : findValueNodes(siblings, index);
    if (valueNodes.length > 0) {
      pairs.push({
        label: node.text,
        value: valueNodes.map(({ text }) => text).join(''),
      });
      lastConsumedIndex = index + valueNodes.length;
      return;
    }
    remainingText += collectElementPairs(node, pairs);
    if (!isWhitespace(node)) {
      isInsideSentence = node.kind === 'text';
    }
  });
  return parent.kind === 'block' ? `\n${remainingText}\n` : remainingText;
}

/** Finds labels in table rows and columns, definition lists, adjacent elements and "Label: value" lines. */
export function extractLabelledValues(content: ContentNode): LabelledValue[] {
  const pairs: LabelledValue[] = [];
  for (const line of collectElementPairs(content, pairs).split('\n')) {
    const [label = '', ...valueParts] = line.split(':');
    const value = valueParts.join(':').trim();
    // A label alone on its line does not prove an empty value: the value may be on another line.
    if (value !== '' && isLabel(label)) {
      pairs.push({ label, value });
    }
  }
  return pairs.map(({ label, value }) => ({
    label: normalizeWords(label),
    value,
  }));
}
