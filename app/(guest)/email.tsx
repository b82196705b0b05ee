export { EmailScreen as default } from '@/components/welcome/email-screen';
