import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';
import { Path, type PathProps } from 'react-native-svg';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface DrawingPathProps<Name extends string> extends Omit<PathProps, 'd'> {
  drawing: Pick<DerivedValue<{ paths: Record<Name, string> }>, 'get'>;
  path: NoInfer<Name>;
}

/** An SVG path that follows `drawing` on the UI thread. */
export function DrawingPath<Name extends string>({
  drawing,
  path,
  ...pathProps
}: DrawingPathProps<Name>) {
  const animatedProps = useAnimatedProps(() => ({ d: drawing.get().paths[path] }));
  return (
    <AnimatedPath
      testID={`chart-${path}`}
      fill="none"
      {...pathProps}
      animatedProps={animatedProps}
    />
  );
}
