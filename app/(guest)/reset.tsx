export { ResetScreen as default } from '@/components/welcome/reset-screen';
