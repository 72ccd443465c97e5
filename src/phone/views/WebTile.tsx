import { type ReactElement, useState } from 'react';
import type { LayoutRectangle, ViewStyle } from 'react-native';
import type { WebTileProps } from '../../services/services';
import type { PhoneLibraries } from '../libraries/phone-libraries';
import { FILL_PARENT } from './fill';
import { ScaledPage } from './ScaledPage';

const TILE_STYLE: ViewStyle = {
  ...FILL_PARENT,
  alignItems: 'center',
  justifyContent: 'center',
  overflow: 'hidden',
  pointerEvents: 'none',
};

export function WebTile(props: WebTileProps & { libraries: PhoneLibraries }): ReactElement {
  const { View } = props.libraries.reactNative;
  const [layout, setLayout] = useState<LayoutRectangle>();
  const { widthPx, heightPx } = props.page;
  const scale = layout ? Math.min(layout.width / widthPx, layout.height / heightPx) : 0;
  return (
    <View style={TILE_STYLE} onLayout={(event) => setLayout(event.nativeEvent.layout)}>
      {scale > 0 && <ScaledPage {...props} scale={scale} />}
    </View>
  );
}
