export { TabsLayout as default } from '@/composition/components/tabs-layout';
