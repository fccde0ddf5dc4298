import { fromByteArray } from 'base64-js';
import { type DimensionValue, Image, StyleSheet, View } from 'react-native';

import type { Picture } from '@/ports/vision';
import type { Outline } from '@/stores/mode';
import { CORNER, GAP, STROKE } from '@/theme/metrics';
import { paletteStyles } from '@/theme/styles';

import { useLive, useWords } from '../context';
import { Icon } from '../primitives/Icon';
import { Words } from '../primitives/Words';

const share = (part: number, whole: number): DimensionValue => `${(100 * part) / whole}%`;

function Found({ outline: { box, label }, picture }: { outline: Outline; picture: Picture }) {
  const styles = useStyles();
  const { show } = useWords();
  const corner = { left: share(box[0], picture.width), top: share(box[1], picture.height) };
  // A tag stands on the box, clear of a face; with no room there, on its lower edge.
  const edge = box[1] > picture.height / 6 ? box[1] : Math.max(box[1] + box[3], picture.height / 6);
  const tagPlace = { left: corner.left, bottom: share(picture.height - edge, picture.height) };

  return (
    <>
      <View
        style={[
          styles.box,
          corner,
          { width: share(box[2], picture.width), height: share(box[3], picture.height) },
        ]}
      />
      {label && (
        <View style={[styles.tag, tagPlace]}>
          <Words size="small" face="bold" ink="onFill">
            {show(label)}
          </Words>
        </View>
      )}
    </>
  );
}

/** What the glasses see, with a box round each thing found. */
export function Viewfinder({ compact }: { compact?: boolean }) {
  const styles = useStyles();
  const { view } = useLive('mode');
  const { focused } = useLive('system');
  const { t } = useWords();
  const frame = [styles.frame, { aspectRatio: compact ? 16 / 9 : 4 / 3 }];

  if (!view || !focused) {
    return (
      <View accessible role="img" aria-label={t('camera.waiting')} style={frame}>
        <Icon name="scan-outline" size={64} ink="quiet" />
      </View>
    );
  }
  const { picture, outlines } = view;
  return (
    <View accessible role="img" aria-label={t('camera.picture')} style={frame}>
      <View
        aria-hidden
        style={{
          height: '100%',
          maxWidth: '100%',
          aspectRatio: picture.width / picture.height,
          direction: 'ltr',
        }}
      >
        <Image
          source={{ uri: `data:image/jpeg;base64,${fromByteArray(picture.jpeg)}` }}
          resizeMode="stretch"
          fadeDuration={0}
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
        {outlines.map((outline, index) => (
          <Found key={index} outline={outline} picture={picture} />
        ))}
      </View>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  frame: {
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: CORNER.lg,
    backgroundColor: palette.tint,
  },
  box: {
    position: 'absolute',
    borderRadius: CORNER.sm,
    borderWidth: STROKE,
    borderColor: palette.accent,
    boxShadow: `0 0 0 1px ${palette.onFill}`,
  },
  tag: {
    position: 'absolute',
    paddingHorizontal: GAP.sm,
    borderRadius: CORNER.sm,
    backgroundColor: palette.accent,
  },
}));
