import { durations, opacity, radius, sizes, spacing } from '@wayword/tokens';
import { useEffect, useState, type ReactNode } from 'react';
import { Animated, View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';

import { useStyles } from './skeleton.styles';
import { useIsMotionReduced } from './theme/reduced-motion';
import { HAS_NATIVE_DRIVER } from './use-transition-progress';

type SkeletonProps = { width?: DimensionValue; height?: number; round?: boolean };

/** One placeholder block. Put blocks inside a `SkeletonGroup`. */
export function Skeleton({ width, height = spacing.md, round }: SkeletonProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[styles.block, { width, height, borderRadius: round ? radius.pill : radius.card }]}
    />
  );
}

type SkeletonGroupProps = { style?: StyleProp<ViewStyle>; children: ReactNode };

/** Pulses its blocks together, and is announced once as loading. */
export function SkeletonGroup({ style, children }: SkeletonGroupProps): ReactNode {
  const styles = useStyles();
  const isMotionReduced = useIsMotionReduced();
  const [pulse] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) return;
    const steps = [opacity.disabled, 1].map((toValue) =>
      Animated.timing(pulse, {
        toValue,
        duration: durations.pulse,
        useNativeDriver: HAS_NATIVE_DRIVER,
      }),
    );
    const animation = Animated.loop(Animated.sequence(steps));
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, pulse]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.group, style, { opacity: pulse }]}
    >
      {children}
    </Animated.View>
  );
}

type SkeletonRowsProps = { count?: number; style?: StyleProp<ViewStyle> };

/** The loading state of a list of `ListRow`s. */
export function SkeletonRows({ count = 6, style }: SkeletonRowsProps): ReactNode {
  const styles = useStyles();
  return (
    <SkeletonGroup style={style}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton round width={sizes.avatar.md} height={sizes.avatar.md} />
          <View style={styles.lines}>
            <Skeleton width="55%" />
            <Skeleton width="35%" />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}
