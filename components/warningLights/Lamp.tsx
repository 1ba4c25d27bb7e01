import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '@components/ui/Icon';
import { radius } from '@constants/theme';
import { DASHBOARD_COLORS, LAMP_STYLES } from '@constants/warningLights/lampStyles';
import type { GuideEntry } from '@lib/domain/warningLightGuide';

import { LIGHT_SYMBOLS } from './lightSymbols';

interface LampProps extends ViewProps {
  light: GuideEntry;
  symbolSize: number;
}

/** The lit symbol on a dark face, as it looks on the dashboard. */
export function Lamp({ light, symbolSize, style, ...viewProps }: LampProps) {
  const symbol = LIGHT_SYMBOLS[light.id];
  const color = LAMP_STYLES[light.color].glow;
  return (
    <View style={[styles.face, style]} {...viewProps}>
      {typeof symbol === 'string' ? (
        <Icon name={symbol} size={symbolSize} color={color} />
      ) : (
        <Svg width={symbolSize} height={symbolSize} viewBox="0 0 24 24">
          <Path
            d={symbol.outline}
            fill="none"
            stroke={color}
            strokeWidth={1.7}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          {symbol.solid && <Path d={symbol.solid} fill={color} />}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: DASHBOARD_COLORS.rim,
    backgroundColor: DASHBOARD_COLORS.face,
  },
});
