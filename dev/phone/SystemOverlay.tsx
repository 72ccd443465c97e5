import type { ReactElement, ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { useStore } from '../../src/lib/state/use-store';
import { environmentStore, updateEnvironment } from '../environment/environment-store';
import { coreStatusStore } from '../services/core';
import { PERMISSION_LABELS, promptStore } from '../services/permissions';

/** What the phone's system, or the dev tooling, shows over the app. */
export function SystemOverlay(): ReactElement | undefined {
  const coreStatus = useStore(coreStatusStore);
  const { prompt } = useStore(promptStore);
  const isScreenLocked = useStore(environmentStore, (environment) => environment.isScreenLocked);

  if (coreStatus === 'busy') {
    return <Overlay title="The app is open in another tab">Close that tab, and the app starts here.</Overlay>;
  }
  if (coreStatus === 'closed') {
    return (
      <Overlay title="The dev server or the core has stopped">
        Check that “npm run dev” is running, then reload this page.
      </Overlay>
    );
  }
  if (isScreenLocked) {
    return (
      <Overlay title="The screen is locked">
        <button type="button" onClick={() => updateEnvironment({ isScreenLocked: false })}>
          Unlock
        </button>
      </Overlay>
    );
  }
  return (
    prompt && (
      <Overlay title={`Let the app use the ${PERMISSION_LABELS[prompt.permission].toLowerCase()}?`}>
        <button type="button" onClick={() => prompt.answer('denied')}>
          Deny
        </button>
        <button type="button" onClick={() => prompt.answer('granted')}>
          Grant
        </button>
      </Overlay>
    )
  );
}

function Overlay({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return createPortal(
    <div className="system-overlay" role="alertdialog" aria-label={title}>
      <strong>{title}</strong>
      <div>{children}</div>
    </div>,
    document.body,
  );
}
