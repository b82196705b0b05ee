export { WelcomeScreen as default } from '@/components/welcome/welcome-screen';
