import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { joinClasses } from '@/utils';

export type PhotoKind = 'idPhoto' | 'selfie';

/** The proportions of an ID-1 card. */
const ID_ASPECT_RATIO = 85.6 / 54;
const MAX_SELFIE_DIAMETER = 300;
const SELFIE_WINDOW_HEIGHT_FRACTION = 0.36;

/** Clips a camera preview or a photo to the outline of a card or a face. */
export function PhotoFrame({ kind, children }: { kind: PhotoKind; children: ReactNode }) {
  const windowHeight = useWindowDimensions().height;
  const diameter = Math.min(windowHeight * SELFIE_WINDOW_HEIGHT_FRACTION, MAX_SELFIE_DIAMETER);
  const isSelfie = kind === 'selfie';

  return (
    <View className="grow items-center justify-center pb-2">
      <View
        className={joinClasses(
          'border-2 border-brand p-1.5',
          isSelfie ? 'rounded-full' : 'rounded-sheet',
        )}
        style={
          isSelfie
            ? { width: diameter, height: diameter }
            : { width: '100%', aspectRatio: ID_ASPECT_RATIO }
        }
      >
        <View
          className={joinClasses(
            'flex-1 overflow-hidden bg-raised',
            isSelfie ? 'rounded-full' : 'rounded-card',
          )}
        >
          {children}
        </View>
      </View>
    </View>
  );
}
