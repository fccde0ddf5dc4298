import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

import { useLive } from '@/components/context';
import { Shell } from '@/components/shell/Shell';
import { FONT_FILES } from '@/theme/fonts';
import { PALETTES } from '@/theme/palettes';
import { PaletteContext } from '@/theme/styles';

export { BrokenScreen as ErrorBoundary } from '@/components/shell/BrokenScreen';

export default function RootLayout() {
  const [loaded, error] = useFonts({ ...FONT_FILES, ...Ionicons.font });
  const { theme } = useLive('settings');
  return <PaletteContext value={PALETTES[theme]}>{(loaded || error) && <Shell />}</PaletteContext>;
}
