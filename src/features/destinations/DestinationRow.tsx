import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useRequiredContext } from '../../lib/state/use-required-context';
import { useStore } from '../../lib/state/use-store';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { getPressedStyle } from '../../ui/Row';
import { colors, radii, sizes, spacing } from '../../ui/theme';
import { DestinationsContext } from './context';
import { DeleteDestinationDialog } from './DeleteDestinationDialog';
import { describeDestination } from './describe-destination';
import type { Destination } from './destination-rows';

export function DestinationRow({ destination }: { destination: Destination }): ReactElement {
  const { id, name } = destination;
  const { destinations } = useRequiredContext(DestinationsContext);
  const isActive = useStore(destinations.active, (active) => active?.id === id);
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSwiped, setSwiped] = useState(false);
  const [isConfirmingDelete, setConfirmingDelete] = useState(false);

  function closeDeleteDialog(): void {
    setConfirmingDelete(false);
    swipeable.current?.close();
  }

  return (
    <>
      <Swipeable
        ref={swipeable}
        containerStyle={styles.container}
        overshootRight={false}
        renderRightActions={renderDeleteAction}
        onSwipeableOpenStartDrag={() => setSwiped(true)}
        onSwipeableWillOpen={() => setConfirmingDelete(true)}
        onSwipeableClose={() => setSwiped(false)}
      >
        <View style={styles.row}>
          <Pressable
            role="radio"
            aria-checked={isActive}
            accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
            onAccessibilityAction={() => setConfirmingDelete(true)}
            disabled={isSwiped}
            onPress={() => destinations.activateDestination(id)}
            style={(state) => [styles.choice, getPressedStyle(state)]}
          >
            <View style={[styles.tick, isActive && styles.activeTick]}>
              {isActive && <Check color={colors.textOnLight} size={18} strokeWidth={3} />}
            </View>
            <View style={styles.texts}>
              <AppText variant="strong">{name}</AppText>
              <AppText variant="caption" tone="textMuted">
                {describeDestination(destination)}
              </AppText>
            </View>
          </Pressable>
          <Button
            label={`Edit ${name}`}
            icon={Pencil}
            layout="icon"
            disabled={isSwiped}
            onPress={() => router.navigate({ pathname: '/destinations/edit', params: { id } })}
          />
        </View>
      </Swipeable>
      {isConfirmingDelete && (
        <DeleteDestinationDialog destination={destination} onClose={closeDeleteDialog} />
      )}
    </>
  );
}

function renderDeleteAction(): ReactElement {
  return (
    <View aria-hidden style={styles.deleteAction}>
      <Trash color={colors.white} size={sizes.icon} />
      <AppText variant="smallLabel" style={styles.deleteLabel}>
        Delete
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: radii.panel },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.md,
    backgroundColor: colors.surface,
  },
  choice: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  tick: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  activeTick: { borderColor: colors.text, backgroundColor: colors.text },
  texts: { flex: 1 },
  deleteAction: {
    width: 96,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.onAir,
  },
  deleteLabel: { color: colors.white },
});
