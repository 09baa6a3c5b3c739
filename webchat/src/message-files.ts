import { fetchFile } from './api-client';
import { requireElement, TEXTS } from './page';
import type { VisitorFile } from './protocol';

export function createLink(href: string, content: Node | string): HTMLAnchorElement {
  const link = Object.assign(document.createElement('a'), { href, target: '_blank', rel: 'noopener' });
  link.append(content);
  return link;
}

export function createPhoto(loadBlob: () => Promise<Blob>): HTMLElement {
  const frame = Object.assign(document.createElement('div'), { className: 'photo' });
  async function loadPhoto(): Promise<void> {
    frame.replaceChildren();
    try {
      const url = URL.createObjectURL(await loadBlob());
      frame.append(createLink(url, Object.assign(new Image(), { src: url, alt: TEXTS.photo })));
    } catch {
      frame.append(
        Object.assign(document.createElement('button'), { textContent: TEXTS.photoFailed, onclick: loadPhoto }),
      );
    }
  }
  void loadPhoto();
  return frame;
}

export async function decodePhoto(base64: string): Promise<Blob> {
  return new Blob([Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0))], { type: 'image/jpeg' });
}

/** Fetches the file on a press, then saves a document or plays a recording. */
export function createFileButton({ id, type, fileName }: VisitorFile): HTMLElement {
  const label = type === 'audio' ? TEXTS.playVoiceNote : (fileName ?? TEXTS.document);
  const button = Object.assign(document.createElement('button'), { className: 'file' });
  const text = Object.assign(document.createElement('bdi'), { textContent: label });
  button.append(document.importNode(requireElement<HTMLTemplateElement>(`#${type}-icon`).content, true), text);
  button.addEventListener('click', async () => {
    button.disabled = true;
    text.textContent = TEXTS.loading;
    const url = await fetchFile(id).then(URL.createObjectURL, () => null);
    button.disabled = false;
    text.textContent = url ? label : TEXTS.fileFailed;
    if (!url) return;
    if (type === 'audio') button.replaceWith(Object.assign(new Audio(url), { controls: true, autoplay: true }));
    else Object.assign(document.createElement('a'), { href: url, download: label }).click();
  });
  return button;
}
