import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Mic from 'lucide-react-native/icons/mic';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Permission, PermissionStatus } from '../../services/permission-service';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { spacing } from '../../ui/theme';

const DESCRIPTIONS: Record<Permission, { icon: LucideIcon; label: string; hint: string; denied: string }> = {
  camera: {
    icon: Camera,
    label: 'Camera',
    hint: 'For the picture, front and back',
    denied: 'Camera access is off, so there is no picture. Allow it in the system settings.',
  },
  microphone: {
    icon: Mic,
    label: 'Microphone',
    hint: 'For your voice and the street',
    denied: 'Microphone access is off, so there is no sound. Allow it in the system settings.',
  },
  localNetwork: {
    icon: Wifi,
    label: 'Local network',
    hint: 'For OBS at home and the remote panel',
    denied: 'Local network access is off. You can still stream to the internet.',
  },
};

interface PermissionRowProps {
  permission: Permission;
  status: PermissionStatus;
}

export function PermissionRow({ permission, status }: PermissionRowProps): ReactElement {
  const { icon, label, hint, denied } = DESCRIPTIONS[permission];
  return (
    <View style={styles.row}>
      <Row icon={icon} label={label} hint={status === 'undetermined' ? hint : undefined}>
        {status === 'granted' && <Notice tone="good" text="Allowed" />}
      </Row>
      {status === 'denied' && <Notice tone="danger" text={denied} />}
    </View>
  );
}

const styles = StyleSheet.create({ row: { gap: spacing.xs } });
