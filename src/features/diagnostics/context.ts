import { createContext } from 'react';
import type { SystemService } from '../../services/services';
import type { Encoding } from '../../stream/encoding';
import type { PhoneCheck } from './check/phone-check';
import type { ReportDependencies } from './report';

interface Dependencies extends ReportDependencies {
  encoding: Encoding;
  phoneCheck: PhoneCheck;
  system: SystemService;
}

export const DiagnosticsContext = createContext<Dependencies | undefined>(undefined);
