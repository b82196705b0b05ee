export { ReturnScreen as default } from '@/components/social/return-screen';
