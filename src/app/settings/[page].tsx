import { useLocalSearchParams } from 'expo-router';

import { ChoiceScreen } from '@/components/settings/ChoiceScreen';
import { CHOICE_PAGES } from '@/navigation/screens';

export default function ChoiceRoute() {
  const params = useLocalSearchParams<{ page: string }>();
  const page = CHOICE_PAGES.find((known) => known === params.page);
  return page && <ChoiceScreen page={page} />;
}
