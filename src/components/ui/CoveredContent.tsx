import type { ReactNode } from 'react';
import { View } from 'react-native';

interface CoveredContentProps {
  isCovered: boolean;
  children: ReactNode;
}

/** Hides what is under an overlay from VoiceOver and TalkBack, which ignore the drawing order. */
export function CoveredContent({ isCovered, children }: CoveredContentProps): ReactNode {
  return (
    <View
      // Otherwise the view is flattened while uncovered, and each change reparents its children.
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      className="flex-1"
    >
      {children}
    </View>
  );
}
