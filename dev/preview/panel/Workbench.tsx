import { useRef, useState, type FC } from 'react';
import testLogins from '../../testLogins.json';
import type { PreviewControls } from '../controls';
import { isSwitchedOffline } from '../services/browserConnectivity';
import { FaultSection } from './FaultSection';
import { MailSection } from './MailSection';
import { PhotoSection } from './PhotoSection';
import { PushSection } from './PushSection';
import './workbench.css';

declare const __API_PORT__: number;

const APPEARANCES = ['system', 'light', 'dark'] as const;

/** The desktop view: the app in a phone frame, beside the controls. */
export const Workbench: FC = () => {
  const frame = useRef<HTMLIFrameElement>(null);
  const [isOffline, setIsOffline] = useState(isSwitchedOffline);
  const getControls = (): PreviewControls | undefined => frame.current?.contentWindow?.preview;

  return (
    <main className="workbench">
      <div className="phone">
        <iframe
          ref={frame}
          title="Tributary"
          src={`/?framed&${location.search.slice(1)}`}
          allow="clipboard-write"
        />
        <div className="island" />
        <div className="home-indicator" />
      </div>
      <aside className="panel">
        <h1>Tributary preview</h1>
        <section>
          <h2>Sign in as</h2>
          <div className="logins">
            {testLogins.partners.map(({ email, description }) => (
              <button
                key={email}
                onClick={() => getControls()?.signIn({ email, password: testLogins.password })}
              >
                <strong>{description}</strong>
                <small>{email}</small>
              </button>
            ))}
          </div>
          <div className="row">
            <button onClick={() => getControls()?.signOut()}>Sign out</button>
            <a href={`http://localhost:${__API_PORT__}/admin/`} target="_blank" rel="noreferrer">
              Back office
            </a>
          </div>
        </section>
        <section>
          <h2>Device</h2>
          <div className="row">
            {APPEARANCES.map(appearance => (
              <button key={appearance} onClick={() => getControls()?.setAppearance(appearance)}>
                {appearance}
              </button>
            ))}
            <label>
              <input
                type="checkbox"
                checked={isOffline}
                onChange={({ target }) => {
                  setIsOffline(target.checked);
                  getControls()?.setOffline(target.checked);
                }}
              />
              Offline
            </label>
          </div>
        </section>
        <PhotoSection />
        <PushSection />
        <FaultSection />
        <MailSection />
      </aside>
    </main>
  );
};
