import { useState } from 'react';
import { type LayoutRectangle, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { type Tab, TABS } from '@/navigation/screens';
import type { IconName } from '@/theme/icons';
import { CORNER, GAP, SLIDE_MS } from '@/theme/metrics';
import { paletteStyles } from '@/theme/styles';

import { useLargeText, useMyna, useWords } from '../context';
import { Icon } from '../primitives/Icon';
import { Touch } from '../primitives/Touch';
import { Words } from '../primitives/Words';

const MARKER_WIDTH = 40;
const SLIDE = { duration: SLIDE_MS, easing: Easing.out(Easing.cubic) };

function Marker({ over: { x, y, width } }: { over: LayoutRectangle }) {
  const styles = useStyles();
  const place = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(x + (width - MARKER_WIDTH) / 2, SLIDE) },
      { translateY: withTiming(y, SLIDE) },
    ],
  }));
  return <Animated.View style={[styles.marker, place]} />;
}

export function TabStrip({ active }: { active: Tab }) {
  const styles = useStyles();
  const { actions } = useMyna();
  const { show } = useWords();
  const large = useLargeText();
  const [places, setPlaces] = useState<Partial<Record<Tab, LayoutRectangle>>>({});
  const activePlace = places[active];

  return (
    <View role="tablist" style={styles.strip}>
      {TABS.map((tab) => {
        const { label, icon, run } = actions[tab];
        const ink = tab === active ? 'accent' : 'quiet';
        return (
          <Touch
            key={tab}
            role="tab"
            label={show(label)}
            aria-selected={tab === active}
            onPress={() => run('')}
            onLayout={({ nativeEvent: { layout } }) =>
              setPlaces((known) => ({ ...known, [tab]: layout }))
            }
            style={styles.tab}
          >
            <Icon
              name={tab === active ? icon : (`${icon}-outline` as IconName)}
              ink={ink}
              size={large ? 44 : 28}
            />
            {/* Four large labels would fill half the screen, and the heading names the tab. */}
            {!large && (
              <Words size="small" face="bold" ink={ink} centred>
                {show(label)}
              </Words>
            )}
          </Touch>
        );
      })}
      {activePlace && <Marker over={activePlace} />}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.bar,
  },
  tab: {
    flexGrow: 1,
    minWidth: '22%',
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: GAP.xs,
    paddingTop: GAP.md,
    paddingBottom: GAP.xs,
    borderRadius: CORNER.md,
  },
  marker: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: MARKER_WIDTH,
    height: 4,
    borderRadius: CORNER.pill,
    backgroundColor: palette.accent,
  },
}));
