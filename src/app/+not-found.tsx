export { NotFoundScreen as default } from '@/composition/components/fallback-screens';
