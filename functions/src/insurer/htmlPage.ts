import { loadBuffer, type CheerioAPI } from 'cheerio';
import { isTag, isText, type AnyNode, type Element } from 'domhandler';
import { adapter } from 'parse5-htmlparser2-tree-adapter';
import { SourceChangedError } from './insurerErrors';

const MAX_NESTING_DEPTH = 256;
const MAX_ELEMENT_COUNT = 20000;
const MAX_MISPLACED_ELEMENT_COUNT = 1000;
const IGNORED_TAGS =
  /^(head|script|style|template|noscript|iframe|svg|select|textarea|nav|aside|footer|del|s|sup)$/;
const INLINE_TAGS =
  /^(a|abbr|b|big|code|em|font|i|img|label|mark|nobr|output|small|span|strong|time|u|wbr)$/;
const HIDDEN_STYLE = /display\s*:\s*none|visibility\s*:\s*hidden/i;
const VALUE_INPUT_TYPES = /^(text|number|date)$/i;

/** Follows a number that ends a text node, so that digits of the next element cannot extend it. */
export const NUMBER_TERMINATOR = '\t';

/** An element or text node, reduced to its visible content. */
export interface ContentNode {
  kind: 'text' | 'inline' | 'block';
  tagName: string;
  /** Includes descendants. A line break marks each block boundary. */
  text: string;
  children: ContentNode[];
  hasRowSpan?: boolean;
}

export interface HtmlPage {
  $: CheerioAPI;
  content: ContentNode;
}

/** Enforces the limits during parsing, because they bound its time and memory. */
function createLimitedAdapter(): typeof adapter {
  let depth = 0;
  let misplacedElementCount = 0;
  let elementCount = 0;

  function countElement(): void {
    elementCount += 1;
    if (elementCount > MAX_ELEMENT_COUNT) {
      throw new SourceChangedError(
        `HTML parsing: element and comment count exceeds ${MAX_ELEMENT_COUNT}`,
      );
    }
  }

  return {
    ...adapter,
    createElement: (tagName, namespace, attributes) => {
      countElement();
      return adapter.createElement(tagName, namespace, attributes);
    },
    createCommentNode: data => {
      countElement();
      return adapter.createCommentNode(data);
    },
    onItemPush: () => {
      depth += 1;
      if (depth > MAX_NESTING_DEPTH) {
        throw new SourceChangedError(
          `HTML parsing: nesting depth exceeds ${MAX_NESTING_DEPTH}`,
        );
      }
    },
    onItemPop: () => {
      depth -= 1;
    },
    // parse5 calls this for an element that is inside a table but outside its cells.
    insertBefore: (parent, node, reference) => {
      misplacedElementCount += 1;
      if (misplacedElementCount > MAX_MISPLACED_ELEMENT_COUNT) {
        throw new SourceChangedError(
          `HTML parsing: misplaced element count exceeds ${MAX_MISPLACED_ELEMENT_COUNT}`,
        );
      }
      adapter.insertBefore(parent, node, reference);
    },
  };
}

function isIgnored({ name, attribs }: Element): boolean {
  return (
    IGNORED_TAGS.test(name) ||
    'hidden' in attribs ||
    HIDDEN_STYLE.test(attribs.style ?? '')
  );
}

function createElementNode(
  tagName: string,
  childNodes: AnyNode[],
): ContentNode {
  const children = childNodes.flatMap(extractContent);
  // Unlike join, concatenation does not copy the text at every level of the tree.
  const text = children.reduce((prefix, child) => prefix + child.text, '');
  return INLINE_TAGS.test(tagName)
    ? { kind: 'inline', tagName, text, children }
    : { kind: 'block', tagName, text: `\n${text}\n`, children };
}

function createTextNode(data: string): ContentNode {
  const text = data
    .replace(/\s+/g, ' ')
    .replace(/(?<=\d)(?= ?$)/, NUMBER_TERMINATOR);
  return { kind: 'text', tagName: '', text, children: [] };
}

function extractContent(node: AnyNode): ContentNode[] {
  if (isText(node)) {
    return [createTextNode(node.data)];
  }
  if (!isTag(node) || isIgnored(node)) {
    return [];
  }
  const { type = 'text', value, rowspan } = node.attribs;
  if (node.name === 'input' && value && VALUE_INPUT_TYPES.test(type)) {
    return [{ ...createTextNode(value), kind: 'inline', tagName: 'input' }];
  }
  const hasRowSpan = Number(rowspan) > 1;
  return [{ ...createElementNode(node.name, node.children), hasRowSpan }];
}

/** Decodes `body` by its byte order mark, `contentType` or `<meta>` tag, and otherwise as UTF-8. */
export function loadPage(body: Buffer, contentType = ''): HtmlPage {
  const $ = loadBuffer(body, {
    encoding: {
      transportLayerEncodingLabel: /charset="?([\w-]+)/i.exec(contentType)?.[1],
      defaultEncoding: 'utf-8',
    },
    treeAdapter: createLimitedAdapter(),
  });
  return { $, content: createElementNode('', $.root().children().toArray()) };
}
