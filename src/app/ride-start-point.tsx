export { StartPointScreen as default } from '@/features/ride/presentation/screens/start-point-screen';
