const renderedData = new WeakMap<Element, string>();

export function getElement<Type extends HTMLElement>(selector: string): Type {
  const element = document.querySelector<Type>(selector);
  if (!element) throw new Error(`No element matches selector=${selector}`);
  return element;
}

/** String children become text nodes, so they are never parsed as markup. */
export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const element = Object.assign(document.createElement(tag), properties);
  element.append(...children);
  return element;
}

export function createCaption(...parts: string[]): HTMLElement {
  return createElement('p', { className: 'muted' }, parts.join(' · '));
}

/** Skips the update if `items` is unchanged, so that polling keeps the focus and the text selection. */
export function renderList<Item>(
  selector: string,
  items: Item[],
  renderItem: (item: Item) => Node,
  emptyText = '',
): void {
  const container = getElement(selector);
  const data = JSON.stringify([items, emptyText]);
  if (renderedData.get(container) === data) return;
  renderedData.set(container, data);
  container.replaceChildren(...(items.length > 0 ? items.map(renderItem) : [createCaption(emptyText)]));
}

/** Returns an event listener that runs `action` and shows its failure. */
export function createListener(action: () => Promise<unknown>): (event: Event) => void {
  return (event) => {
    event.preventDefault();
    const banner = Object.assign(getElement('#error'), { hidden: true });
    action().catch((error: Error) => Object.assign(banner, { hidden: false, textContent: error.message }));
  };
}

export function formatTime(time: string | number): string {
  return new Date(time).toLocaleTimeString([], { timeStyle: 'short' });
}
