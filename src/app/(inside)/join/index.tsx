export { JoinScreen as default } from '@/plans/join/join-screen';
