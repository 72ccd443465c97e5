import { type Href, router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import Camera from 'lucide-react-native/icons/camera';
import Film from 'lucide-react-native/icons/film';
import Headphones from 'lucide-react-native/icons/headphones';
import Laptop from 'lucide-react-native/icons/laptop';
import MessageSquare from 'lucide-react-native/icons/message-square';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Signal from 'lucide-react-native/icons/signal';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useDerived } from '../../lib/state/use-derived';
import { LinkRow } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { useRuntime } from '../runtime/use-runtime';
import {
  type SummarizeGroup,
  summarizeCameras,
  summarizeChat,
  summarizeDestinations,
  summarizeEncoding,
  summarizeHeat,
  summarizeLinks,
  summarizeRemotePanel,
  summarizeSparePhones,
  summarizeSpeech,
} from './group-summaries';

export function SettingsScreen(): ReactElement {
  return (
    <Screen title="Settings">
      <Section isCompact>
        <GroupRow
          icon={RadioTower}
          label="Destinations"
          href="/destinations"
          summarize={summarizeDestinations}
        />
        <GroupRow
          icon={Video}
          label="Video and sound"
          href="/settings/encoding"
          summarize={summarizeEncoding}
        />
        <GroupRow icon={Camera} label="Cameras" href="/settings/cameras" summarize={summarizeCameras} />
      </Section>
      <Section isCompact title="On the move">
        <GroupRow icon={Signal} label="Links and data" href="/data-budget" summarize={summarizeLinks} />
        <GroupRow icon={Smartphone} label="Spare phones" href="/moblink" summarize={summarizeSparePhones} />
        <GroupRow icon={Headphones} label="Speech" href="/speech" summarize={summarizeSpeech} />
        <GroupRow
          icon={Thermometer}
          label="Heat and alerts"
          href="/settings/heat"
          summarize={summarizeHeat}
        />
      </Section>
      <Section isCompact title="With a crew">
        <GroupRow
          icon={Laptop}
          label="Remote panel"
          href="/settings/remote"
          summarize={summarizeRemotePanel}
        />
        <GroupRow icon={MessageSquare} label="Chat" href="/settings/chat" summarize={summarizeChat} />
      </Section>
      <Section isCompact title="This phone">
        <GroupRow icon={Film} label="Recordings" href="/recordings" />
        <GroupRow icon={Archive} label="Backup" href="/backup" />
        <GroupRow icon={Stethoscope} label="Check this phone" href="/phone-check" />
        <GroupRow icon={ShieldCheck} label="Privacy policy" href="/privacy-policy" />
        <GroupRow icon={Scale} label="Open-source licences" href="/licenses" />
      </Section>
    </Screen>
  );
}

interface GroupRowProps {
  icon: LucideIcon;
  label: string;
  href: Href;
  summarize?: SummarizeGroup;
}

function GroupRow({ icon, label, href, summarize }: GroupRowProps): ReactElement {
  const runtime = useRuntime();
  const summary = useDerived(() => summarize?.(runtime));
  return <LinkRow icon={icon} label={label} hint={summary} onPress={() => router.navigate(href)} />;
}
