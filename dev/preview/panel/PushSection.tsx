import { useState, type FC } from 'react';
import type { PushPermission } from '../../../src/services/push';
import { getDeviceUrl, updatePushDevice } from '../services/pushDevice';

const PERMISSIONS: PushPermission[] = ['undetermined', 'granted', 'denied', 'unavailable'];

const setPermission = (permission: PushPermission) => {
  updatePushDevice({ permission });
  // The app reads the permission when it returns to the foreground.
  document.querySelector('iframe')?.contentDocument?.dispatchEvent(new Event('visibilitychange'));
};

export const PushSection: FC = () => {
  const [result, setResult] = useState('');

  const creditPayout = async () => {
    const response = await fetch(`${getDeviceUrl()}/payouts`, { method: 'POST' });
    setResult(response.ok ? 'Credited. Watch the phone.' : 'Sign in and grant permission first.');
  };

  return (
    <section>
      <h2>Notifications</h2>
      <div className="row">
        {PERMISSIONS.map(permission => (
          <button key={permission} onClick={() => setPermission(permission)}>
            {permission}
          </button>
        ))}
      </div>
      <div className="row">
        <button onClick={creditPayout}>Credit a payout</button>
        <small role="status">{result}</small>
      </div>
    </section>
  );
};
