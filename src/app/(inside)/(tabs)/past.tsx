export { PastScreen as default } from '@/plans/past/past-screen';
