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

interface ButtonOptions {
  label: string;
  icon: IconNode;
  isLatched?: boolean;
  isBusy?: boolean;
  isHidden?: boolean;
  onClick(): void;
}

export function renderButton(
  selector: string,
  { label, icon, isLatched = false, isBusy = false, isHidden = false, onClick }: ButtonOptions,
): void {
  const button = getElement(selector);
  if (button.textContent !== label) button.replaceChildren(createIcon(icon), label);
  button.classList.toggle('latched', isLatched);
  button.setAttribute('aria-busy', String(isBusy));
  button.hidden = isHidden;
  button.onclick = onClick;
}

export function cloneTemplate(selector: string): HTMLElement {
  return getElement('*', document.importNode(getElement<HTMLTemplateElement>(selector).content, true));
}

/** Keeps one copy of the template for each item. It reuses them, so an update keeps the keyboard focus. */
export function renderList<Item>(
  list: HTMLElement,
  templateSelector: string,
  items: Item[],
  renderItem: (element: HTMLElement, item: Item) => void,
): void {
  const elements = [...list.querySelectorAll<HTMLElement>(':scope > *')];
  for (const element of elements.slice(items.length)) element.remove();
  for (const [index, item] of items.entries())
    renderItem(elements[index] ?? list.appendChild(cloneTemplate(templateSelector)), item);
}

/** A row of buttons, of which the one with `selectedValue` is latched. */
export function renderChoices<Value>(
  list: HTMLElement,
  choices: { value: Value; label: string }[],
  selectedValue: Value | undefined,
  onSelect: (value: Value) => void,
): void {
  list.hidden = choices.length === 0;
  renderList(list, '#choice', choices, (button, { value, label }) => {
    button.classList.toggle('latched', value === selectedValue);
    button.setAttribute('aria-pressed', String(value === selectedValue));
    button.onclick = () => onSelect(value);
    setText(button, label);
  });
}
