import type { ReactElement } from 'react';
import { useStore } from '../../src/lib/state/use-store';
import { LOCAL_RECEIVER } from '../environment/local-receiver';
import type { PhoneHandle } from '../phone/phone-handle';

export function LocalReceiverButton({ phone }: { phone: PhoneHandle }): ReactElement {
  const destination = useStore(phone.runtime.destinations.active);
  if (destination?.url.includes(`//${LOCAL_RECEIVER.host}:`)) {
    return <p>Using the local receiver</p>;
  }
  return (
    <button type="button" className="button primary" onClick={() => phone.addLocalReceiver()}>
      Use the local receiver
    </button>
  );
}
