export { PlansScreen as default } from '@/plans/home/plans-screen';
