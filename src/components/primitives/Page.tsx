import { FlashList } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import { type ReactElement, type ReactNode, useCallback, useRef } from 'react';
import { ScrollView, type Text, View } from 'react-native';

import { FORM_SCREENS, type Screen, TABS } from '@/navigation/screens';
import { GAP, TARGET } from '@/theme/metrics';
import { paletteStyles } from '@/theme/styles';

import { useLargeText, useLive, useMyna, useWords } from '../context';
import { Banner } from './Banner';
import { Button } from './Button';
import { Words } from './Words';

const WITHOUT_BACK: Screen[] = [...TABS, 'welcome', 'connect'];

function Heading({ screen }: { screen: Screen }) {
  const styles = useStyles();
  const { actions, ports } = useMyna();
  const { screenReader } = useLive('system');
  const { voiceBroken } = useLive('caption');
  const { t } = useWords();
  const title = useRef<Text>(null);
  const large = useLargeText();
  const isTop = WITHOUT_BACK.includes(screen);

  useFocusEffect(
    useCallback(() => {
      if (screenReader && title.current) ports.screenReader.focus(title.current);
    }, [screenReader, ports]),
  );

  return (
    <>
      <View style={[styles.heading, large && styles.wrapping]}>
        {!isTop && <Button action={actions.back} shape="icon" />}
        <Words ref={title} role="heading" size={isTop ? 'display' : 'title'} face="bold">
          {t(`screens.${screen}`)}
        </Words>
      </View>
      {voiceBroken && <Banner text={t('speech.broken')} />}
    </>
  );
}

interface PageProps {
  screen: Screen;
  children: ReactNode;
}

/** A screen. Everything scrolls, heading included, so that large text always has room. */
export function Page({ screen, children, footer }: PageProps & { footer?: ReactNode }) {
  const styles = useStyles();
  // Under a large font, the keyboard and a pinned footer would leave no room for the field.
  const pinned = !(useLargeText() && FORM_SCREENS.includes(screen));
  return (
    <>
      <ScrollView
        contentContainerStyle={[styles.gutter, styles.stack]}
        keyboardShouldPersistTaps="handled"
      >
        <Heading screen={screen} />
        {children}
        {!pinned && footer}
      </ScrollView>
      {pinned && footer && <View style={styles.footer}>{footer}</View>}
    </>
  );
}

interface ListPageProps<T> extends PageProps {
  items: T[];
  renderItem(item: T): ReactElement;
}

/** A screen whose `children` stand above a list of any length. */
export function ListPage<T extends { id: string }>({
  screen,
  children,
  items,
  renderItem,
}: ListPageProps<T>) {
  const styles = useStyles();
  if (!items.length) return <Page screen={screen}>{children}</Page>;
  return (
    <FlashList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      contentContainerStyle={styles.gutter}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View style={styles.stack}>
          <Heading screen={screen} />
          {children}
        </View>
      }
    />
  );
}

const useStyles = paletteStyles(() => ({
  gutter: { paddingHorizontal: GAP.lg, paddingVertical: GAP.md },
  stack: { flexGrow: 1, gap: GAP.md },
  heading: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: GAP.lg },
  wrapping: { flexWrap: 'wrap' },
  item: { paddingTop: GAP.md },
  footer: { gap: GAP.md, paddingHorizontal: GAP.lg, paddingVertical: GAP.sm },
}));
