export { OAuthRedirectScreen as default } from '@/components/social/oauth-redirect-screen';
