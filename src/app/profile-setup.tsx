export { ProfileSetupScreen as default } from '@/auth/profile-setup-screen';
