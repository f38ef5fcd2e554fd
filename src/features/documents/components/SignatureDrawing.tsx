import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { COLORS } from '@/theme/tokens';

import { SIGNATURE_STROKE_WIDTH, SIGNATURE_VIEW_BOX } from '../signaturePath';

/** Fills its parent, which is white in both themes, as the paper that it is printed on. */
export function SignatureDrawing({ path }: { path: string }): ReactNode {
  return (
    <Svg width="100%" height="100%" viewBox={SIGNATURE_VIEW_BOX}>
      <Path
        d={path}
        fill="none"
        stroke={COLORS.light.text}
        strokeWidth={SIGNATURE_STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
