export { PickPointScreen as default } from '@/features/map/presentation/screens/pick-point-screen';
