import { Circle, G, Path, Svg } from 'react-native-svg';

import { useTheme } from '../theme';

/** Three keys on a rail, as in `assets/logo.svg`. It is drawn on the header colour. */
export function Logo({ size }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <G
        fill="none"
        stroke={colors.onHeader}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d="M8 16h80M20 16v11M48 16v11M76 16v11M20 44v26h7M20 60h5M76 44v26h7M76 60h5" />
        <Circle cx={20} cy={36} r={8} />
        <Circle cx={76} cy={36} r={8} />
        <G stroke={colors.logoAccent}>
          <Circle cx={48} cy={36} r={8} />
          <Path d="M48 44v36h8M48 70h6" />
        </G>
      </G>
    </Svg>
  );
}
