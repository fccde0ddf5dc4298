import { FormScreen } from '@/components/forms/FormScreen';

export default function EndpointRoute() {
  return <FormScreen screen="endpoint" />;
}
