import { Drawer } from '@/mobile/components/overlays/Drawer';
import { MainTabs } from '@/mobile/components/shell/MainTabs';
import { MainMenu } from '@/mobile/screens/menu/MainMenu';

export default function TabsLayout() {
  return (
    <>
      <MainTabs />
      <Drawer>
        <MainMenu />
      </Drawer>
    </>
  );
}
