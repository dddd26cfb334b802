import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

const marks = {
  success: { icon: Check, tone: 'up' },
  pending: { icon: Clock, tone: 'warning' },
  failure: { icon: X, tone: 'down' },
} as const;

export type OutcomeStatus = keyof typeof marks;

/** The large check mark, clock or cross, which springs in when it mounts. */
function OutcomeMark({ status }: { status: OutcomeStatus }) {
  const scale = useSharedValue(0.5);
  const springStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.value }] }));

  useEffect(() => {
    scale.value = withSpring(1, { duration: 450, dampingRatio: 0.55 });
  }, [scale]);

  return (
    <Animated.View style={springStyle}>
      <IconBadge {...marks[status]} size={88} />
    </Animated.View>
  );
}

interface OutcomeProps {
  status: OutcomeStatus;
  title: string;
  message?: string;
}

/** The centred result at the top of a receipt. It takes the screen's free height. */
export function Outcome({ status, title, message }: OutcomeProps) {
  return (
    <View aria-live="polite" className="grow items-center justify-center py-6">
      <OutcomeMark key={status} status={status} />
      <Text role="heading" variant="title" className="mt-5 text-center">
        {title}
      </Text>
      {message ? (
        <Text tone="muted" className="mt-2.5 text-center">
          {message}
        </Text>
      ) : null}
    </View>
  );
}
