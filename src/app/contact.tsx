import { FormScreen } from '@/components/forms/FormScreen';

export default function ContactRoute() {
  return <FormScreen screen="contact" />;
}
