import Constants from 'expo-constants';
import { View } from 'react-native';

import { CORNER, GAP } from '@/theme/metrics';
import { paletteStyles } from '@/theme/styles';

import { useLive, useWords } from '../context';
import { Mark } from '../Mark';
import { Medallion } from '../primitives/Medallion';
import { Page } from '../primitives/Page';
import { SectionLabel } from '../primitives/SectionLabel';
import { Words } from '../primitives/Words';

const CREDITS = [
  ['Tesseract', 'Google and contributors · Apache-2.0'],
  ['MobileNetV3', 'timm, Ross Wightman · Apache-2.0'],
  ['DETR', 'Meta AI · Apache-2.0'],
  ['BlazeFace, Face Mesh', 'Google MediaPipe · Apache-2.0'],
  ['dlib ResNet', 'Davis King · CC0'],
];

function Facts({ label, facts }: { label: string; facts: string[][] }) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <SectionLabel heading>{label}</SectionLabel>
      {facts.map(([name, value]) => (
        <View key={name} accessible style={styles.fact}>
          <Words face="bold">{name}</Words>
          <Words size="small" ink="quiet">
            {value}
          </Words>
        </View>
      ))}
    </View>
  );
}

export function AboutScreen() {
  const { firmware, hwVersion } = useLive('link');
  const { t } = useWords();
  const versions = [
    [t('appName'), Constants.expoConfig?.version ?? ''],
    [t('about.firmware'), hwVersion ? `HW${hwVersion} · ${firmware}` : t('link.state.none')],
  ];

  return (
    <Page screen="about">
      <Medallion>
        <Mark size={64} />
      </Medallion>
      <Words size="title" face="bold" centred>
        {t('about.tagline')}
      </Words>
      <Words ink="quiet" centred>
        {t('about.limits')}
      </Words>
      <Facts label={t('about.versions')} facts={versions} />
      <Facts label={t('about.models')} facts={CREDITS} />
    </Page>
  );
}

const useStyles = paletteStyles((palette) => ({
  card: { gap: GAP.md, padding: GAP.lg, borderRadius: CORNER.lg, backgroundColor: palette.tint },
  fact: { alignItems: 'flex-start' },
}));
