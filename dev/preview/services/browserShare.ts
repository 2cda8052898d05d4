import type { Clipboard } from '../../../src/services/clipboard';
import type { Share } from '../../../src/services/share';
import { createDownloadLink } from './browserFiles';
import { createElement } from './createElement';
import { deviceEvents } from './deviceEvents';
import './systemSheet.css';

/** Shows what the phone's own sheet would receive, and resolves when it is closed. */
const showSystemSheet = (title: string, ...content: HTMLElement[]): Promise<void> =>
  new Promise(resolve => {
    const dialog = createElement('dialog', { className: 'system-sheet', ariaLabel: title });
    const closeButton = createElement('button', {
      textContent: 'Done',
      onclick: () => dialog.close(),
    });
    dialog.append(createElement('h2', { textContent: title }), ...content, closeButton);
    dialog.onclose = () => resolve(dialog.remove());
    document.body.appendChild(dialog).showModal();
  });

export const browserShare: Share = {
  shareText: ({ message }) => {
    deviceEvents.push({ kind: 'shareText', message });
    return showSystemSheet('System share sheet', createElement('p', { textContent: message }));
  },
  shareFile: file => {
    deviceEvents.push({ kind: 'shareFile', name: file.name, uri: file.uri });
    const image = file.mimeType.startsWith('image/')
      ? [createElement('img', { src: file.uri, alt: file.name })]
      : [];
    return showSystemSheet('System share sheet', ...image, createDownloadLink(file));
  },
  openUrl: url => {
    deviceEvents.push({ kind: 'openUrl', url });
    return showSystemSheet(
      'Another app',
      createElement('p', { textContent: decodeURIComponent(url) }),
    );
  },
};

export const browserClipboard: Clipboard = {
  setText: async text => {
    await navigator.clipboard.writeText(text);
    deviceEvents.push({ kind: 'clipboard', text });
  },
};
