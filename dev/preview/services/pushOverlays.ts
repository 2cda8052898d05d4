import type { PushMessage } from '../../../src/services/push';
import { createElement } from './createElement';
import './pushOverlays.css';

const BANNER_DURATION_MS = 10_000;

/** Shows the phone's permission question and resolves to whether it was allowed. */
export const showPermissionDialog = (title: string): Promise<boolean> =>
  new Promise(resolve => {
    const dialog = createElement('dialog', { className: 'push-dialog', ariaLabel: title });
    const createButton = (textContent: string, isAllowed: boolean) =>
      createElement('button', {
        textContent,
        onclick: () => {
          dialog.remove();
          resolve(isAllowed);
        },
      });
    dialog.oncancel = event => event.preventDefault();
    dialog.append(
      createElement('h2', { textContent: title }),
      createButton('Don’t Allow', false),
      createButton('Allow', true),
    );
    document.body.appendChild(dialog).showModal();
  });

export const showBanner = ({ title, body }: PushMessage, onPress: () => void): void => {
  const banner = createElement('button', {
    className: 'push-banner',
    onclick: () => {
      banner.remove();
      onPress();
    },
  });
  banner.dataset.testid = 'push-banner';
  banner.append(
    createElement('strong', { textContent: title }),
    createElement('small', { textContent: 'now' }),
    createElement('span', { textContent: body }),
  );
  document.querySelector('.push-banner')?.remove();
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
};
