import { useState } from 'react';
import { type LayoutRectangle, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { Language } from '@/i18n/languages';
import { type Tab, TABS } from '@/navigation/screens';
import type { IconName } from '@/theme/icons';
import { CORNER, GAP, SLIDE_MS } from '@/theme/metrics';
import { paletteStyles } from '@/theme/styles';

import { useLargeText, useLive, useMyna, useWords } from '../context';
import { Icon } from '../primitives/Icon';
import { Touch } from '../primitives/Touch';
import { Words } from '../primitives/Words';

const MARKER_WIDTH = 40;
const SLIDE = { duration: SLIDE_MS, easing: Easing.out(Easing.cubic) };

function Marker({ over: { x, width } }: { over: LayoutRectangle }) {
  const styles = useStyles();
  const place = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(x + (width - MARKER_WIDTH) / 2, SLIDE) }],
  }));
  return <Animated.View style={[styles.marker, place]} />;
}

export function TabStrip({ active }: { active: Tab }) {
  const styles = useStyles();
  const { actions } = useMyna();
  const { show } = useWords();
  const { chosen } = useLive('language');
  const large = useLargeText();
  const [places, setPlaces] = useState<Partial<Record<Tab, LayoutRectangle>>>({});
  const [crowdedIn, setCrowdedIn] = useState<Language | null>(null);
  const activePlace = places[active];

  // Where four labels do not fit, the heading still names the tab.
  const labelled = !large && crowdedIn !== chosen;

  function onPlaced(tab: Tab, place: LayoutRectangle): void {
    if (place.y > place.height / 2) setCrowdedIn(chosen);
    setPlaces((known) => ({ ...known, [tab]: place }));
  }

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
            onLayout={({ nativeEvent }) => onPlaced(tab, nativeEvent.layout)}
            style={styles.tab}
          >
            <Icon
              name={tab === active ? icon : (`${icon}-outline` as IconName)}
              ink={ink}
              size={labelled ? 28 : 40}
            />
            {labelled && (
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
