import type { CheerioAPI } from 'cheerio';
import { isTag, type AnyNode, type Element } from 'domhandler';
import { SourceChangedError } from './insurerErrors';

const MAX_TEXT_INPUT_COUNT = 50;
const TEXT_INPUT_TYPES = /^(text|search|tel|date)$/i;

function isTextInput({ name, attribs }: Element): boolean {
  return name === 'input' && TEXT_INPUT_TYPES.test(attribs.type ?? 'text');
}

function containsTextInput(node: AnyNode): boolean {
  return (
    isTag(node) && (isTextInput(node) || node.children.some(containsTextInput))
  );
}

/** Returns the nearest text before `input`, such as the previous table cell, unless another input is nearer. */
function getPrecedingText($: CheerioAPI, input: Element): string {
  for (let node: AnyNode | null = input; node; node = node.parent) {
    if (isTag(node) && node.name === 'form') {
      break;
    }
    for (let sibling = node.prev; sibling; sibling = sibling.prev) {
      if (containsTextInput(sibling)) {
        return '';
      }
      const text = $.text([sibling]);
      if (/\p{L}/u.test(text)) {
        return text;
      }
    }
  }
  return '';
}

/** Maps each named text input to the text that labels it. */
export function getInputLabels($: CheerioAPI): Map<Element, string> {
  const labelsByInputId = new Map(
    $('label[for]')
      .toArray()
      .map(label => [label.attribs.for, label]),
  );
  const elementsById = new Map(
    $('[id]')
      .toArray()
      .map(element => [element.attribs.id, element]),
  );
  const inputs = $('input[name]:enabled').toArray().filter(isTextInput);
  // Finding one label can traverse the whole page.
  if (inputs.length > MAX_TEXT_INPUT_COUNT) {
    throw new SourceChangedError(
      `search form: text input count exceeds ${MAX_TEXT_INPUT_COUNT}`,
    );
  }
  return new Map(
    inputs.map(input => {
      const { attribs } = input;
      const labelIds = attribs['aria-labelledby']?.split(' ') ?? [];
      const explicitLabel = [
        ...labelIds.map(id => $(elementsById.get(id)).text()),
        attribs['aria-label'],
        $(labelsByInputId.get(attribs.id)).text(),
        $(input).closest('label').text(),
      ].join(' ');
      const label = explicitLabel.trim() || getPrecedingText($, input);
      return [input, [label, attribs.placeholder, attribs.title].join(' ')];
    }),
  );
}

/** Returns the `aria-describedby` text of `input`. It is not a label: it may mention other inputs. */
export function getInputDescription($: CheerioAPI, input: Element): string {
  const ids = new Set(input.attribs['aria-describedby']?.split(/\s+/));
  return $('[id]')
    .filter((_index, { attribs }) => ids.has(attribs.id ?? ''))
    .text();
}
