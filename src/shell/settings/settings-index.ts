import type { Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import Camera from 'lucide-react-native/icons/camera';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Film from 'lucide-react-native/icons/film';
import Funnel from 'lucide-react-native/icons/funnel';
import Headphones from 'lucide-react-native/icons/headphones';
import Laptop from 'lucide-react-native/icons/laptop';
import Layers from 'lucide-react-native/icons/layers';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Monitor from 'lucide-react-native/icons/monitor';
import PictureInPicture from 'lucide-react-native/icons/picture-in-picture-2';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Router from 'lucide-react-native/icons/router';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Signal from 'lucide-react-native/icons/signal';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Video from 'lucide-react-native/icons/video';
import type { Destination } from '../../features/destinations/destination-rows';
import {
  type SummarizeGroup,
  summarizeCameras,
  summarizeChat,
  summarizeDestinations,
  summarizeEncoding,
  summarizeHeat,
  summarizeLinks,
  summarizeObs,
  summarizePip,
  summarizeRelay,
  summarizeRemotePanel,
  summarizeSparePhones,
  summarizeSpeech,
} from './group-summaries';

export interface SettingsGroup {
  icon: LucideIcon;
  label: string;
  href: Href;
  summarize?: SummarizeGroup;
  /** True while the group has nothing to apply to. */
  isHidden?: boolean;
}

interface SettingsSection {
  title: string;
  groups: SettingsGroup[];
}

interface Setup {
  activeDestination: Destination | undefined;
  hasChatChannel: boolean;
  hasObs: boolean;
}

/** Each group's screen shows its settings with no further tap. */
export function listSettingsSections({
  activeDestination,
  hasChatChannel,
  hasObs,
}: Setup): SettingsSection[] {
  // A stream that goes straight to a platform passes through no OBS.
  const canUseObs = hasObs || activeDestination?.kind === 'srt' || activeDestination?.kind === 'rtmp';
  return [
    {
      title: 'Your stream',
      groups: [
        { icon: RadioTower, label: 'Destinations', href: '/destinations', summarize: summarizeDestinations },
        { icon: Video, label: 'Video and sound', href: '/settings/encoding', summarize: summarizeEncoding },
        { icon: Camera, label: 'Cameras', href: '/settings/cameras', summarize: summarizeCameras },
      ],
    },
    {
      title: 'On the picture',
      groups: [
        { icon: Layers, label: 'Overlays', href: '/overlays' },
        { icon: Funnel, label: 'Chat filters', href: '/chat-filters', isHidden: !hasChatChannel },
        { icon: PictureInPicture, label: 'PiP Designer', href: '/pip', summarize: summarizePip },
        { icon: EyeOff, label: 'Privacy card', href: '/privacy-card' },
      ],
    },
    {
      title: 'On the move',
      groups: [
        { icon: Signal, label: 'Links and data', href: '/data-budget', summarize: summarizeLinks },
        { icon: Smartphone, label: 'Spare phones', href: '/moblink', summarize: summarizeSparePhones },
        { icon: Headphones, label: 'Speech', href: '/speech', summarize: summarizeSpeech },
        { icon: Thermometer, label: 'Heat and alerts', href: '/settings/heat', summarize: summarizeHeat },
      ],
    },
    {
      title: 'With a crew',
      groups: [
        { icon: Laptop, label: 'Remote panel', href: '/settings/remote', summarize: summarizeRemotePanel },
        { icon: MessageSquare, label: 'Chat', href: '/settings/chat', summarize: summarizeChat },
        {
          icon: Monitor,
          label: 'OBS remote control',
          href: { pathname: '/destinations/obs', params: { id: activeDestination?.id } },
          summarize: summarizeObs,
          isHidden: !canUseObs,
        },
      ],
    },
    {
      title: 'This phone',
      groups: [
        { icon: Film, label: 'Recordings', href: '/recordings' },
        { icon: Archive, label: 'Backup', href: '/backup' },
        { icon: Router, label: 'Use as a relay', href: '/moblink/relay', summarize: summarizeRelay },
        { icon: Stethoscope, label: 'Check this phone', href: '/phone-check' },
        { icon: ShieldCheck, label: 'Privacy policy', href: '/privacy-policy' },
        { icon: Scale, label: 'Open-source licences', href: '/licenses' },
      ],
    },
  ];
}
