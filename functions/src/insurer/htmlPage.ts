import { loadBuffer, type CheerioAPI } from 'cheerio';
import { isTag, isText, type AnyNode, type Element } from 'domhandler';
import { adapter } from 'parse5-htmlparser2-tree-adapter';
import { SourceChangedError } from './insurerErrors';

const MAX_NESTING_DEPTH = 256;
const MAX_MISPLACED_ELEMENT_COUNT = 1000;
const IGNORED_TAGS =
  /^(head|script|style|template|noscript|iframe|svg|select|textarea|nav|aside|footer|del|s|sup)$/;
const INLINE_TAGS =
  /^(a|abbr|b|big|code|em|font|i|img|label|mark|nobr|output|small|span|strong|time|u|wbr)$/;
const HIDDEN_STYLE = /display\s*:\s*none|visibility\s*:\s*hidden/i;

/** An element or text node, reduced to its visible content. */
export interface ContentNode {
  kind: 'text' | 'inline' | 'block';
  tagName: string;
  /** Includes descendants. A line break marks each block boundary. */
  text: string;
  children: ContentNode[];
}

export interface HtmlPage {
  $: CheerioAPI;
  content: ContentNode;
}

/** Enforces the limits during parsing, because its time is quadratic in both quantities. */
function createLimitedAdapter(): typeof adapter {
  let depth = 0;
  let misplacedElementCount = 0;
  return {
    ...adapter,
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

function extractContent(node: AnyNode): ContentNode[] {
  if (isText(node)) {
    const text = node.data.replace(/\s+/g, ' ');
    return [{ kind: 'text', tagName: '', text, children: [] }];
  }
  return isTag(node) && !isIgnored(node)
    ? [createElementNode(node.name, node.children)]
    : [];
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
