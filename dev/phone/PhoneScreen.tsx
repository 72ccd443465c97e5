import './phone.css';
import { Toaster } from 'burnt/web';
import { type ReactElement, useEffect, useState } from 'react';
import type { Services } from '../../src/services/services';
import { App } from '../../src/shell/App';
import { loadServices } from '../services/load-services';
import { publishPhoneHandle } from './publish-handle';
import { SafeAreaStyle } from './SafeAreaStyle';
import { SystemOverlay } from './SystemOverlay';

export default function PhoneScreen(): ReactElement {
  const [services, setServices] = useState<Services>();
  useEffect(() => void loadServices().then(setServices), []);

  return (
    <>
      <SafeAreaStyle />
      {services && <App services={services} onReady={publishPhoneHandle} />}
      <Toaster theme="dark" className="toaster" />
      <SystemOverlay />
    </>
  );
}
