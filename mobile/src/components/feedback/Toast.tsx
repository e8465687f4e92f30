import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Words } from '@/components/ui/Words';
import { useToast } from '@/services/feedback/toasts';

/** The current toast. It takes no room, and floats just above the place where it is rendered. */
export function Toast({ className = '' }: { className?: string }): ReactElement | null {
  const message = useToast((state) => state.message);
  if (!useIsFocused() || !message) return null;
  return (
    <View pointerEvents="none" className={`z-10 ${className}`}>
      <View className="absolute inset-x-0 bottom-0 h-80 justify-end pb-3">
        <View className="rounded-card bg-ink p-3">
          <Words role="status" tone="ground">
            {message}
          </Words>
        </View>
      </View>
    </View>
  );
}
