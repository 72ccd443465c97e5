import { createElement, type IconNode } from 'lucide';
import { sizes, type Tone } from '../../../ui/theme';

export function getElement<Type extends Element = HTMLElement>(
  selector: string,
  root: ParentNode = document,
): Type {
  const element = root.querySelector<Type>(selector);
  if (!element) throw new Error(`No element matches ${selector}`);
  return element;
}

/** Leaves unchanged text alone, so screen readers do not announce it again. */
export function setText(element: HTMLElement, text: string, tone?: Tone): void {
  if (element.textContent !== text) element.textContent = text;
  if (tone) element.dataset.tone = tone;
}

export function createIcon(icon: IconNode): SVGElement {
  return createElement(icon, { width: sizes.icon, height: sizes.icon, 'aria-hidden': 'true' });
}
