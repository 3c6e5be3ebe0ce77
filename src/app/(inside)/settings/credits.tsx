export { CreditsScreen as default } from '@/settings/credits-screen';
