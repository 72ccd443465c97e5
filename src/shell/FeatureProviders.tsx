import type { FunctionComponent, PropsWithChildren, ProviderProps, ReactNode } from 'react';
import { BrowserSourcesContext } from '../features/browser-sources/context';
import { CamerasContext } from '../features/cameras/context';
import { ChatContext } from '../features/chat/context';
import { ChatCommandsContext } from '../features/chat-commands/context';
import { DestinationsContext } from '../features/destinations/context';
import { DiagnosticsContext } from '../features/diagnostics/context';
import { HealthContext } from '../features/health/context';
import { LinksContext } from '../features/links/context';
import { MoblinkContext } from '../features/moblink/screens/context';
import { ObsContext } from '../features/obs/context';
import { PrivacyContext } from '../features/privacy/context';
import { RecordingContext } from '../features/recording/context';
import { SpeechContext } from '../features/speech/context';
import { StreamContext } from '../stream/components/context';
import type { Runtime } from './runtime/runtime';
import { RuntimeContext } from './runtime/use-runtime';

/** The element type rejects a context that declares a dependency which the runtime lacks. */
const CONTEXTS: FunctionComponent<ProviderProps<Runtime>>[] = [
  RuntimeContext,
  StreamContext,
  BrowserSourcesContext,
  CamerasContext,
  ChatContext,
  ChatCommandsContext,
  DestinationsContext,
  DiagnosticsContext,
  HealthContext,
  LinksContext,
  ObsContext,
  PrivacyContext,
  MoblinkContext,
  RecordingContext,
  SpeechContext,
];

/** The runtime never changes, so no context causes a render. Components subscribe to its stores. */
export function FeatureProviders({ runtime, children }: PropsWithChildren<{ runtime: Runtime }>): ReactNode {
  let content = children;
  for (const Context of CONTEXTS) content = <Context value={runtime}>{content}</Context>;
  return content;
}
