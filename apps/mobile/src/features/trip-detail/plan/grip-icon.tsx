import type { LucideProps } from 'lucide-react-native';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

/** Six dots as the round caps of one path. Lucide's grip would add six views to every row. */
export function GripIcon({ size, color }: LucideProps): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d="M9 5h.01M15 5h.01M9 12h.01M15 12h.01M9 19h.01M15 19h.01"
        stroke={color}
        strokeWidth={3.75}
        strokeLinecap="round"
      />
    </Svg>
  );
}
