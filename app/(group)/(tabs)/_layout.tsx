import { Drawer } from '@/mobile/components/overlays/Drawer';
import { MainTabs } from '@/mobile/components/shell/MainTabs';

export default function TabsLayout() {
  return (
    <>
      <MainTabs />
      <Drawer />
    </>
  );
}
