export { CreatePlanScreen as default } from '@/plans/create/create-plan-screen';
