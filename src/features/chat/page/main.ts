import type { ChatView } from '../overlay/chat-page';
import { createLineElement } from './line-element';

const container = document.querySelector('main') as HTMLElement;
const elementsByKey = new Map<number, HTMLElement>();

/** Lines that stay keep their elements, so their emotes do not load or start again. */
function renderChat({ fontSizePx, position, lines }: ChatView): void {
  container.style.fontSize = `${fontSizePx}px`;
  container.dataset.position = position;

  for (const [key, element] of elementsByKey) {
    if (lines.some((line) => line.key === key)) continue;
    element.remove();
    elementsByKey.delete(key);
  }
  let olderElement: HTMLElement | null = null;
  for (const line of lines) {
    const element: HTMLElement =
      elementsByKey.get(line.key) ?? container.insertBefore(createLineElement(line), olderElement);
    element.classList.toggle('fading', line.isFading === true);
    elementsByKey.set(line.key, element);
    olderElement = element;
  }
}

Object.assign(window, { renderChat });
