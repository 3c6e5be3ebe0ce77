export { EditProfileScreen as default } from '@/settings/edit-profile-screen';
