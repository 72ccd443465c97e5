import type { Emote } from '../emotes/emote';
import type { ChatLine } from '../overlay/chat-line';

const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';

/** Strings become text nodes. Nothing on this page is parsed as markup. */
function createElement(tagName: string, className: string, children: (Node | string)[]): HTMLElement {
  const element = document.createElement(tagName);
  element.className = className;
  element.append(...children);
  return element;
}

function createIcon(symbolId: string): SVGElement {
  const icon = document.createElementNS(SVG_NAMESPACE, 'svg');
  icon.classList.add('icon');
  icon.appendChild(document.createElementNS(SVG_NAMESPACE, 'use')).setAttribute('href', `#${symbolId}`);
  return icon;
}

/** Shows the names until every image has loaded, so a slow or failing host leaves words. */
function createEmoteStack(emotes: Emote[]): HTMLElement {
  const stack = createElement('span', '', [emotes.map(({ name }) => name).join(' ')]);
  const images = emotes.map(({ name, url }) =>
    Object.assign(new Image(), { alt: name, onload: showLoadedImages, src: url }),
  );

  function showLoadedImages(): void {
    if (!images.every((image) => image.complete && image.naturalWidth > 0)) return;
    stack.className = 'emotes';
    stack.replaceChildren(...images);
  }

  showLoadedImages();
  return stack;
}

/** `bdi` keeps right-to-left text from reordering what is around it. */
function createMessageRow({ role, author, color, isAction, parts }: ChatLine): HTMLElement {
  const name = createElement('bdi', 'author', [author]);
  name.style.color = color;
  const content = parts.map((part) => (typeof part === 'string' ? part : createEmoteStack(part)));
  const text = createElement('bdi', isAction ? 'action' : '', content);
  const row = createElement('div', 'message', [name, ' ', text]);
  if (role) row.prepend(createIcon(role));
  return row;
}

export function createLineElement(line: ChatLine): HTMLElement {
  const { headline, parts, platform } = line;
  const rows = headline ? [createElement('div', 'headline', [headline])] : [];
  if (!headline || parts.length > 0) rows.push(createMessageRow(line));
  rows[0]?.prepend(createIcon(platform));
  return createElement('div', 'line', [
    createElement('div', headline ? 'bubble highlighted' : 'bubble', rows),
  ]);
}
