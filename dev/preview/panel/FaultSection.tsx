import { useState, type FC } from 'react';

const FAULT_KINDS = ['none', 'delay', '401', '422', '503', 'cut_stream'];

export const FaultSection: FC = () => {
  const [fault, setFault] = useState({ kind: 'none', path: '/' });

  const applyFault = async (nextFault: typeof fault) => {
    setFault(nextFault);
    await fetch('/api/dev/faults', { method: 'DELETE' });
    if (nextFault.kind !== 'none') {
      const headers = { 'Content-Type': 'application/json' };
      await fetch('/api/dev/faults', { method: 'POST', headers, body: JSON.stringify(nextFault) });
    }
  };

  return (
    <section>
      <h2>Server fault</h2>
      <div className="row">
        {FAULT_KINDS.map(kind => (
          <button
            key={kind}
            aria-pressed={fault.kind === kind}
            onClick={() => applyFault({ ...fault, kind })}
          >
            {kind.replace('_', ' ')}
          </button>
        ))}
      </div>
      <label>
        Routes that start with
        <input
          value={fault.path}
          onChange={({ target }) => applyFault({ ...fault, path: target.value })}
        />
      </label>
    </section>
  );
};
