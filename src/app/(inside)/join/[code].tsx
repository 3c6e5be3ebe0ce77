export { PreviewScreen as default } from '@/plans/join/preview-screen';
