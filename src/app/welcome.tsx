export { WelcomeScreen as default } from '@/components/forms/WelcomeScreen';
