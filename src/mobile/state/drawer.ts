import { createStore } from '@/data/store';

export const drawerOpen = createStore(false);

export const openDrawer = () => drawerOpen.set(true);

export const closeDrawer = () => drawerOpen.set(false);
