import { FormScreen } from '@/components/forms/FormScreen';

export default function PersonNameRoute() {
  return <FormScreen screen="personName" />;
}
