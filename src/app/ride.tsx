export { ActiveRideScreen as default } from '@/features/ride/presentation/screens/active-ride-screen';
